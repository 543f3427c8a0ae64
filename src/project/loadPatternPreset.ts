import type { IdFactory } from './defaults';
import { getPattern } from './lookup';
import { matchTrackToMapping } from './mappingEdits';
import { copyPatternToSlot } from './patternEdits';
import type { PatternPreset } from './patternPreset';
import type { Project } from './projectSchema';

/** Replaces the pattern in `slot` with a copy of `preset` that follows the active mapping. */
export function loadPatternPreset(
  project: Project,
  preset: PatternPreset,
  slot: number,
  createId: IdFactory,
): void {
  copyPatternToSlot(project, preset.data, slot, createId);
  if (project.activeMapping === null) return;
  for (const track of getPattern(project, slot).tracks) {
    if (track.noteMode === 'mapping') matchTrackToMapping(track, project.activeMapping);
  }
}
