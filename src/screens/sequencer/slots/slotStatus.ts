import { listRangeValues, RANGES } from '@/src/project/limits';
import { findPattern, isSongActive } from '@/src/project/lookup';
import type { Project } from '@/src/project/projectSchema';

/** `selected` is the slot that the grid shows while nothing plays. */
export type SlotStatus = 'playing' | 'selected' | 'queued' | 'filled' | 'empty';

export const SLOTS: readonly number[] = listRangeValues(RANGES.slot);

export function findQueuedSlot(project: Project, playingSlot: number | null): number | null {
  const isSwitchPending = playingSlot !== null && playingSlot !== project.activeSlot;
  return isSwitchPending && !isSongActive(project.song) ? project.activeSlot : null;
}

export function getSlotStatus(
  project: Project,
  playingSlot: number | null,
  slot: number,
): SlotStatus {
  if (slot === playingSlot) return 'playing';
  if (playingSlot === null && slot === project.activeSlot) return 'selected';
  if (slot === findQueuedSlot(project, playingSlot)) return 'queued';
  return findPattern(project, slot) === undefined ? 'empty' : 'filled';
}
