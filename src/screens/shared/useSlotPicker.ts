import { useDialogs } from '@/src/components/overlays/useDialogs';
import { findPattern } from '@/src/project/lookup';
import type { Pattern } from '@/src/project/projectSchema';
import { useProjectStores } from '@/src/stores/projectHooks';

import { formatCount } from './textFormat';
import { useSlotDialog } from './useSlotDialog';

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

/**
 * Returns a function that asks for a pattern slot to write to, and confirms an overwrite. It
 * resolves with `null` when the user cancels either question.
 */
export function useSlotPicker(): (options: SlotPickerOptions) => Promise<number | null> {
  const dialogs = useDialogs();
  const showSlotDialog = useSlotDialog();
  const { projectStore } = useProjectStores();

  return async ({ title, excludedSlot }) => {
    const slot = await showSlotDialog({
      title,
      selectedSlot: null,
      describeSlot: (value, pattern) => ({
        label: `Slot ${value}`,
        detail: pattern ? listContents(pattern).join(', ') : 'Empty',
        disabledReason:
          value === excludedSlot ? `The pattern is already in slot ${value}.` : undefined,
      }),
    });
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
