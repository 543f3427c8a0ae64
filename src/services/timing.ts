import type { EventRange, TickRange } from '@/src/engine/events';

import type { Unsubscribe } from './subscription';

/**
 * One consistent snapshot of the real-time core. A run is a stretch of playback in which ticks
 * only increase; every start and every seek begins a new one.
 */
export interface ClockPosition {
  isPlaying: boolean;
  /** Beats per minute, also while stopped. */
  tempo: number;
  /** Increases by one with each run; 0 before the first. */
  runId: number;
  /** The first tick of the latest run; never negative. */
  runStartTick: number;
  /** The tick that is audible now. It is negative during a count-in or a wait for Link. */
  tick: number;
  /** Steps that start before this tick are committed. While stopped, where the clock rests. */
  cursorTick: number;
  /** The host's cycle (loop) region on the host's own timeline. */
  cycle: TickRange | null;
  /** The cycle lengths added in this run: the host's position is `tick - wrapOffsetTicks`. */
  wrapOffsetTicks: number;
}

export interface PositionSource {
  getPosition: () => ClockPosition;
  /** Requests one update as soon as `cursorTick` exceeds `tick`, replacing any earlier request. */
  requestPositionUpdate: (tick: number) => void;
  /**
   * Calls `listener` asynchronously when a requested tick is passed, and when `isPlaying`,
   * `runId`, `tempo`, `cycle` or the resting `cursorTick` changes. It needs no JavaScript timer.
   */
  onPositionUpdate: (listener: () => void) => Unsubscribe;
}

/** The standalone app's real-time thread. `getPosition` reflects each call once it returns. */
export interface Transport extends PositionSource {
  /** Begins a run at tick 0. With Link peers, tick 0 is the next multiple of the quantum. */
  start: () => void;
  /** Ends the run, drops queued events and releases every sounding note. */
  stop: () => void;
  setTempo: (tempo: number) => void;
  /** Sets the length, in quarter notes, to which Link aligns its phase. */
  setQuantum: (quarterNoteCount: number) => void;
  /** Changes how ticks map to time. Without Link peers, tempo and position are unchanged. */
  selectTimeline: (timeline: 'internal' | 'link') => void;
}

export interface EventBuffer {
  /** The run that `currentRange` continues. The dispatcher ignores that range in any other run. */
  runId: number;
  currentRange: EventRange | null;
  /**
   * What to play in a run that has no `currentRange` yet: the dispatcher takes the range with the
   * greatest `startTick` that contains the run's first tick.
   */
  jumpRanges: EventRange[];
}

export interface EventDispatcher {
  /** Replaces every step at or after the cursor. Committed steps and their note-offs still play. */
  replaceBuffer: (buffer: EventBuffer) => void;
  /** Plays one short note on the one-based `channel`, whether playing or stopped. */
  sendPreviewNote: (channel: number, note: number, velocity: number) => void;
}
