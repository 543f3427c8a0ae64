import type { Mapping, Project } from './projectSchema';
import type { Track } from './trackSchema';

/** Returns the tracks of every pattern that take their note from the active mapping. */
export function listMappedTracks(project: Project): Track[] {
  return project.patterns
    .flatMap((pattern) => pattern.tracks)
    .filter((track) => track.noteMode === 'mapping');
}

/** Moves `track` to the slot whose label equals its name. Without one, it keeps its slot index. */
export function matchTrackToMapping(track: Track, { slots }: Mapping): void {
  if (track.mappingSlot !== null && slots[track.mappingSlot]?.label === track.name) return;
  const slotIndex = slots.findIndex(({ label }) => label === track.name);
  if (slotIndex !== -1) track.mappingSlot = slotIndex;
}

export function activateMapping(project: Project, preset: Mapping & { id: string }): void {
  project.activeMappingId = preset.id;
  project.activeMapping = { name: preset.name, slots: preset.slots };
  for (const track of listMappedTracks(project)) matchTrackToMapping(track, preset);
}
