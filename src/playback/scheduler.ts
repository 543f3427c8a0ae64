import type { EventRange } from '@/src/engine/events';
import {
  getNextSegment,
  locatePosition,
  type PlaybackPosition,
} from '@/src/engine/playbackPosition';
import { renderEvents, type RenderInput } from '@/src/engine/renderEvents';
import { getNextBarTick } from '@/src/engine/segment';
import { getTicksPerSecond, TICKS_PER_QUARTER_NOTE } from '@/src/project/meter';
import type { ClockPosition, EventDispatcher } from '@/src/services/timing';

import type { ClockSource } from './clockSource';
import { followClock, isSameCycle } from './followClock';

const BUFFER_SECONDS = 6;
const MIN_BUFFER_TICKS = 8 * TICKS_PER_QUARTER_NOTE;

export interface SchedulerInput extends RenderInput {
  clock: ClockSource;
}

export interface SchedulerState {
  clockPosition: ClockPosition;
  /** `null` while stopped. */
  position: PlaybackPosition | null;
}

export interface Scheduler {
  /** Applies `input` from the next uncommitted step on. */
  update: (input: SchedulerInput) => SchedulerState;
  /** Handles the clock's position update, and refills the buffer if that is due. */
  advance: () => SchedulerState;
}

function renderAhead(input: RenderInput, position: PlaybackPosition, tempo: number): EventRange {
  const startTick = position.cursorTick;
  const tickCount = Math.max(
    MIN_BUFFER_TICKS,
    Math.ceil(BUFFER_SECONDS * getTicksPerSecond(tempo)),
  );
  return renderEvents(input, position, { startTick, endTick: startTick + tickCount });
}

function isSameRun(left: ClockPosition, right: ClockPosition): boolean {
  return left.isPlaying && right.isPlaying && left.runId === right.runId;
}

/** Returns the next tick at which the first step, a bar or a segment starts. */
function getNextBoundaryTick(
  input: RenderInput,
  position: PlaybackPosition,
  runStartTick: number,
): number {
  if (position.cursorTick === runStartTick) return runStartTick;
  const segmentEndTick = getNextSegment(input.project, position)?.startTick ?? Infinity;
  return Math.min(segmentEndTick, getNextBarTick(position.segment, position.cursorTick));
}

/**
 * Keeps seconds of events in the dispatcher and replaces them on every change, so that stall
 * tolerance and edit latency do not depend on each other.
 */
export function createScheduler(
  dispatcher: EventDispatcher,
  initialInput: SchedulerInput,
): Scheduler {
  let input = initialInput;
  let state: SchedulerState = { clockPosition: input.clock.getPosition(), position: null };
  let refillTick = 0;

  function readClock(): SchedulerState {
    const clockPosition = input.clock.getPosition();
    const previous = isSameRun(state.clockPosition, clockPosition) ? state.position : null;
    return { clockPosition, position: followClock(input.project, previous, clockPosition) };
  }

  function replaceBuffer(): void {
    const { clockPosition, position } = state;
    const { runId, tempo, cycle } = clockPosition;
    const currentRange = position && renderAhead(input, position, tempo);
    const jumpRanges = input.clock
      .predictJumpTicks(clockPosition)
      .map((tick) => renderAhead(input, locatePosition(input.project, tick, cycle), tempo));
    dispatcher.replaceBuffer({ runId, currentRange, jumpRanges });
    if (currentRange !== null) {
      refillTick = Math.floor((currentRange.startTick + currentRange.endTick) / 2);
    }
  }

  function requestNextUpdate(): void {
    if (state.position === null) return;
    const boundaryTick = getNextBoundaryTick(
      input,
      state.position,
      state.clockPosition.runStartTick,
    );
    input.clock.requestPositionUpdate(Math.min(boundaryTick, refillTick));
  }

  function isBufferCurrent(previous: ClockPosition, next: ClockPosition): boolean {
    return (
      isSameRun(previous, next) &&
      isSameCycle(previous.cycle, next.cycle) &&
      previous.tempo === next.tempo &&
      next.cursorTick <= refillTick
    );
  }

  return {
    update(nextInput) {
      const { clockPosition, position } = readClock();
      input = nextInput;
      state = { clockPosition, position: followClock(input.project, position, clockPosition) };
      replaceBuffer();
      requestNextUpdate();
      return state;
    },

    advance() {
      const previousClockPosition = state.clockPosition;
      state = readClock();
      if (!isBufferCurrent(previousClockPosition, state.clockPosition)) replaceBuffer();
      requestNextUpdate();
      return state;
    },
  };
}
