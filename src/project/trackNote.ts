import type { Mapping, MappingSlot } from './projectSchema';
import type { Track } from './trackSchema';

/** The note that a mapping track plays when the active mapping lacks its slot. */
export const FALLBACK_NOTE = 36;

export type NoteSource = Pick<Track, 'noteMode' | 'note' | 'mappingSlot'>;

export function findMappingSlot(
  track: NoteSource,
  mapping: Mapping | null,
): MappingSlot | undefined {
  return track.mappingSlot === null ? undefined : mapping?.slots[track.mappingSlot];
}

export function isMappingSlotMissing(track: NoteSource, mapping: Mapping | null): boolean {
  return track.noteMode === 'mapping' && findMappingSlot(track, mapping) === undefined;
}

/** Returns the note of a fixed or mapping track. A scale track has one note per step instead. */
export function getDrumNote(track: NoteSource, mapping: Mapping | null): number {
  if (track.noteMode !== 'mapping') return track.note;
  return findMappingSlot(track, mapping)?.note ?? FALLBACK_NOTE;
}
