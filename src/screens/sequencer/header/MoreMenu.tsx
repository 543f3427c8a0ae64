import type { MenuItem } from '@/src/components/overlays/Menu';
import { MenuButton } from '@/src/components/overlays/MenuButton';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { usePatternCopy } from '@/src/screens/shared/usePatternCopy';
import { useRenameProject } from '@/src/screens/shared/useRenameProject';
import { useIsStandalone } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

interface MoreMenuProps {
  slot: number;
  /** The actions whose buttons a short window has no room for. They are listed first. */
  leadingItems?: MenuItem[];
}

function CommonMenu({ slot, leadingItems = [] }: MoreMenuProps) {
  const { openScreen } = useProjectNavigation();
  const { duplicatePattern, duplicateDisabledReason } = usePatternCopy(slot);
  const items: MenuItem[] = [
    ...leadingItems,
    {
      label: 'Duplicate pattern',
      icon: 'duplicate',
      disabledReason: duplicateDisabledReason,
      onSelect: duplicatePattern,
    },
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
