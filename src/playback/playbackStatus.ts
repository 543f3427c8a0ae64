import { countElapsedBars, getBarIndex } from '@/src/engine/segment';
import { getStepTicks, getTicksPerSecond, type Meter } from '@/src/project/meter';
import type { ClockKind } from '@/src/project/options';
import type { Step, Track } from '@/src/project/trackSchema';

import type { SchedulerState } from './scheduler';

/** What the screens show about playback. It has no field that changes from step to step. */
export interface PlaybackStatus {
  /** The clock in use, which is the internal one when the project's choice is unavailable. */
  clockKind: ClockKind;
  isFillActive: boolean;
  isPlaying: boolean;
  /** Whether playback has started but waits for Link's next bar or the host's count-in. */
  isWaiting: boolean;
  /** The clock's tempo, which differs from the project's under Link or a host. */
  tempo: number;
  runId: number;
  /** The slot that sounds; `null` while stopped and after the end of a song. */
  playingSlot: number | null;
  /** The zero-based bar, counted from Play. */
  barIndex: number;
  /** The song entry that sounds; `null` outside song mode. */
  playingEntryId: string | null;
  /** The zero-based repeat of that entry. */
  playingRepeatIndex: number;
}

export function getPlaybackStatus({
  input,
  clockPosition,
  position,
}: SchedulerState): PlaybackStatus {
  const { isPlaying, tempo, runId, cursorTick, runStartTick } = clockPosition;
  const idleStatus: PlaybackStatus = {
    clockKind: input.clock.kind,
    isFillActive: input.isFillActive,
    isPlaying,
    isWaiting: isPlaying && cursorTick === runStartTick,
    tempo,
    runId,
    playingSlot: null,
    barIndex: 0,
    playingEntryId: null,
    playingRepeatIndex: 0,
  };
  if (position === null || position.segment.isSilent) return idleStatus;

  const { segment } = position;
  const { songPosition } = segment;
  const lastCommittedTick = Math.max(segment.startTick, runStartTick, cursorTick - 1);
  const elapsedBarCount = countElapsedBars(segment, lastCommittedTick);
  return {
    ...idleStatus,
    playingSlot: segment.pattern.slot,
    barIndex: getBarIndex(segment, lastCommittedTick),
    playingEntryId: songPosition?.entryId ?? null,
    playingRepeatIndex:
      songPosition === null ? 0 : songPosition.originRepeatIndex + elapsedBarCount,
  };
}

/** Returns the generation that an auto-mutating `track` of the playing pattern has in this bar. */
export function getGenerationSteps(state: SchedulerState, track: Track, meter: Meter): Step[] {
  const { resolveGeneration, seed } = state.input;
  const { barIndex } = getPlaybackStatus(state);
  // A new divider waits for the next bar, so this bar still has the segment's.
  const { clockDivider } = state.position?.segment.pattern ?? meter;
  return resolveGeneration(track, { ...meter, clockDivider }, seed, barIndex);
}

/** The linear motion of the playhead from the moment of the call. */
export interface PlayheadMotion {
  /** Fractional steps since the pattern was entered; a track is at this modulo its length. */
  stepPosition: number;
  stepsPerSecond: number;
}

/** Reads the clock, whose tick is later than that of `state`. Returns `null` if nothing sounds. */
export function getPlayheadMotion(state: SchedulerState): PlayheadMotion | null {
  const { tick, tempo, cursorTick, runStartTick } = state.input.clock.getPosition();
  const segment = state.position?.segment;
  if (segment === undefined || segment.isSilent || cursorTick === runStartTick) return null;
  const stepTicks = getStepTicks(segment.pattern.clockDivider);
  return {
    stepPosition: (Math.max(tick, segment.startTick) - segment.originTick) / stepTicks,
    stepsPerSecond: getTicksPerSecond(tempo) / stepTicks,
  };
}
