import type { EventRange } from '@/src/engine/events';
import {
  getNextSegment,
  locatePosition,
  type PlaybackPosition,
} from '@/src/engine/playbackPosition';
import { renderEvents, type RenderInput } from '@/src/engine/renderEvents';
import { getNextBarTick } from '@/src/engine/segment';
import { getTicksPerSecond, TICKS_PER_QUARTER_NOTE } from '@/src/project/meter';
import type { ClockPosition, EventBuffer, EventDispatcher } from '@/src/services/timing';

import type { ClockSource } from './clockSource';
import { followClock, isSameCycle } from './followClock';

const BUFFER_SECONDS = 6;
const MIN_BUFFER_TICKS = 8 * TICKS_PER_QUARTER_NOTE;

export interface SchedulerInput extends RenderInput {
  clock: ClockSource;
}

export interface SchedulerState {
  input: SchedulerInput;
  clockPosition: ClockPosition;
  /** `null` while stopped. */
  position: PlaybackPosition | null;
}

interface Scheduler {
  getState: () => SchedulerState;
  /** Applies `changes` from the next uncommitted step on. */
  changeInput: (changes: Partial<SchedulerInput>) => void;
  /** Advances to the clock's position, and refills the buffer if that is due. */
  syncWithClock: () => void;
}

function renderAhead(input: RenderInput, position: PlaybackPosition, tempo: number): EventRange {
  const startTick = position.cursorTick;
  const tickCount = Math.max(
    MIN_BUFFER_TICKS,
    Math.ceil(BUFFER_SECONDS * getTicksPerSecond(tempo)),
  );
  return renderEvents(input, position, { startTick, endTick: startTick + tickCount });
}

function renderBuffer({ input, clockPosition, position }: SchedulerState): EventBuffer {
  const { runId, tempo, cycle } = clockPosition;
  return {
    runId,
    currentRange: position && renderAhead(input, position, tempo),
    jumpRanges: input.clock
      .predictJumpTicks(clockPosition)
      .map((tick) => renderAhead(input, locatePosition(input.project, tick, cycle), tempo)),
  };
}

function isSameRun(left: ClockPosition, right: ClockPosition): boolean {
  return left.isPlaying && right.isPlaying && left.runId === right.runId;
}

function createState(
  input: SchedulerInput,
  clockPosition: ClockPosition,
  previous: PlaybackPosition | null,
): SchedulerState {
  return { input, clockPosition, position: followClock(input.project, previous, clockPosition) };
}

/** Commits what the input of `state` has played up to the clock's cursor. */
function advanceState(state: SchedulerState): SchedulerState {
  const clockPosition = state.input.clock.getPosition();
  const previous = isSameRun(state.clockPosition, clockPosition) ? state.position : null;
  return createState(state.input, clockPosition, previous);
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
  let state = createState(initialInput, initialInput.clock.getPosition(), null);
  let refillTick = 0;

  function replaceBuffer(): void {
    const buffer = renderBuffer(state);
    dispatcher.replaceBuffer(buffer);
    const { currentRange } = buffer;
    if (currentRange !== null) {
      refillTick = Math.floor((currentRange.startTick + currentRange.endTick) / 2);
    }
  }

  function requestNextUpdate(): void {
    const { input, clockPosition, position } = state;
    if (position === null) return;
    const boundaryTick = getNextBoundaryTick(input, position, clockPosition.runStartTick);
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

  replaceBuffer();
  requestNextUpdate();

  return {
    getState: () => state,

    changeInput(changes) {
      const { clockPosition, position } = advanceState(state);
      state = createState({ ...state.input, ...changes }, clockPosition, position);
      replaceBuffer();
      requestNextUpdate();
    },

    syncWithClock() {
      const previousClockPosition = state.clockPosition;
      state = advanceState(state);
      if (!isBufferCurrent(previousClockPosition, state.clockPosition)) replaceBuffer();
      requestNextUpdate();
    },
  };
}
