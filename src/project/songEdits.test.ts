import { buildProject, buildSong } from '@/dev/fixtures/buildProject';

import {
  addSongEntry,
  duplicateSongEntry,
  moveSongEntry,
  removeSongEntry,
  setSongEntryRepeats,
  setSongEntrySlot,
} from './songEdits';

const createId = () => 'new';

function buildChain(slots) {
  return buildSong(slots.map((slot) => [slot, 4]));
}

it('appends an entry that plays once', () => {
  const project = buildProject({ song: buildChain([1]) });

  addSongEntry(project, 1, createId);

  expect(project.song.entries[1]).toEqual({ id: 'new', patternSlot: 1, repeats: 1 });
});

it('creates the pattern of an empty slot that is added', () => {
  const project = buildProject();

  addSongEntry(project, 5, createId);

  expect(project.patterns.map(({ slot }) => slot)).toEqual([1, 5]);
});

it('creates the pattern of an empty slot that an entry changes to', () => {
  const project = buildProject({ song: buildChain([1]) });

  setSongEntrySlot(project, 'entry-0', 3, createId);

  expect(project.patterns.map(({ slot }) => slot)).toEqual([1, 3]);
});

it('refuses a ninth entry', () => {
  const project = buildProject({ song: buildChain([1, 1, 1, 1, 1, 1, 1, 1]) });

  expect(() => addSongEntry(project, 1, createId)).toThrow('maximum of 8 entries');
});

it('refuses an unknown entryId', () => {
  expect(() => setSongEntryRepeats(buildChain([1]), 'unknown', 2)).toThrow('entryId unknown');
});

it('inserts a duplicate after its original', () => {
  const song = buildChain([1, 2]);

  duplicateSongEntry(song, 'entry-0', createId);

  expect(song.entries[1]).toEqual({ id: 'new', patternSlot: 1, repeats: 4 });
});

it.each([
  [0, 2, [2, 3, 1]],
  [2, 0, [3, 1, 2]],
  [1, 1, [1, 2, 3]],
])('moves an entry from index %i to %i', (fromIndex, toIndex, expectedSlots) => {
  const song = buildChain([1, 2, 3]);

  moveSongEntry(song, fromIndex, toIndex);

  expect(song.entries.map(({ patternSlot }) => patternSlot)).toEqual(expectedSlots);
});

it('stays in song mode while an entry remains', () => {
  const song = buildChain([1, 2]);

  removeSongEntry(song, 'entry-0');

  expect(song).toMatchObject({ enabled: true, entries: [{ id: 'entry-1' }] });
});

it('turns song mode off with the last entry', () => {
  const song = buildChain([1]);

  removeSongEntry(song, 'entry-0');

  expect(song.enabled).toBe(false);
});
