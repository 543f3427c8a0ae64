import { buildPattern } from '@/dev/fixtures/buildProject';
import {
  createLibrary,
  createStorage,
  delayReads,
  flushPromises,
  launchLibrary,
} from '@/test/library';

jest.useFakeTimers();

const KIT = {
  name: 'Kit',
  slots: [{ label: 'Kick', note: 60 }],
  defaultChannel: null,
  setupHint: null,
};

let storage;
let getMappings;

async function loadMappings() {
  await flushPromises();
  return (await launchLibrary(storage)).mappingStore.getState;
}

function storeMapping(presetId, fields) {
  const document = { version: 1, id: presetId, ...KIT, ...fields };
  storage.values.set(`mapping-preset:${presetId}`, JSON.stringify(document));
}

function listNames({ presets }) {
  return presets.map(({ name }) => name);
}

beforeEach(async () => {
  storage = createStorage();
  storeMapping('kit', {});
  getMappings = await loadMappings();
});

it('lists presets by name', () => {
  getMappings().addPreset({ ...KIT, name: 'Zither' });
  getMappings().addPreset({ ...KIT, name: 'analog' });

  expect(listNames(getMappings())).toEqual(['analog', 'Kit', 'Zither']);
});

it.each([
  ['Kit', 'Kit (2)'],
  ['General MIDI Kit', 'General MIDI Kit (2)'],
])('adds the taken name %p as %p', (name, expectedName) => {
  expect(getMappings().addPreset({ ...KIT, name }).name).toBe(expectedName);
});

it('keeps an update, under the same name, after a relaunch', async () => {
  const updatedPreset = { ...KIT, id: 'kit', slots: [{ label: 'Snare', note: 62 }] };

  getMappings().updatePreset(updatedPreset);
  getMappings = await loadMappings();

  expect(getMappings().presets).toEqual([updatedPreset]);
});

it('keeps a deletion after a relaunch', async () => {
  getMappings().deletePreset('kit');
  getMappings = await loadMappings();

  expect(getMappings().presets).toEqual([]);
});

it('keeps a pattern preset after a relaunch', async () => {
  const data = buildPattern({ tracks: [{ steps: { 2: { ccLocks: [{ cc: 74, value: 1 }] } } }] });
  const fields = { name: 'Groove', createdAt: '2027-01-01T00:00:00.000Z', data };
  (await launchLibrary(storage)).patternPresetStore.getState().addPreset(fields);
  await flushPromises();

  const { presets } = (await launchLibrary(storage)).patternPresetStore.getState();

  expect(presets).toEqual([{ ...fields, id: 'id-1' }]);
});

it('keeps a preset that is added during a slow load', async () => {
  delayReads(storage, 100);
  getMappings = createLibrary(storage).mappingStore.getState;
  getMappings().loadPresets();
  await jest.advanceTimersByTimeAsync(150);

  getMappings().addPreset({ ...KIT, name: 'New' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(listNames(getMappings())).toEqual(['Kit', 'New']);
});

it('does not delete a preset whose id another document repeats', async () => {
  storeMapping('copy', { id: 'kit', name: 'Copy' });
  getMappings = await loadMappings();

  getMappings().deletePreset(getMappings().presets[0].id);
  getMappings = await loadMappings();

  expect(listNames(getMappings())).toEqual(['Kit']);
});

describe.each([
  ['invalid JSON', '{"version":1,'],
  ['no slots', JSON.stringify({ ...KIT, version: 1, id: 'bad', slots: [] })],
  ['a newer version', JSON.stringify({ ...KIT, version: 2, id: 'bad' })],
])('a preset with %s', (_, json) => {
  beforeEach(async () => {
    storage.values.set('mapping-preset:bad', json);
    getMappings = await loadMappings();
  });

  it('is counted without hiding the others', () => {
    expect(getMappings()).toMatchObject({ presets: [{ id: 'kit' }], damagedIds: ['bad'] });
  });

  it('is left intact when another preset is saved', async () => {
    getMappings().addPreset(KIT);
    await flushPromises();

    expect(storage.values.get('mapping-preset:bad')).toBe(json);
  });

  it('is deleted on request, without the readable presets', async () => {
    getMappings().deleteDamagedPresets();

    getMappings = await loadMappings();

    expect(getMappings()).toMatchObject({ presets: [{ id: 'kit' }], damagedIds: [] });
  });
});
