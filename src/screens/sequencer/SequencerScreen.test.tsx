import { screen } from '@testing-library/react-native';

import { buildSong } from '@/dev/fixtures/buildProject';
import { advanceTime, LANDSCAPE, renderProject } from '@/test/renderApp';
import { pressButton, pressControl, selectMenuItem, submitName } from '@/test/userActions';

const patterns = [{}, { tracks: [{ mappingSlot: 1 }] }];
const song = buildSong([
  [1, 1],
  [2, 4],
]);

async function startPlayback(spec) {
  await renderProject(spec);
  await pressButton('Play');
  await advanceTime(100);
}

describe('Back', () => {
  it('closes a stopped project at once', async () => {
    await renderProject();

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('keeps playing when its question is canceled', async () => {
    await startPlayback();

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
  });

  it('closes a playing project after confirmation', async () => {
    await startPlayback();

    await pressButton('Back');
    await pressButton('Stop and close');

    expect(screen).toHavePathname('/');
  });
});

describe('slots', () => {
  it('creates a pattern in an empty slot', async () => {
    await renderProject();

    await pressButton('Pattern 3, empty');

    expect(screen.getByLabelText('Pattern 3, selected')).toBeOnTheScreen();
  });

  it('queues a slot during playback', async () => {
    await startPlayback({ patterns });

    await pressButton('Pattern 2');

    expect(screen.getByLabelText('Pattern 2, queued')).toBeOnTheScreen();
  });

  it.each([
    { elapsedMs: 1800, expectedTrack: 'Kick' },
    { elapsedMs: 2000, expectedTrack: 'Snare' },
  ])('shows $expectedTrack $elapsedMs ms after queueing', async ({ elapsedMs, expectedTrack }) => {
    await startPlayback({ patterns });

    await pressButton('Pattern 2');
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedTrack)).toBeOnTheScreen();
  });

  it('cancels the queue when the playing slot is tapped', async () => {
    await startPlayback({ patterns });
    await pressButton('Pattern 2');

    await pressButton('Pattern 1, playing');

    expect(screen.queryByLabelText(/queued/)).toBeNull();
  });

  it('offers a picker where eight slots do not fit', async () => {
    await renderProject({ patterns }, { size: { width: 375, height: 240 } });

    await pressButton('Choose pattern');
    await pressControl('radio', '2');

    expect(screen.getByText('Snare')).toBeOnTheScreen();
  });
});

describe('song indicator', () => {
  it('shows the playing entry and repeat', async () => {
    await startPlayback({ patterns, song });

    await advanceTime(4000);

    expect(screen.getByText('Entry 2 of 2 · repeat 2 of 4')).toBeOnTheScreen();
  });

  it('disappears when a slot is selected', async () => {
    await renderProject({ patterns, song });

    await pressButton('Pattern 2');

    expect(screen.queryByLabelText('Song mode is on')).toBeNull();
  });
});

describe('navigation', () => {
  it.each([
    ['Random', 'randomizer'],
    ['Pattern', 'pattern'],
    ['Song', 'song'],
    ['Mapping', 'mappings'],
    ['MIDI', 'midi'],
    ['Choose', 'midi'],
    ['Clock source, Internal', 'midi'],
    ['Song mode is on', 'song'],
  ])('the button "%s" opens %s', async (label, route) => {
    await renderProject({ patterns, song }, { midiSettings: {} });

    await pressButton(label);

    expect(screen).toHavePathname(`/project/project/${route}`);
  });

  it.each([
    ['Song', 'song'],
    ['Preset library', 'presets'],
    ['MIDI monitor', 'monitor'],
  ])('the landscape menu item "%s" opens %s', async (label, route) => {
    await renderProject({}, { size: LANDSCAPE });

    await selectMenuItem('More', label);

    expect(screen).toHavePathname(`/project/project/${route}`);
  });
});

describe('menu', () => {
  it('renames the project', async () => {
    await renderProject();

    await selectMenuItem('More', 'Rename');
    await submitName('Garage', 'Rename');

    expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
  });

  it('duplicates the pattern into the first empty slot', async () => {
    await renderProject({ tracks: [{ hits: 'x' }] });

    await selectMenuItem('More', 'Duplicate pattern');
    await pressButton('Pattern 2');

    expect(screen.getByLabelText('Kick, step 1, on, velocity 100')).toBeOnTheScreen();
  });

  it('explains the pattern limit', async () => {
    await renderProject({ patterns: Array(8).fill({}) });

    await selectMenuItem('More', 'Duplicate pattern');

    expect(screen.getByText('A project holds up to 8 patterns.')).toBeOnTheScreen();
  });
});

it('shows no banner while an output is selected', async () => {
  await renderProject();

  expect(screen.queryByText('No MIDI output selected')).toBeNull();
});
