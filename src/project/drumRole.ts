import type { Mapping } from './projectSchema';
import { findMappingSlot, getDrumNote, type NoteSource } from './trackNote';

export type DrumRole = 'kick' | 'snare' | 'hat' | 'other';

const ROLE_MATCHERS: { role: DrumRole; labelPattern: RegExp; generalMidiNotes: number[] }[] = [
  { role: 'kick', labelPattern: /kick|bass ?drum|\bbd\b/i, generalMidiNotes: [35, 36] },
  { role: 'snare', labelPattern: /snare|clap|\b(sd|cp)\b/i, generalMidiNotes: [38, 39, 40] },
  { role: 'hat', labelPattern: /hat|\b(hh|ch|oh)\b/i, generalMidiNotes: [42, 44, 46] },
];

/** The randomizer density, in percent, of a new track. */
export const DEFAULT_DENSITIES: Record<DrumRole, number> = {
  kick: 25,
  snare: 13,
  hat: 56,
  other: 13,
};

/** Infers the role from the track's mapping label or, without one, its General MIDI note. */
export function getDrumRole(track: NoteSource, mapping: Mapping | null): DrumRole {
  if (track.noteMode === 'scale') return 'other';
  const label = track.noteMode === 'mapping' ? findMappingSlot(track, mapping)?.label : undefined;
  const note = getDrumNote(track, mapping);
  const matcher = ROLE_MATCHERS.find(({ labelPattern, generalMidiNotes }) =>
    label === undefined ? generalMidiNotes.includes(note) : labelPattern.test(label),
  );
  return matcher?.role ?? 'other';
}
