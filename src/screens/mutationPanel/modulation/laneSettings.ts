import { findCcLane, updateCcLane } from '@/src/project/ccLanes';
import type { CcLane, Track } from '@/src/project/trackSchema';

import type { LaneId } from './lanes';

type LaneSettings = Pick<CcLane, 'enabled' | 'depth'>;

/** Returns `undefined` for a CC number that the track locks but has no CC lane for. */
export function findLaneSettings(track: Track, laneId: LaneId): LaneSettings | undefined {
  return typeof laneId === 'number' ? findCcLane(track, laneId) : track.mutation.targets[laneId];
}

export function updateLaneSettings(
  track: Track,
  laneId: LaneId,
  fields: Partial<LaneSettings>,
): void {
  if (typeof laneId === 'number') updateCcLane(track, laneId, fields);
  else Object.assign(track.mutation.targets[laneId], fields);
}
