import { listModulationTargets } from '@/src/mutation/modulationTargets';
import { findLaneBlocker, findTargetBlocker } from '@/src/mutation/mutateModulation';
import { getTriggerChangeCount } from '@/src/mutation/mutateTriggers';
import { countHits, listMutableIndices } from '@/src/mutation/stepSelection';
import { listBeatPositions } from '@/src/project/beatPositions';
import type { Meter } from '@/src/project/meter';
import type { Track } from '@/src/project/trackSchema';

/** Returns why the lock or the pins of `track` rule out every mutation, if they do. */
export function findProtectionReason(track: Track): string | undefined {
  if (track.randomLocked) return 'This track is locked. Unlock it to mutate it.';
  const isFullyPinned = listMutableIndices(track, () => true).length === 0;
  return isFullyPinned ? 'Every step is pinned. Unpin a step to let it change.' : undefined;
}

/** Returns the `disabledReason` of "Mutate track". */
export function findTriggerDisabledReason(track: Track): string | undefined {
  if (getTriggerChangeCount(track) > 0) return undefined;
  const protectionReason = findProtectionReason(track);
  if (protectionReason !== undefined) return protectionReason;

  const { style } = track.mutation;
  const hitCount = countHits(track.steps, track.length);
  if (hitCount === 0) return 'This track has no hits yet. Choose Mix or Add.';
  if (track.length === 1) return 'A one-step track keeps its only hit. Lengthen it.';

  const hasUnpinnedHit = listMutableIndices(track, (step) => step.on).length > 0;
  if (!hasUnpinnedHit) return 'Every hit is pinned. Unpin one, or choose Mix or Add.';
  if (style === 'thin' || style === 'mix') return 'The last hit is never removed. Add more hits.';
  return hitCount === track.length
    ? 'Every step has a hit. Choose Mix or Thin.'
    : 'Every empty step is pinned. Unpin one to make room.';
}

/** Returns whether any modulation target or CC lane that applies to `track` is enabled. */
export function hasEnabledTarget(track: Track): boolean {
  const { targets, ccLanes } = track.mutation;
  const settings = [...listModulationTargets(track).map((target) => targets[target]), ...ccLanes];
  return settings.some(({ enabled }) => enabled);
}

/** Returns the `disabledReason` of "Mutate modulation". */
export function findModulationDisabledReason(track: Track, meter: Meter): string | undefined {
  const { targets, ccLanes } = track.mutation;
  const positions = listBeatPositions(meter, track.length);
  const blockers = [
    ...listModulationTargets(track)
      .filter((target) => targets[target].enabled)
      .map((target) => findTargetBlocker(track, target, positions)),
    ...ccLanes.filter((lane) => lane.enabled).map((lane) => findLaneBlocker(track, lane)),
  ];
  if (blockers.includes(null)) return undefined;
  const protectionReason = findProtectionReason(track);
  if (protectionReason !== undefined) return protectionReason;

  if (blockers.length === 0) return 'No target is on. Switch one on under Mutate › Modulation.';
  if (countHits(track.steps, track.length) === 0) return 'This track has no hits yet. Add some.';
  return blockers.includes('rangeTooNarrow')
    ? 'No room. Raise the depth or widen the range.'
    : 'No hit can change. Unpin one or try another target.';
}

/** Returns the `disabledReason` of "Randomize pattern". */
export function findRandomizeDisabledReason(tracks: readonly Track[]): string | undefined {
  const canChange = tracks.some((track) => findProtectionReason(track) === undefined);
  return canChange ? undefined : 'Every track is locked or fully pinned. Unlock or unpin one.';
}
