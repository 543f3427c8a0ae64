import { fireEvent, screen } from '@testing-library/react-native';

import { STUDIO_RACK } from '@/dev/fixtures/userPresets';
import { createServicesWithPresets, readSavedMappings } from '@/test/presetStorage';
import { advanceTime, renderProject } from '@/test/renderApp';
import { formatEvents, isNoteOn } from '@/test/sentEvents';
import { pressButton, selectMenuItem, submitName } from '@/test/userActions';

function renderList(spec = {}, mappingPresets = [STUDIO_RACK]) {
  const services = createServicesWithPresets({ mappingPresets });
  return renderProject({ tracks: [{ hits: 'x' }], ...spec }, { route: '/mappings', services });
}

function listPresetNames() {
  return screen
    .queryAllByRole('button', { name: /^Actions for/ })
    .map((button) => button.props.accessibilityLabel.replace('Actions for ', ''));
}

async function deleteStudioRack() {
  await selectMenuItem('Actions for Studio Rack', 'Delete');
  await pressButton('Delete');
}

it('lists the user presets before the bundled ones', async () => {
  await renderList();

  expect(listPresetNames().slice(0, 2)).toEqual(['Studio Rack', 'General MIDI Kit']);
});

it.each([
  ['tr909', ['Roland TR-909']],
  ['tanzbar', ['MFB Tanzbär']],
  ['toontrack', ['EZdrummer 3', 'Superior Drummer 3']],
  ['studio', ['Studio Rack']],
])('searches for %j', async (query, expected) => {
  await renderList();

  fireEvent.changeText(screen.getByLabelText('Search'), query);

  expect(listPresetNames()).toEqual(expected);
});

it('offers to create the preset that a search did not find', async () => {
  const { services } = await renderList({}, []);
  fireEvent.changeText(screen.getByLabelText('Search'), 'Pulsar-23');

  await pressButton('Create a preset');
  await pressButton('Create');

  expect(readSavedMappings(services)).toMatchObject([{ name: 'Pulsar-23' }]);
});

it('explains an empty list of user presets', async () => {
  await renderList({}, []);

  expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
});

it('opens a new preset for editing', async () => {
  await renderList();

  await pressButton('New preset');
  await submitName('Modular', 'Create');

  expect(screen.getByRole('heading', { name: 'Modular' })).toBeOnTheScreen();
});

it('marks the preset that was set active', async () => {
  await renderList();

  await selectMenuItem('Actions for Studio Rack', 'Set active');

  expect(screen.getByRole('button', { name: /^Studio Rack.*Active$/ })).toBeOnTheScreen();
});

it.each([
  [10, 1],
  [5, 0],
])(
  'activates a channel 5 preset for tracks on channel %i with %i channel hints',
  async (channel, expectedCount) => {
    await renderList({ tracks: [{ channel }] });

    await selectMenuItem('Actions for Studio Rack', 'Set active');

    expect(screen.queryAllByText(/^Its default channel is 5/)).toHaveLength(expectedCount);
  },
);

it('plays the note of a preset that is set active during playback', async () => {
  const { events } = await renderList();
  await pressButton('Play');
  await advanceTime(1000);

  await selectMenuItem('Actions for Studio Rack', 'Set active');
  await advanceTime(1500);

  expect(formatEvents(events.filter(isNoteOn))).toEqual(['99 24 64', '99 3C 64']);
});

it('offers neither Rename nor Delete for a bundled preset', async () => {
  await renderList();

  await pressButton('Actions for General MIDI Kit');

  expect(screen.queryByRole('menuitem', { name: /Rename|Delete/ })).toBeNull();
});

it('plays the project’s copy of a deleted preset', async () => {
  const { events } = await renderList({ activeMappingId: STUDIO_RACK.id });

  await deleteStudioRack();
  await pressButton('Play');
  await advanceTime(500);

  expect(formatEvents(events.filter(isNoteOn))).toEqual(['99 3C 64']);
});

it('restores a deleted preset from the project’s copy', async () => {
  const { services } = await renderList({ activeMappingId: STUDIO_RACK.id });
  await deleteStudioRack();

  await pressButton('Save to My presets');

  expect(readSavedMappings(services)).toMatchObject([
    { name: 'Studio Rack', slots: STUDIO_RACK.slots },
  ]);
});

it('reports a damaged preset', async () => {
  await renderList({}, [STUDIO_RACK, { id: 'damaged' }]);

  expect(screen.getByText(/^1 saved preset can’t be read/)).toBeOnTheScreen();
});
