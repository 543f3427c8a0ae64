import { screen } from '@testing-library/react-native';

import { STUDIO_RACK } from '@/dev/fixtures/userPresets';
import { BUNDLED_MAPPINGS, GENERAL_MIDI_KIT } from '@/src/mapping/bundledMappings';
import { createServicesWithPresets, readSavedMappings } from '@/test/presetStorage';
import { advanceTime, renderProject } from '@/test/renderApp';
import { formatEvents, isNoteOn } from '@/test/sentEvents';
import {
  pressButton,
  pressControl,
  readSavedProject,
  selectMenuItem,
  submitName,
} from '@/test/userActions';

const SNARE = { label: 'Snare', note: 62 };
const KICK = { label: 'Kick', note: 60 };

function renderUserPreset({ slots = [SNARE, KICK], ...spec } = {}) {
  const services = createServicesWithPresets({ mappingPresets: [{ ...STUDIO_RACK, slots }] });
  return renderProject(spec, { route: '/mapping?presetId=studio-rack', services });
}

function renderActivePreset(spec) {
  return renderUserPreset({ activeMappingId: STUDIO_RACK.id, ...spec });
}

function renderBundledPreset(presetName, options = {}) {
  const { id } = BUNDLED_MAPPINGS.find(({ name }) => name === presetName);
  return renderProject({}, { route: `/mapping?presetId=${id}`, ...options });
}

describe('a bundled preset', () => {
  it('shows the device mode that it needs', async () => {
    await renderBundledPreset('Akai MPC (Classic)');

    expect(screen.getByText('Set the pad note map to Classic MPC.')).toBeOnTheScreen();
  });

  it('sends a test note on its default channel', async () => {
    const { events } = await renderBundledPreset('Roland TR-08');

    await pressButton('Test Kick');

    expect(formatEvents(events)).toEqual(['90 24 64']);
  });

  it('warns that test notes have no output', async () => {
    await renderBundledPreset('Roland TR-08', { midiSettings: { selectedOutputIds: [] } });

    expect(screen.getByText('No MIDI output selected')).toBeOnTheScreen();
  });

  it('answers a tap on a slot with an editable copy', async () => {
    await renderBundledPreset('Roland TR-909');

    await pressButton('Kick, 36 · C2');
    await pressButton('Duplicate');

    expect(screen.getByRole('heading', { name: 'Roland TR-909 (2)' })).toBeOnTheScreen();
  });
});

describe('a user preset', () => {
  it('saves a new name', async () => {
    const { services } = await renderUserPreset();

    await selectMenuItem('Preset actions', 'Rename');
    await submitName('Live Rack', 'Rename');

    expect(readSavedMappings(services)).toMatchObject([{ name: 'Live Rack' }]);
  });

  it('saves a new label', async () => {
    const { services } = await renderUserPreset();

    await pressButton('Rename Kick');
    await submitName('Sub', 'Rename');

    expect(readSavedMappings(services)[0].slots).toEqual([SNARE, { label: 'Sub', note: 60 }]);
  });

  it.each([
    ['7', 7],
    ['None', null],
  ])('saves the default channel %s', async (label, expected) => {
    const { services } = await renderUserPreset();

    await pressButton('Default channel, 5');
    await pressControl('radio', label);

    expect(readSavedMappings(services)[0].defaultChannel).toBe(expected);
  });

  it('adds a slot', async () => {
    const { services } = await renderUserPreset();

    await pressButton('Add slot');
    await submitName('Clap', 'Add');

    expect(readSavedMappings(services)[0].slots).toEqual([
      SNARE,
      KICK,
      { label: 'Clap', note: 61 },
    ]);
  });

  it('refuses a 17th slot', async () => {
    await renderUserPreset({ slots: GENERAL_MIDI_KIT.slots });

    await pressButton('Add slot');

    expect(screen.getByText('A mapping preset holds up to 16 slots.')).toBeOnTheScreen();
  });

  it('removes a slot', async () => {
    const { services } = await renderUserPreset();

    await pressButton('Remove Snare');
    await pressButton('Remove');

    expect(readSavedMappings(services)[0].slots).toEqual([KICK]);
  });

  it('keeps its last slot', async () => {
    await renderUserPreset({ slots: [KICK] });

    expect(screen.getByRole('button', { name: 'Remove Kick' })).toBeDisabled();
  });

  it('closes when it is deleted', async () => {
    await renderUserPreset();

    await selectMenuItem('Preset actions', 'Delete');
    await pressButton('Delete');

    expect(screen.queryByRole('heading', { name: 'Mapping preset' })).toBeNull();
  });

  it('moves tracks to the slots with their names when it is set active', async () => {
    const { services } = await renderUserPreset({ tracks: [{ name: 'Kick' }, { name: 'Snare' }] });

    await pressButton('Set active');

    const { patterns } = await readSavedProject(services);
    expect(patterns[0].tracks).toMatchObject([{ mappingSlot: 1 }, { mappingSlot: 0 }]);
  });
});

describe('the active preset', () => {
  it('plays a slot that was changed to note 0', async () => {
    const { events } = await renderActivePreset({ tracks: [{ hits: 'x' }] });

    await pressButton('Note for Kick, 60 · C4');
    await pressControl('radio', '0, C-1');
    await pressButton('Play');
    await advanceTime(500);

    expect(formatEvents(events.filter(isNoteOn))).toEqual(['99 00 64']);
  });

  it('sets the channel of all mapped tracks', async () => {
    const { services } = await renderActivePreset({ tracks: [{ channel: 1 }, { channel: 2 }] });

    await pressButton('Channel for all, Mixed');
    await pressControl('radio', '7');

    const { patterns } = await readSavedProject(services);
    expect(patterns[0].tracks).toMatchObject([{ channel: 7 }, { channel: 7 }]);
  });

  it('moves the mapped tracks to its default channel in one tap', async () => {
    const { services } = await renderActivePreset();

    await pressButton('Use default channel 5');

    const { patterns } = await readSavedProject(services);
    expect(patterns[0].tracks).toMatchObject([{ channel: 5 }]);
  });

  it('counts the tracks whose slot it lacks', async () => {
    await renderActivePreset({ tracks: [{}, {}, {}] });

    expect(screen.getByText('1 track without a slot')).toBeOnTheScreen();
  });
});

it('explains a missing preset', async () => {
  await renderProject({}, { route: '/mapping?presetId=missing' });

  expect(screen.getByText('Preset deleted')).toBeOnTheScreen();
});
