import { getBarTicks, getStepTicks } from '@/src/project/meter';
import type { Pattern, SongEntry } from '@/src/project/projectSchema';

export interface SongPosition {
  entryId: string;
  /** The zero-based repeat of the entry at the segment's `originTick`. */
  originRepeatIndex: number;
  /** The latest chain that contained the entry, which locates its successor after its deletion. */
  entries: readonly SongEntry[];
}

/** A stretch of playback with one pattern, step count and divider. */
export interface Segment {
  startTick: number;
  /** The tick of step 1. It precedes `startTick` after an instant switch or a host cycle. */
  originTick: number;
  /** The bar at `originTick`, counted from Play. */
  originBarIndex: number;
  /** The latest version of the pattern that has this segment's step count and divider. */
  pattern: Pattern;
  /** Each track's loop index at `originTick`, by track id; 0 if absent. */
  originLoopIndices: Readonly<Record<string, number>>;
  songPosition: SongPosition | null;
  /** Whether an unlooped song has ended, so that nothing sounds. */
  isSilent: boolean;
  /** The host cycle lengths that have been added to this segment's ticks. */
  wrapOffsetTicks: number;
}

export function hasSameStructure(left: Pattern, right: Pattern): boolean {
  return left.stepCount === right.stepCount && left.clockDivider === right.clockDivider;
}

/** Returns the number of complete bars between the segment's origin and `tick`. */
export function countElapsedBars(segment: Segment, tick: number): number {
  return Math.floor((tick - segment.originTick) / getBarTicks(segment.pattern));
}

/** Returns the bar that contains `tick`, counted from Play. */
export function getBarIndex(segment: Segment, tick: number): number {
  return segment.originBarIndex + countElapsedBars(segment, tick);
}

/** Returns the start of the bar that lies `barCount` bars after the segment's origin. */
export function getBarStartTick(segment: Segment, barCount: number): number {
  return segment.originTick + barCount * getBarTicks(segment.pattern);
}

function getNextGridTick(segment: Segment, tick: number, intervalTicks: number): number {
  const offsetTicks = Math.max(tick, segment.startTick + 1) - segment.originTick;
  return segment.originTick + Math.ceil(offsetTicks / intervalTicks) * intervalTicks;
}

/** Returns the first bar line after the segment's start that is not before `tick`. */
export function getNextBarTick(segment: Segment, tick: number): number {
  return getNextGridTick(segment, tick, getBarTicks(segment.pattern));
}

/** Returns the first step boundary after the segment's start that is not before `tick`. */
export function getNextStepTick(segment: Segment, tick: number): number {
  return getNextGridTick(segment, tick, getStepTicks(segment.pattern.clockDivider));
}

/** Returns a segment that enters `pattern` at step 1 on the bar line `startTick` of `previous`. */
export function enterPattern(previous: Segment, pattern: Pattern, startTick: number): Segment {
  return {
    startTick,
    originTick: startTick,
    originBarIndex: getBarIndex(previous, startTick),
    pattern,
    originLoopIndices: {},
    songPosition: null,
    isSilent: false,
    wrapOffsetTicks: previous.wrapOffsetTicks,
  };
}

function countElapsedLoops(segment: Segment, trackId: string, tick: number): number {
  const { tracks, stepCount, clockDivider } = segment.pattern;
  const length = tracks.find(({ id }) => id === trackId)?.length ?? stepCount;
  return Math.floor((tick - segment.originTick) / (length * getStepTicks(clockDivider)));
}

/** Returns `next` with every track starting on the loop after its last one in `previous`. */
export function continueLoopCounters(previous: Segment, next: Segment): Segment {
  const entries = next.pattern.tracks.map(({ id }): [string, number] => {
    const lastLoopIndex =
      (previous.originLoopIndices[id] ?? 0) + countElapsedLoops(previous, id, next.startTick - 1);
    return [id, lastLoopIndex + 1 - countElapsedLoops(next, id, next.startTick)];
  });
  return { ...next, originLoopIndices: Object.fromEntries(entries) };
}
