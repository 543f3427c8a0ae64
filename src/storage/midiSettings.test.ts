import { createMemoryStorage } from '@/dev/fakes/memoryStorage';

import { createBufferedStorage } from './bufferedStorage';
import {
  DEFAULT_MIDI_SETTINGS,
  loadMidiSettings,
  MIDI_SETTINGS_KEY,
  saveMidiSettings,
} from './midiSettings';

function createBuffer(values = new Map()) {
  return createBufferedStorage(createMemoryStorage(values), jest.fn());
}

it('loads the settings of an earlier launch', async () => {
  const values = new Map();
  const storage = createBuffer(values);
  saveMidiSettings(storage, { ...DEFAULT_MIDI_SETTINGS, selectedOutputIds: ['1', '2'] });
  await storage.flushWrites();

  const settings = await loadMidiSettings(createBuffer(values));

  expect(settings.selectedOutputIds).toEqual(['1', '2']);
});

it.each([undefined, '{"selected', '{"selectedOutputIds":7}'])(
  'selects nothing when the document is %s',
  async (json) => {
    const settings = await loadMidiSettings(createBuffer(new Map([[MIDI_SETTINGS_KEY, json]])));

    expect(settings).toMatchObject({ selectedOutputIds: [], selectedInputId: null });
  },
);
