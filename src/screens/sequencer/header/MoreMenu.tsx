import type { MenuItem } from '@/src/components/overlays/Menu';
import { MenuButton } from '@/src/components/overlays/MenuButton';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { getPattern } from '@/src/project/lookup';
import { copyPatternToSlot, findEmptySlot } from '@/src/project/patternEdits';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { useRenameProject } from '@/src/screens/shared/useRenameProject';
import { useIsStandalone } from '@/src/stores/appHooks';
import { useProjectStore, useProjectStores } from '@/src/stores/projectHooks';

interface MoreMenuProps {
  slot: number;
  /** The actions whose buttons a short window has no room for. They are listed first. */
  leadingItems?: MenuItem[];
}

function useDuplicateItem(slot: number): MenuItem {
  const { showToast } = useControlEnvironment();
  const { projectStore } = useProjectStores();
  const emptySlot = useProjectStore(({ project }) => findEmptySlot(project));
  return {
    label: 'Duplicate pattern',
    icon: 'duplicate',
    disabledReason: emptySlot === undefined ? LIMIT_MESSAGES.patterns : undefined,
    onSelect() {
      const { project, editProject } = projectStore.getState();
      const targetSlot = findEmptySlot(project);
      if (targetSlot === undefined) return;
      const source = getPattern(project, slot);
      editProject((draft, createId) => copyPatternToSlot(draft, source, targetSlot, createId));
      showToast({ tone: 'success', message: `Copied to slot ${targetSlot}` });
    },
  };
}

function CommonMenu({ slot, leadingItems = [] }: MoreMenuProps) {
  const { openScreen } = useProjectNavigation();
  const items: MenuItem[] = [
    ...leadingItems,
    useDuplicateItem(slot),
    {
      label: 'Preset library',
      icon: 'preset',
      onSelect: () => openScreen({ screen: 'presets', slot }),
    },
    { label: 'MIDI monitor', icon: 'monitor', onSelect: () => openScreen({ screen: 'monitor' }) },
  ];
  return <MenuButton label="More" appearance="glass" items={items} />;
}

function StandaloneMenu({ slot, leadingItems = [] }: MoreMenuProps) {
  const renameProject = useRenameProject();
  const projectId = useProjectStore((state) => state.project.id);
  const name = useProjectStore((state) => state.project.name);
  const renameItem: MenuItem = {
    label: 'Rename',
    icon: 'rename',
    onSelect: () => void renameProject(projectId, name),
  };
  return <CommonMenu slot={slot} leadingItems={[...leadingItems, renameItem]} />;
}

export function MoreMenu(props: MoreMenuProps) {
  return useIsStandalone() ? <StandaloneMenu {...props} /> : <CommonMenu {...props} />;
}
