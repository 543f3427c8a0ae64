import { getPattern, isSongActive } from '@/src/project/lookup';
import type { Project } from '@/src/project/projectSchema';

import type { TickRange } from './events';
import { createWrappedSegment, findWrapTick } from './hostCycle';
import { getNextPatternSegment } from './patternSwitching';
import { hasSameStructure, type Segment, type SongPosition } from './segment';
import { enterSongPass, getNextSongSegment } from './songChain';

/**
 * The part of playback that is already decided. Everything after it, queued switches included,
 * follows from the project, so a position must be advanced to the cursor before each edit.
 */
export interface PlaybackPosition {
  /** The first tick that an edit can still affect. */
  cursorTick: number;
  segment: Segment;
  /** The plugin host's cycle region. */
  cycle: TickRange | null;
}

/** Returns a segment from which the one at `tick` is at most one song pass away. */
function createStartSegment(project: Project, tick: number): Segment {
  const segment: Segment = {
    startTick: 0,
    originTick: 0,
    originBarIndex: 0,
    pattern: getPattern(project, project.activeSlot),
    originLoopIndices: {},
    songPosition: null,
    isSilent: false,
    wrapOffsetTicks: 0,
  };
  return isSongActive(project.song) ? enterSongPass(project, segment, tick) : segment;
}

/** Returns the position of a start or seek at `tick`, as if `project` had played from tick 0. */
export function locatePosition(
  project: Project,
  tick: number,
  cycle: TickRange | null,
): PlaybackPosition {
  const origin = { cursorTick: 0, segment: createStartSegment(project, tick), cycle: null };
  return {
    cursorTick: tick,
    segment: findSegmentBefore(project, origin, tick + 1),
    cycle: cycle !== null && tick < cycle.endTick ? cycle : null,
  };
}

/** Returns the segment that plays from `wrapTick`, when the host is `wrapOffsetTicks` behind it. */
export function locateWrappedSegment(
  project: Project,
  previous: Segment,
  wrapTick: number,
  wrapOffsetTicks: number,
): Segment {
  const target = locatePosition(project, wrapTick - wrapOffsetTicks, null).segment;
  return createWrappedSegment(previous, target, wrapTick, wrapOffsetTicks);
}

/** Returns the segment that follows the position's, or `null` if that one never ends. */
export function getNextSegment(project: Project, position: PlaybackPosition): Segment | null {
  const { cursorTick, segment, cycle } = position;
  const next = isSongActive(project.song)
    ? getNextSongSegment(project, segment, cursorTick)
    : getNextPatternSegment(project, segment, cursorTick);
  if (cycle === null) return next;

  const wrapTick = findWrapTick(segment, cycle, cursorTick);
  if (wrapTick === null || (next !== null && next.startTick < wrapTick)) return next;
  return locateWrappedSegment(project, segment, wrapTick, wrapTick - cycle.startTick);
}

function findSegmentBefore(project: Project, position: PlaybackPosition, tick: number): Segment {
  let segment = position.segment;
  let next = getNextSegment(project, position);
  while (next !== null && next.startTick < tick) {
    segment = next;
    next = getNextSegment(project, { ...position, segment });
  }
  return segment;
}

function refreshSongPosition(
  { song }: Project,
  position: SongPosition | null,
): SongPosition | null {
  if (position === null || !isSongActive(song)) return null;
  const isEntryPresent = song.entries.some(({ id }) => id === position.entryId);
  return isEntryPresent ? { ...position, entries: song.entries } : position;
}

/** Commits what `project` played up to `cursorTick`, which must not precede the position. */
export function advancePosition(
  project: Project,
  position: PlaybackPosition,
  cursorTick: number,
): PlaybackPosition {
  const segment = findSegmentBefore(project, position, cursorTick);
  const pattern = getPattern(project, segment.pattern.slot);
  return {
    cursorTick,
    cycle: position.cycle,
    segment: {
      ...segment,
      pattern: hasSameStructure(pattern, segment.pattern) ? pattern : segment.pattern,
      songPosition: refreshSongPosition(project, segment.songPosition),
    },
  };
}
