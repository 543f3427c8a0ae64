import type { TickRange } from './events';
import { continueLoopCounters, countElapsedBars, getBarIndex, type Segment } from './segment';

/** Returns the tick at which `cycle` next wraps, or `null` if playback is already past its end. */
export function findWrapTick(
  segment: Segment,
  cycle: TickRange,
  cursorTick: number,
): number | null {
  const wrapTick = cycle.endTick + segment.wrapOffsetTicks;
  return wrapTick >= cursorTick ? wrapTick : null;
}

/**
 * Returns the segment that follows a wrap at `wrapTick`. `target` is the segment that plays at the
 * host's position, `wrapTick - wrapOffsetTicks`: it supplies the step and song position, while the
 * bar and loop counters continue from `previous`.
 */
export function createWrappedSegment(
  previous: Segment,
  target: Segment,
  wrapTick: number,
  wrapOffsetTicks: number,
): Segment {
  const barIndex = getBarIndex(previous, wrapTick - 1) + 1;
  const wrapped: Segment = {
    ...target,
    startTick: wrapTick,
    originTick: target.originTick + wrapOffsetTicks,
    originBarIndex: barIndex - countElapsedBars(target, wrapTick - wrapOffsetTicks),
    wrapOffsetTicks,
  };
  const isSameEntry =
    target.pattern.slot === previous.pattern.slot &&
    target.songPosition?.entryId === previous.songPosition?.entryId;
  return isSameEntry ? continueLoopCounters(previous, wrapped) : wrapped;
}
