/** A note or a control change at a musical time. Every tick value is an integer. */
export interface SequencerEvent {
  /** The unswung start of the event's step. A step's events are committed together at this tick. */
  stepStartTick: number;
  /** When the message is due; never before `stepStartTick`. */
  tick: number;
  /** The time from a note-on to its note-off; 0 for a control change. */
  durationTicks: number;
  status: number;
  data1: number;
  data2: number;
}

/** A half-open range of ticks. */
export interface TickRange {
  startTick: number;
  endTick: number;
}

/** The events of every step whose `stepStartTick` is in the range. */
export interface EventRange extends TickRange {
  /** Ordered by `stepStartTick`, then by track, with a track's CCs before its notes. */
  events: SequencerEvent[];
  /** The end of an unlooped song, if it is reached before `endTick`. */
  stopTick: number | null;
}

export const MAX_RANGE_EVENT_COUNT = 16_384;
