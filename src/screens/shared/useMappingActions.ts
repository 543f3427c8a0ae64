import type { MenuItem } from '@/src/components/overlays/Menu';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { isBundledMapping } from '@/src/mapping/bundledMappings';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { copyPresetFields } from '@/src/mapping/presetEdits';
import { getMappingFileName, serializeMappingFile } from '@/src/mapping/serializeMappingFile';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { activateMapping } from '@/src/project/mappingEdits';
import { useMappingStore, useServices, useToastStore } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

import { formatCount } from './textFormat';

interface MappingActions {
  activatePreset: () => void;
  /** Stores an editable copy and opens it. */
  duplicatePreset: () => void;
  /** Duplicate and Export, and for a user preset also Rename and Delete. */
  menuItems: MenuItem[];
}

/** The actions on one mapping preset that its list row and its detail screen have in common. */
export function useMappingActions(preset: MappingPreset, onDelete?: () => void): MappingActions {
  const dialogs = useDialogs();
  const { files } = useServices();
  const { openScreen } = useProjectNavigation();
  const showToast = useToastStore((state) => state.showToast);
  const editProject = useProjectStore((state) => state.editProject);
  const addPreset = useMappingStore((state) => state.addPreset);
  const updatePreset = useMappingStore((state) => state.updatePreset);
  const deletePreset = useMappingStore((state) => state.deletePreset);

  function activatePreset() {
    editProject((draft) => activateMapping(draft, preset));
  }

  function duplicatePreset() {
    const copy = addPreset(copyPresetFields(preset));
    openScreen({ screen: 'mapping', presetId: copy.id });
    showToast({ tone: 'success', message: 'Copied to My presets' });
  }

  async function exportPreset() {
    try {
      await files.shareJsonFile(getMappingFileName(preset.name), serializeMappingFile(preset));
    } catch {
      showToast({
        tone: 'warning',
        message: 'Couldn’t export the preset',
        detail: 'Check your free storage and try again.',
      });
    }
  }

  async function renamePreset() {
    const name = await dialogs.promptRename('preset', preset.name);
    if (name !== null) updatePreset({ ...preset, name });
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${preset.name}”?`,
      message: `The preset and its ${formatCount(preset.slots.length, 'slot')} will be deleted for good. Projects that use it keep playing their own copy.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePreset(preset.id);
    onDelete?.();
  }

  const copyItems: MenuItem[] = [
    { label: 'Duplicate', icon: 'duplicate', onSelect: duplicatePreset },
    { label: 'Export', icon: 'export', onSelect: () => void exportPreset() },
  ];
  const userItems: MenuItem[] = [
    { label: 'Rename', icon: 'rename', onSelect: () => void renamePreset() },
    ...copyItems,
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => void confirmDeletion(),
    },
  ];
  return {
    activatePreset,
    duplicatePreset,
    menuItems: isBundledMapping(preset.id) ? copyItems : userItems,
  };
}
