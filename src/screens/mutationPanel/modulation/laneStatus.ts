import type { ModulationTarget } from '@/src/mutation/modulationTargets';
import { findLaneBlocker, findTargetBlocker } from '@/src/mutation/mutateModulation';
import { countHits, listMutableIndices } from '@/src/mutation/stepSelection';
import { getMaxMovement } from '@/src/mutation/valueMovement';
import { listBeatPositions } from '@/src/project/beatPositions';
import { countCcLocks, findCcLane } from '@/src/project/ccLanes';
import type { NumberRange } from '@/src/project/limits';
import type { Meter } from '@/src/project/meter';
import type { Track } from '@/src/project/trackSchema';

import { findProtectionReason, hasEnabledTarget } from '../../shared/mutationMessages';
import { formatCount } from '../../shared/textFormat';

import type { LaneId } from './lanes';

interface LaneStatus {
  /** Short enough for one line of the panel. */
  message: string;
  isWarning: boolean;
}

function describeMovement(subject: string, range: NumberRange, depth: number, unit = ''): string {
  const maxMovement = getMaxMovement(range, depth);
  return `Moves ${subject} by up to ${maxMovement}, within ${range.min}–${range.max}${unit}.`;
}

function describeTarget(track: Track, target: ModulationTarget): string {
  const { velMin, velMax, probMin, probMax, ratchetMax } = track.randomizer;
  const { depth } = track.mutation.targets[target];
  switch (target) {
    case 'velocity':
      return describeMovement('each hit', { min: velMin, max: velMax }, depth);
    case 'probability':
      return describeMovement('off-beat hits', { min: probMin, max: probMax }, depth, '%');
    case 'ratchet':
      return `Adds or removes repeats, up to ${ratchetMax} per step.`;
    case 'condition':
      return 'Lets off-beat hits play on some loops only.';
    case 'pitch':
      return 'Moves notes one step up or down the scale.';
  }
}

function describeCc(track: Track, cc: number): string {
  const ccLane = findCcLane(track, cc);
  return ccLane === undefined
    ? `CC ${cc} is locked on ${formatCount(countCcLocks(track, cc), 'step')}.`
    : describeMovement('the curve', ccLane, ccLane.depth);
}

function findHitWarning(track: Track): string | undefined {
  if (countHits(track.steps, track.length) === 0) return 'No hits yet. Tap some into the grid.';
  const hasUnpinnedHit = listMutableIndices(track, (step) => step.on).length > 0;
  return hasUnpinnedHit ? undefined : 'Every hit is pinned. Unpin one to let it change.';
}

function findTargetWarning(track: Track, meter: Meter, target: ModulationTarget) {
  switch (findTargetBlocker(track, target, listBeatPositions(meter, track.length))) {
    case 'noRoom':
      return target === 'ratchet'
        ? 'No room. Raise “Ratchets up to” in the Randomizer.'
        : 'No room. Raise the depth or the Randomizer range.';
    case 'noEligibleSteps':
      return findHitWarning(track) ?? 'No hit can change. Add one between the beats.';
    case null:
      return undefined;
  }
}

function findCcWarning(track: Track, cc: number) {
  const ccLane = findCcLane(track, cc);
  switch (ccLane === undefined ? null : findLaneBlocker(track, ccLane)) {
    case 'noRoom':
      return 'No room. Raise the depth or widen the range.';
    case 'noEligibleSteps':
      return findHitWarning(track) ?? 'Its steps are pinned or have no room for a CC lock.';
    case null:
      return undefined;
  }
}

/** Returns what mutation does to the lane, or why it can do nothing. */
export function getLaneStatus(track: Track, meter: Meter, laneId: LaneId): LaneStatus {
  const isCc = typeof laneId === 'number';
  const laneWarning = isCc ? findCcWarning(track, laneId) : findTargetWarning(track, meter, laneId);
  const warning =
    findProtectionReason(track) ??
    (hasEnabledTarget(track) ? laneWarning : 'No target is on. Choose one and switch it on.');
  if (warning !== undefined) return { message: warning, isWarning: true };
  const message = isCc ? describeCc(track, laneId) : describeTarget(track, laneId);
  return { message, isWarning: false };
}
