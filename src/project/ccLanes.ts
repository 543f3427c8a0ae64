import { MAX_CC_LANE_COUNT, RANGES } from './limits';
import { findCcLock } from './stepEdits';
import { ccLaneSchema, type CcLane, type Track } from './trackSchema';

export function findCcLane(track: Track, cc: number): CcLane | undefined {
  return track.mutation.ccLanes.find((lane) => lane.cc === cc);
}

/** Returns, ascending, the CC numbers of the track's lanes and of the locks that could have one. */
export function listLaneCcs(track: Track): number[] {
  const locks = track.steps.slice(0, track.length).flatMap((step) => step.ccLocks);
  const ccs = new Set([...track.mutation.ccLanes, ...locks].map(({ cc }) => cc));
  return [...ccs].filter((cc) => cc <= RANGES.laneCc.max).sort((left, right) => left - right);
}

/** Counts the steps within the track's length that lock `cc`. */
export function countCcLocks(track: Track, cc: number): number {
  return track.steps.slice(0, track.length).filter((step) => findCcLock(step, cc)).length;
}

export function canAddCcLane(track: Track): boolean {
  return track.mutation.ccLanes.length < MAX_CC_LANE_COUNT;
}

/** Adds an enabled lane, unless `cc` already has one or the track has the maximum. */
export function addCcLane(track: Track, cc: number): void {
  if (!canAddCcLane(track) || findCcLane(track, cc) !== undefined) return;
  track.mutation.ccLanes.push(ccLaneSchema.parse({ cc }));
}

export function updateCcLane(track: Track, cc: number, fields: Partial<Omit<CcLane, 'cc'>>): void {
  const lane = findCcLane(track, cc);
  if (lane !== undefined) Object.assign(lane, fields);
}

/** Removes the lane of `cc`. The steps keep their locks. */
export function removeCcLane(track: Track, cc: number): void {
  track.mutation.ccLanes = track.mutation.ccLanes.filter((lane) => lane.cc !== cc);
}
