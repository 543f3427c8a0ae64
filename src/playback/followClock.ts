import type { TickRange } from '@/src/engine/events';
import {
  advancePosition,
  locatePosition,
  locateWrappedSegment,
  type PlaybackPosition,
} from '@/src/engine/playbackPosition';
import type { Project } from '@/src/project/projectSchema';
import type { ClockPosition } from '@/src/services/timing';

export function isSameCycle(left: TickRange | null, right: TickRange | null): boolean {
  return left?.startTick === right?.startTick && left?.endTick === right?.endTick;
}

/**
 * Returns the playback position at the clock's cursor, or `null` while stopped. `previous` is the
 * last position of the same run, and `project` is what has been playing since.
 */
export function followClock(
  project: Project,
  previous: PlaybackPosition | null,
  clockPosition: ClockPosition,
): PlaybackPosition | null {
  const { isPlaying, runStartTick, cursorTick, cycle, wrapOffsetTicks } = clockPosition;
  if (!isPlaying) return null;

  const hasCommittedSteps = previous !== null && previous.cursorTick > runStartTick;
  const start = hasCommittedSteps ? previous : locatePosition(project, runStartTick, cycle);
  const position = advancePosition(project, start, cursorTick);
  const hasMissedWrap = wrapOffsetTicks > position.segment.wrapOffsetTicks;
  if (isSameCycle(position.cycle, cycle) && !hasMissedWrap) return position;

  // The cycle changed at an unknown tick, so the predicted wraps may not have happened.
  const segment =
    position.segment.wrapOffsetTicks === wrapOffsetTicks
      ? position.segment
      : locateWrappedSegment(project, position.segment, cursorTick, wrapOffsetTicks);
  return { cursorTick, segment, cycle };
}
