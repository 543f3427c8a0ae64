import type { ModulationTarget } from '@/src/mutation/modulationTargets';
import { findLaneBlocker, findTargetBlocker } from '@/src/mutation/mutateModulation';
import { countHits, listMutableIndices } from '@/src/mutation/stepSelection';
import { listBeatPositions } from '@/src/project/beatPositions';
import { findCcLane } from '@/src/project/ccLanes';
import type { Meter } from '@/src/project/meter';
import type { Track } from '@/src/project/trackSchema';
import { findProtectionReason, hasEnabledTarget } from '@/src/screens/shared/mutationMessages';

import type { LaneId } from './lanes';

function findHitWarning(track: Track): string | undefined {
  if (countHits(track.steps, track.length) === 0) return 'No hits yet. Tap some into the grid.';
  const hasUnpinnedHit = listMutableIndices(track, (step) => step.on).length > 0;
  return hasUnpinnedHit ? undefined : 'Every hit is pinned. Unpin one to let it change.';
}

function findTargetWarning(track: Track, meter: Meter, target: ModulationTarget) {
  switch (findTargetBlocker(track, target, listBeatPositions(meter, track.length))) {
    case 'rangeTooNarrow':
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
    case 'rangeTooNarrow':
      return 'No room. Raise the depth or widen the range.';
    case 'noEligibleSteps':
      return findHitWarning(track) ?? 'Its steps are pinned or have no room for a CC lock.';
    case null:
      return undefined;
  }
}

/** Returns why mutation cannot change the lane, in words that fit one line of the panel. */
export function findLaneWarning(track: Track, meter: Meter, laneId: LaneId): string | undefined {
  const protectionReason = findProtectionReason(track);
  if (protectionReason !== undefined) return protectionReason;
  if (!hasEnabledTarget(track)) return 'No target is on. Choose one and switch it on.';
  return typeof laneId === 'number'
    ? findCcWarning(track, laneId)
    : findTargetWarning(track, meter, laneId);
}
