import type { MenuItem } from '@/src/components/overlays/Menu';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { useProjectStore } from '@/src/stores/projectHooks';

import type { PanelState } from './usePanelState';

// Each action is a button of the bottom bar or, in a short window, an item of the menu.

export function useToolbarActions(slot: number, panel: PanelState): MenuItem[] {
  const { openScreen } = useProjectNavigation();
  const trackId = panel.selectedTrackId;
  return [
    { label: 'Mutate', icon: 'mutate', isChecked: panel.isOpen, onSelect: panel.togglePanel },
    {
      label: 'Random',
      icon: 'random',
      onSelect: () => openScreen({ screen: 'randomizer', trackId }),
    },
    { label: 'Pattern', icon: 'options', onSelect: () => openScreen({ screen: 'pattern', slot }) },
    { label: 'Song', icon: 'song', onSelect: () => openScreen({ screen: 'song' }) },
    { label: 'Mapping', icon: 'mapping', onSelect: () => openScreen({ screen: 'mappings' }) },
    { label: 'MIDI', icon: 'midi', onSelect: () => openScreen({ screen: 'midi' }) },
  ];
}

/** The label and the icon name the layout that the action switches to. */
export function useLayoutAction(): MenuItem {
  const isCompact = useProjectStore((state) => state.project.layout === 'compact');
  const editProject = useProjectStore((state) => state.editProject);
  return {
    label: isCompact ? 'Comfort layout' : 'Compact layout',
    icon: isCompact ? 'comfortLayout' : 'compactLayout',
    onSelect: () => editProject((draft) => (draft.layout = isCompact ? 'comfort' : 'compact')),
  };
}

export function useInstantSwitchAction(): MenuItem {
  const { showToast } = useControlEnvironment();
  const isInstant = useProjectStore((state) => state.project.instantSwitch);
  const editProject = useProjectStore((state) => state.editProject);
  return {
    label: 'Instant switch',
    icon: 'instantSwitch',
    isChecked: isInstant,
    onSelect() {
      editProject((draft) => (draft.instantSwitch = !isInstant));
      showToast({
        tone: 'success',
        message: `Instant switch is ${isInstant ? 'off' : 'on'}`,
        detail: `Patterns change at ${isInstant ? 'the end of the bar' : 'the next step'}.`,
      });
    },
  };
}
