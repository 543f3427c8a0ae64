import type { Mapping } from './projectSchema';
import { findMappingSlot, getDrumNote, type NoteSource } from './trackNote';

export type DrumRole = 'kick' | 'snare' | 'clap' | 'hat' | 'openHat' | 'crash' | 'melody' | 'other';

/** The first match wins, so `openHat` precedes `hat`. */
const ROLE_MATCHERS: { role: DrumRole; labelPattern: RegExp; generalMidiNotes: number[] }[] = [
  { role: 'kick', labelPattern: /kick|bass ?drum|\bbd\b/i, generalMidiNotes: [35, 36] },
  { role: 'snare', labelPattern: /snare|\bsd\b/i, generalMidiNotes: [38, 40] },
  { role: 'clap', labelPattern: /clap|\bcp\b/i, generalMidiNotes: [39] },
  {
    role: 'openHat',
    labelPattern: /(open|pedal|long).*(hat|hh)|(hat|hh).*(open|pedal)|\boh\b/i,
    generalMidiNotes: [44, 46],
  },
  { role: 'hat', labelPattern: /hat|ride$|\b(hh|ch)\b/i, generalMidiNotes: [42, 51] },
  { role: 'crash', labelPattern: /crash|china|splash/i, generalMidiNotes: [49, 52, 55, 57] },
];

/** The randomizer density, in percent, of a new track. */
export const DEFAULT_DENSITIES: Record<DrumRole, number> = {
  kick: 25,
  snare: 19,
  clap: 13,
  hat: 50,
  openHat: 13,
  crash: 6,
  melody: 38,
  other: 7,
};

/** Infers the role from the track's mapping label or, without one, its General MIDI note. */
export function getDrumRole(track: NoteSource, mapping: Mapping | null): DrumRole {
  if (track.noteMode === 'scale') return 'melody';
  const label = track.noteMode === 'mapping' ? findMappingSlot(track, mapping)?.label : undefined;
  const note = getDrumNote(track, mapping);
  const matcher = ROLE_MATCHERS.find(({ labelPattern, generalMidiNotes }) =>
    label === undefined ? generalMidiNotes.includes(note) : labelPattern.test(label),
  );
  return matcher?.role ?? 'other';
}
