import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import type { MenuItem } from '@/src/components/overlays/Menu';
import { MenuButton } from '@/src/components/overlays/MenuButton';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { PatternThumbnail } from '@/src/components/steps/PatternThumbnail';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { formatTempo } from '@/src/screens/shared/textFormat';
import { useRenameProject } from '@/src/screens/shared/useRenameProject';
import type { ProjectSummary } from '@/src/storage/projectSummary';
import { useLibraryStore } from '@/src/stores/appHooks';

import { formatEditTime } from './formatEditTime';

const THUMBNAIL_SIZE = { width: 104, height: 42 };

function describeProject(summary: ProjectSummary): string {
  if (summary.fault === null) {
    const editTime = formatEditTime(new Date(summary.updatedAt), new Date());
    return `${editTime} · ${formatTempo(summary.tempo)} BPM`;
  }
  return summary.fault === 'damaged'
    ? 'This project can’t be opened'
    : 'Update Mutabeat to open this';
}

export function ProjectRow({ summary, onOpen }: { summary: ProjectSummary; onOpen: () => void }) {
  const { id, name } = summary;
  const dialogs = useDialogs();
  const renameProject = useRenameProject();
  const duplicateProject = useLibraryStore((state) => state.duplicateProject);
  const deleteProject = useLibraryStore((state) => state.deleteProject);
  const description = describeProject(summary);

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${name}”?`,
      message: 'Its patterns, song and remote control assignments will be deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteProject(id);
  }

  const editItems: MenuItem[] = [
    { label: 'Rename', icon: 'rename', onSelect: () => void renameProject(id, name) },
    { label: 'Duplicate', icon: 'duplicate', onSelect: () => void duplicateProject(id) },
  ];
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: 'delete',
    isDestructive: true,
    onSelect: () => void confirmDeletion(),
  };

  return (
    <Box flexDirection="row" alignItems="center">
      <Touchable aria-label={`${name}, ${description}`} onPress={onOpen} style={styles.content}>
        {summary.fault === null ? (
          <PatternThumbnail rows={summary.preview} {...THUMBNAIL_SIZE} />
        ) : (
          <Box
            {...THUMBNAIL_SIZE}
            alignItems="center"
            justifyContent="center"
            borderRadius="pill"
            backgroundColor="control"
          >
            <Icon name="warning" size={20} color="warning" />
          </Box>
        )}
        <Box flex={1} gap="xxs">
          <Text
            variant="headline"
            color={summary.fault ? 'secondaryText' : 'text'}
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text variant="footnote">{description}</Text>
        </Box>
      </Touchable>
      <Box style={styles.menu}>
        <MenuButton
          label={`Actions for ${name}`}
          appearance="plain"
          items={summary.fault ? [deleteItem] : [...editItems, deleteItem]}
        />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 17 },
  menu: { marginRight: -8 },
});
