import type { Option } from '@/src/components/option';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { listRangeValues, RANGES } from '@/src/project/limits';
import { findPattern } from '@/src/project/lookup';
import type { Pattern, Project } from '@/src/project/projectSchema';
import { useProjectStores } from '@/src/stores/projectHooks';

import { formatCount } from './textFormat';

interface SlotPickerOptions {
  title: string;
  /** The slot of the pattern that is being copied, which is shown but cannot be chosen. */
  excludedSlot?: number;
}

/** Counts hidden steps too, because an overwrite loses them as well. */
function countHits({ tracks }: Pattern): number {
  return tracks.flatMap(({ steps }) => steps).filter((step) => step.on).length;
}

function listContents(pattern: Pattern): string[] {
  return [formatCount(pattern.tracks.length, 'track'), formatCount(countHits(pattern), 'hit')];
}

function createSlotOptions(project: Project, excludedSlot?: number): Option<number>[] {
  return listRangeValues(RANGES.slot).map((slot) => {
    const pattern = findPattern(project, slot);
    return {
      value: slot,
      label: `Slot ${slot}`,
      detail: pattern ? listContents(pattern).join(', ') : 'Empty',
      disabledReason: slot === excludedSlot ? `The pattern is already in slot ${slot}.` : undefined,
    };
  });
}

/**
 * Returns a function that asks for a pattern slot to write to, and confirms an overwrite. It
 * resolves with `null` when the user cancels either question.
 */
export function useSlotPicker(): (options: SlotPickerOptions) => Promise<number | null> {
  const dialogs = useDialogs();
  const { projectStore } = useProjectStores();

  return async ({ title, excludedSlot }) => {
    const options = createSlotOptions(projectStore.getState().project, excludedSlot);
    const slot = await dialogs.pickOption({ title, options, value: null });
    if (slot === null) return null;

    // Remote control can fill a slot while the picker is open, so the project is read again.
    const pattern = findPattern(projectStore.getState().project, slot);
    if (pattern === undefined) return slot;
    const isConfirmed = await dialogs.confirmAction({
      title: `Replace pattern ${slot}?`,
      message: `Its ${listContents(pattern).join(' and ')} will be lost.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    return isConfirmed ? slot : null;
  };
}
