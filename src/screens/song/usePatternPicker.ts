import { useSlotDialog } from '@/src/screens/shared/useSlotDialog';

/** Returns a function that asks which slot an entry plays. It resolves with `null` on Cancel. */
export function usePatternPicker() {
  const showSlotDialog = useSlotDialog();
  return (options: { title: string; selectedSlot: number | null }) =>
    showSlotDialog({
      ...options,
      describeSlot: (slot, pattern) => ({
        label: pattern ? `Pattern ${slot}` : `New pattern ${slot}`,
      }),
    });
}
