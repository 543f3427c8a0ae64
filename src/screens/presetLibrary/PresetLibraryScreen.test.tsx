import { screen } from '@testing-library/react-native';

import { buildPatternPreset, STUDIO_RACK } from '@/dev/fixtures/userPresets';
import { createServicesWithPresets, readSavedPatternPresets } from '@/test/presetStorage';
import { advanceTime, LANDSCAPE, PORTRAIT, renderProject } from '@/test/renderApp';
import { formatEvents, isNoteOn } from '@/test/sentEvents';
import {
  pressButton,
  pressControl,
  readSavedProject,
  selectMenuItem,
  submitName,
} from '@/test/userActions';

const SHUFFLE = buildPatternPreset('Shuffle', { swing: 66, tracks: [{ hits: 'x' }] });

function renderLibrary(spec = {}, { patternPresets = [SHUFFLE], slot = 1, size = PORTRAIT } = {}) {
  const services = createServicesWithPresets({ patternPresets, mappingPresets: [STUDIO_RACK] });
  return renderProject(spec, { route: `/presets?slot=${slot}`, services, size });
}

async function loadShuffle(slotName) {
  await pressButton('Shuffle, 1 track · 16 steps');
  await pressControl('radio', slotName);
}

it('explains an empty library', async () => {
  await renderLibrary({}, { patternPresets: [] });

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});

it.each([PORTRAIT, LANDSCAPE])(
  'saves the pattern of its slot at $width x $height',
  async (size) => {
    const patterns = [{}, { stepCount: 12 }];
    const { services } = await renderLibrary({ patterns }, { patternPresets: [], slot: 2, size });

    await pressButton('Save pattern 2 as preset');
    await submitName('Waltz', 'Save');

    expect(readSavedPatternPresets(services)).toMatchObject([
      { name: 'Waltz', data: { stepCount: 12 } },
    ]);
  },
);

it('numbers a taken name instead of overwriting', async () => {
  const { services } = await renderLibrary();

  await pressButton('Save pattern 1 as preset');
  await submitName('Shuffle', 'Save');

  expect(readSavedPatternPresets(services)).toMatchObject([SHUFFLE, { name: 'Shuffle (2)' }]);
});

it('offers no saving for an empty slot', async () => {
  await renderLibrary({}, { slot: 8 });

  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});

it('loads into an empty slot without a confirmation', async () => {
  const { services } = await renderLibrary();

  await loadShuffle('Slot 5, Empty');

  const { patterns } = await readSavedProject(services);
  expect(patterns).toMatchObject([{ slot: 1 }, { slot: 5, swing: 66 }]);
});

it('names what an overwrite loses', async () => {
  await renderLibrary({ tracks: [{ hits: 'x.x' }, { hits: 'x' }] });

  await loadShuffle('Slot 1, 2 tracks, 3 hits');

  expect(screen.getByText('Its 2 tracks and 3 hits will be lost.')).toBeOnTheScreen();
});

it('keeps the pattern when the overwrite is cancelled', async () => {
  const { services } = await renderLibrary();

  await loadShuffle(/^Slot 1/);
  await pressButton('Cancel');

  expect((await readSavedProject(services)).patterns).toMatchObject([{ swing: 50 }]);
});

it('plays a preset loaded during playback through the active mapping', async () => {
  const { events } = await renderLibrary({ activeMappingId: STUDIO_RACK.id });
  await pressButton('Play');
  await advanceTime(1000);

  await loadShuffle(/^Slot 1/);
  await pressButton('Replace');
  await advanceTime(1500);

  expect(formatEvents(events.filter(isNoteOn))).toEqual(['99 3C 64']);
});

it('saves a new name', async () => {
  const { services } = await renderLibrary();

  await selectMenuItem('Actions for Shuffle', 'Rename');
  await submitName('Skip', 'Rename');

  expect(readSavedPatternPresets(services)).toMatchObject([{ name: 'Skip' }]);
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answers a deletion with %s and keeps %i presets', async (answer, expectedCount) => {
  const { services } = await renderLibrary();

  await selectMenuItem('Actions for Shuffle', 'Delete');
  await pressButton(answer);

  expect(readSavedPatternPresets(services)).toHaveLength(expectedCount);
});

it('reports a damaged preset', async () => {
  await renderLibrary({}, { patternPresets: [SHUFFLE, { id: 'damaged' }] });

  expect(screen.getByText(/^1 saved preset can’t be read/)).toBeOnTheScreen();
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])(
  'answers the deletion of damaged presets with %s and shows %i notices',
  async (answer, expectedCount) => {
    await renderLibrary({}, { patternPresets: [SHUFFLE, { id: 'damaged' }] });

    await pressButton('Delete');
    await pressButton(answer);

    expect(screen.queryAllByText(/can’t be read/)).toHaveLength(expectedCount);
  },
);
