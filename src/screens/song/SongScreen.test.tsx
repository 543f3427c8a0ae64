import { screen } from '@testing-library/react-native';

import { buildSong } from '@/dev/fixtures/buildProject';
import { advanceTime, renderProject } from '@/test/renderApp';
import { isNoteOn } from '@/test/sentEvents';
import {
  performAccessibilityAction,
  playProject,
  pressButton,
  pressControl,
} from '@/test/userActions';

/** Each pattern lasts 250 ms and plays its slot as the note number. */
const patterns = [1, 2, 3].map((note) => ({
  stepCount: 2,
  tracks: [{ hits: 'x', noteMode: 'fixed', note }],
}));

function openSong(slots, { repeats = 1, ...songFields } = {}) {
  const entries = slots.map((slot) => [slot, repeats]);
  return renderProject({ patterns, song: buildSong(entries, songFields) }, { route: '/song' });
}

function listPlayedSlots(events) {
  return events.filter(isNoteOn).map(({ data1 }) => data1);
}

it('adds the first entry from the empty state', async () => {
  await openSong([], { enabled: false });
  await pressButton('Add pattern');

  await pressControl('radio', 'Pattern 2');

  expect(screen.getByRole('button', { name: 'Entry 1, pattern 2' })).toBeOnTheScreen();
});

it('adds an entry for an empty slot', async () => {
  await openSong([1]);
  await pressButton('Add pattern');

  await pressControl('radio', 'New pattern 6');

  expect(screen.getByRole('button', { name: 'Entry 2, pattern 6' })).toBeOnTheScreen();
});

it('explains the limit instead of adding a ninth entry', async () => {
  await openSong([1, 1, 1, 1, 1, 1, 1, 1]);

  await pressButton('Add pattern');

  expect(screen.getByText('A song holds up to 8 entries.')).toBeOnTheScreen();
});

it('plays the chain once song mode is on', async () => {
  const { events } = await openSong([2, 3], { enabled: false });

  await pressControl('switch', 'Song mode');
  await playProject(900);

  expect(listPlayedSlots(events)).toEqual([2, 3, 2, 3]);
});

it('plays the chain once with Loop off', async () => {
  const { events } = await openSong([2, 3]);

  await pressControl('switch', 'Loop');
  await playProject(900);

  expect(listPlayedSlots(events)).toEqual([2, 3]);
});

it('changes the pattern of an entry', async () => {
  const { events } = await openSong([1, 2]);
  await pressButton('Entry 2, pattern 2');

  await pressControl('radio', 'Pattern 3');
  await playProject(400);

  expect(listPlayedSlots(events)).toEqual([1, 3]);
});

it('adds a repeat during playback', async () => {
  const { events } = await openSong([1, 2]);
  await playProject(100);

  await pressButton('Increase repeats of entry 1');
  await advanceTime(500);

  expect(listPlayedSlots(events)).toEqual([1, 1, 2]);
});

it('shows the playing repeat', async () => {
  await openSong([1, 2], { repeats: 4 });

  await playProject(600);

  expect(screen.getByLabelText('Playing repeat 3 of 4')).toBeOnTheScreen();
});

it('shows the total bars and duration', async () => {
  await openSong([1, 2], { repeats: 8 });

  expect(screen.getByText('16 bars · 0:04 at 120 BPM')).toBeOnTheScreen();
});

it.each([
  ['moveUp', [2, 1, 3]],
  ['moveDown', [1, 3, 2]],
])('reorders by the VoiceOver action %s', async (actionName, expectedSlots) => {
  const { events } = await openSong([1, 2, 3]);

  await performAccessibilityAction(screen.getByLabelText('Reorder entry 2'), actionName);
  await playProject(600);

  expect(listPlayedSlots(events)).toEqual(expectedSlots);
});

it.each([
  ['Reorder entry 1', 'Move down'],
  ['Reorder entry 2', 'Move up'],
])('limits the actions of "%s" to %s', async (handleLabel, label) => {
  await openSong([1, 2]);

  expect(screen.getByLabelText(handleLabel).props.accessibilityActions).toMatchObject([{ label }]);
});

it.each([
  ['Remove entry 2', [1, 3]],
  ['Duplicate entry 2', [1, 2, 2, 3]],
])('applies "%s"', async (buttonName, expectedSlots) => {
  const { events } = await openSong([1, 2, 3], { loop: false });
  await pressButton('Edit');

  await pressButton(buttonName);
  await playProject(900);

  expect(listPlayedSlots(events)).toEqual(expectedSlots);
});

it('shows the empty state when the last entry is removed during playback', async () => {
  await openSong([1]);
  await playProject(100);
  await pressButton('Edit');

  await pressButton('Remove entry 1');

  expect(screen.getByText('No song yet')).toBeOnTheScreen();
});
