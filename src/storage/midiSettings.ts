import { z } from 'zod';

import type { BufferedStorage } from './bufferedStorage';
import { readDocument } from './readDocument';

export const MIDI_SETTINGS_KEY = 'midi-settings';

const midiSettingsSchema = z.object({
  /** Includes the outputs that are absent now, so that they are picked again on their return. */
  selectedOutputIds: z.array(z.string()),
  selectedInputId: z.string().nullable(),
  /** The last known decision on local-network access; `unknown` until the user has been asked. */
  networkAccess: z.enum(['unknown', 'granted', 'denied']),
});

/** The MIDI choices that belong to the device rather than to a project. */
export type MidiSettings = z.infer<typeof midiSettingsSchema>;

export const DEFAULT_MIDI_SETTINGS: MidiSettings = {
  selectedOutputIds: [],
  selectedInputId: null,
  networkAccess: 'unknown',
};

export async function loadMidiSettings(storage: BufferedStorage): Promise<MidiSettings> {
  const settings = await readDocument(storage, MIDI_SETTINGS_KEY, midiSettingsSchema);
  return settings ?? DEFAULT_MIDI_SETTINGS;
}

export function saveMidiSettings(storage: BufferedStorage, settings: MidiSettings): void {
  storage.writeValue(MIDI_SETTINGS_KEY, JSON.stringify(midiSettingsSchema.parse(settings)));
}
