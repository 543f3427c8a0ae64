import { getPattern } from '@/src/project/lookup';
import { getBarTicks } from '@/src/project/meter';
import type { Project, SongEntry } from '@/src/project/projectSchema';

import {
  continueLoopCounters,
  countElapsedBars,
  enterPattern,
  getBarStartTick,
  getNextBarTick,
  hasSameStructure,
  type Segment,
  type SongPosition,
} from './segment';

/** Returns the index in `entries` of the entry that follows `position`, which may be deleted. */
function getFollowingEntryIndex(entries: readonly SongEntry[], position: SongPosition): number {
  const isCurrent = ({ id }: SongEntry) => id === position.entryId;
  const currentIndex = entries.findIndex(isCurrent);
  if (currentIndex !== -1) return currentIndex + 1;
  const earlierEntries = position.entries.slice(0, position.entries.findIndex(isCurrent));
  return earlierEntries.filter((earlier) => entries.some(({ id }) => id === earlier.id)).length;
}

/** Enters the entry at `entryIndex`. Past the last entry, the song loops or falls silent. */
function enterSongEntry(
  project: Project,
  previous: Segment,
  entryIndex: number,
  startTick: number,
): Segment {
  const { entries, loop } = project.song;
  const entry = entries[loop ? entryIndex % entries.length : entryIndex];
  if (entry === undefined) {
    const pattern = getPattern(project, previous.pattern.slot);
    return { ...enterPattern(previous, pattern, startTick), isSilent: true };
  }
  return {
    ...enterPattern(previous, getPattern(project, entry.patternSlot), startTick),
    songPosition: { entryId: entry.id, originRepeatIndex: 0, entries },
  };
}

/**
 * Enters the first entry of the pass through the chain that contains `tick`. `origin` starts at
 * tick 0. Skipping the earlier passes keeps the cost of a seek independent of its position.
 */
export function enterSongPass(project: Project, origin: Segment, tick: number): Segment {
  let passTicks = 0;
  let passBarCount = 0;
  for (const { patternSlot, repeats } of project.song.entries) {
    passTicks += repeats * getBarTicks(getPattern(project, patternSlot));
    passBarCount += repeats;
  }
  const passIndex = project.song.loop ? Math.floor(tick / passTicks) : 0;
  return {
    ...enterSongEntry(project, origin, 0, passIndex * passTicks),
    originBarIndex: passIndex * passBarCount,
  };
}

/**
 * Returns the segment that follows in song mode, starting no earlier than `cursorTick`, or `null`
 * once an unlooped song has ended.
 */
export function getNextSongSegment(
  project: Project,
  segment: Segment,
  cursorTick: number,
): Segment | null {
  const { entries, loop } = project.song;
  const { songPosition } = segment;
  if (segment.isSilent && !loop) return null;

  const nextBarTick = getNextBarTick(segment, cursorTick);
  if (songPosition === null) return enterSongEntry(project, segment, 0, nextBarTick);

  const followingIndex = getFollowingEntryIndex(entries, songPosition);
  const entry = entries.find(({ id }) => id === songPosition.entryId);
  const nextRepeatIndex = songPosition.originRepeatIndex + countElapsedBars(segment, nextBarTick);
  if (entry === undefined || nextRepeatIndex >= entry.repeats) {
    return enterSongEntry(project, segment, followingIndex, nextBarTick);
  }

  const pattern = getPattern(project, entry.patternSlot);
  const isSameSlot = pattern.slot === segment.pattern.slot;
  if (isSameSlot && hasSameStructure(pattern, segment.pattern)) {
    const entryEndTick = getBarStartTick(segment, entry.repeats - songPosition.originRepeatIndex);
    return enterSongEntry(project, segment, followingIndex, entryEndTick);
  }

  const remainder: Segment = {
    ...enterPattern(segment, pattern, nextBarTick),
    songPosition: { ...songPosition, originRepeatIndex: nextRepeatIndex },
  };
  return isSameSlot ? continueLoopCounters(segment, remainder) : remainder;
}
