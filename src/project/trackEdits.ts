import { createTrack, type IdFactory } from './defaults';
import { DEFAULT_DENSITIES, getDrumRole } from './drumRole';
import { getElement } from './getElement';
import { MAX_TRACK_COUNT } from './limits';
import { getPattern, getTrackLocation } from './lookup';
import type { Mapping, Project } from './projectSchema';
import { findMappingSlot, type NoteSource } from './trackNote';
import type { Track } from './trackSchema';

function getFirstUnusedMappingSlot(tracks: readonly Track[]): number {
  const usedSlots = tracks
    .filter((track) => track.noteMode === 'mapping')
    .map((track) => track.mappingSlot);
  let mappingSlot = 0;
  while (usedSlots.includes(mappingSlot)) mappingSlot++;
  return mappingSlot;
}

export function addTrack(project: Project, slot: number, createId: IdFactory): void {
  const { tracks, stepCount } = getPattern(project, slot);
  if (tracks.length >= MAX_TRACK_COUNT) {
    throw new RangeError(`slot ${slot} already has the maximum of ${MAX_TRACK_COUNT} tracks`);
  }
  const mapping = project.activeMapping;
  tracks.push(
    createTrack({
      id: createId(),
      mapping,
      mappingSlot: mapping === null ? tracks.length : getFirstUnusedMappingSlot(tracks),
      channel: getElement(tracks, tracks.length - 1).channel,
      length: stepCount,
    }),
  );
}

export function deleteTrack(project: Project, trackId: string): void {
  const { pattern, trackIndex } = getTrackLocation(project, trackId);
  if (pattern.tracks.length === 1) {
    throw new RangeError(`trackId ${trackId} is the only track of slot ${pattern.slot}`);
  }
  pattern.tracks.splice(trackIndex, 1);
}

/** Changes the note source. A name or density that the user has not customized follows it. */
export function setNoteSource(
  track: Track,
  noteSource: Partial<NoteSource>,
  mapping: Mapping | null,
): void {
  const hasDefaultName = track.name === findMappingSlot(track, mapping)?.label;
  const hasDefaultDensity =
    track.randomizer.density === DEFAULT_DENSITIES[getDrumRole(track, mapping)];

  Object.assign(track, noteSource);

  if (hasDefaultName) track.name = findMappingSlot(track, mapping)?.label ?? track.name;
  if (hasDefaultDensity) track.randomizer.density = DEFAULT_DENSITIES[getDrumRole(track, mapping)];
}
