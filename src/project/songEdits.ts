import type { IdFactory } from './defaults';
import { MAX_SONG_ENTRY_COUNT } from './limits';
import { ensurePattern } from './patternEdits';
import type { Project, Song, SongEntry } from './projectSchema';

function getEntry(song: Song, entryId: string): SongEntry {
  const entry = song.entries.find(({ id }) => id === entryId);
  if (entry === undefined) throw new RangeError(`no song entry has entryId ${entryId}`);
  return entry;
}

export function isSongFull(song: Song): boolean {
  return song.entries.length >= MAX_SONG_ENTRY_COUNT;
}

function insertEntry(song: Song, index: number, entry: SongEntry): void {
  if (isSongFull(song)) {
    throw new RangeError(`song already has the maximum of ${MAX_SONG_ENTRY_COUNT} entries`);
  }
  song.entries.splice(index, 0, entry);
}

/** Appends an entry that plays `patternSlot` once. An empty slot gets the default pattern. */
export function addSongEntry(project: Project, patternSlot: number, createId: IdFactory): void {
  insertEntry(project.song, project.song.entries.length, {
    id: createId(),
    patternSlot,
    repeats: 1,
  });
  ensurePattern(project, patternSlot, createId);
}

/** Inserts a copy after the original. */
export function duplicateSongEntry(song: Song, entryId: string, createId: IdFactory): void {
  const entry = getEntry(song, entryId);
  insertEntry(song, song.entries.indexOf(entry) + 1, { ...entry, id: createId() });
}

/** An empty slot gets the default pattern. */
export function setSongEntrySlot(
  project: Project,
  entryId: string,
  patternSlot: number,
  createId: IdFactory,
): void {
  getEntry(project.song, entryId).patternSlot = patternSlot;
  ensurePattern(project, patternSlot, createId);
}

export function setSongEntryRepeats(song: Song, entryId: string, repeats: number): void {
  getEntry(song, entryId).repeats = repeats;
}

export function moveSongEntry(song: Song, fromIndex: number, toIndex: number): void {
  const movedEntries = song.entries.splice(fromIndex, 1);
  song.entries.splice(toIndex, 0, ...movedEntries);
}

/** Removing the last entry turns song mode off. */
export function removeSongEntry(song: Song, entryId: string): void {
  song.entries = song.entries.filter(({ id }) => id !== entryId);
  if (song.entries.length === 0) song.enabled = false;
}
