import { useDialogs } from '@/src/components/overlays/useDialogs';
import { loadPatternPreset } from '@/src/project/loadPatternPreset';
import type { PatternPreset } from '@/src/project/patternPreset';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useSlotPicker } from '@/src/screens/shared/useSlotPicker';
import { usePatternPresetStore, useToastStore } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

/** Each action asks the user first, and does nothing on Cancel. */
export function usePatternPresetActions(preset: PatternPreset) {
  const dialogs = useDialogs();
  const pickSlot = useSlotPicker();
  const showToast = useToastStore((state) => state.showToast);
  const editProject = useProjectStore((state) => state.editProject);
  const updatePreset = usePatternPresetStore((state) => state.updatePreset);
  const deletePreset = usePatternPresetStore((state) => state.deletePreset);

  async function loadPreset() {
    const slot = await pickSlot({ title: `Load “${preset.name}” into` });
    if (slot === null) return;
    editProject((draft, createId) => loadPatternPreset(draft, preset, slot, createId));
    showToast({ tone: 'success', message: `Loaded into slot ${slot}` });
  }

  async function renamePreset() {
    const name = await dialogs.promptRename('preset', preset.name);
    if (name !== null) updatePreset({ ...preset, name });
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${preset.name}”?`,
      message: `The preset and its ${formatCount(preset.data.tracks.length, 'track')} will be deleted for good. Patterns loaded from it stay in their projects.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletePreset(preset.id);
  }

  return { loadPreset, renamePreset, confirmDeletion };
}
