import type { Mapping } from './projectSchema';
import { setNoteSource } from './trackEdits';
import { getDrumNote } from './trackNote';
import type { Track } from './trackSchema';

/** Switches to a fixed note: the one that the track already plays. */
export function enterFixedMode(track: Track, mapping: Mapping | null): void {
  setNoteSource(track, { noteMode: 'fixed', note: getDrumNote(track, mapping) }, mapping);
}

/** Switches to the track's earlier slot or, without one, to the slot with its note or the first. */
export function enterMappingMode(track: Track, mapping: Mapping | null): void {
  const matchingSlot = mapping?.slots.findIndex(({ note }) => note === track.note) ?? -1;
  const mappingSlot = track.mappingSlot ?? Math.max(0, matchingSlot);
  setNoteSource(track, { noteMode: 'mapping', mappingSlot }, mapping);
}

/** Keeps `mappingSlot` only for a mapping track, which tells `leaveScaleMode` where to return. */
export function enterScaleMode(track: Track, mapping: Mapping | null): void {
  const mappingSlot = track.noteMode === 'fixed' ? null : track.mappingSlot;
  setNoteSource(track, { noteMode: 'scale', mappingSlot }, mapping);
}

export function leaveScaleMode(track: Track, mapping: Mapping | null): void {
  setNoteSource(track, { noteMode: track.mappingSlot === null ? 'fixed' : 'mapping' }, mapping);
}
