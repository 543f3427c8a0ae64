import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import type { MenuItem } from '@/src/components/overlays/Menu';
import { MenuButton } from '@/src/components/overlays/MenuButton';
import { PatternThumbnail } from '@/src/components/steps/PatternThumbnail';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { PatternPreset } from '@/src/project/patternPreset';
import {
  createPatternPreview,
  PREVIEW_COLUMN_COUNT,
  PREVIEW_ROW_COUNT,
} from '@/src/project/patternPreview';
import { formatCount } from '@/src/screens/shared/textFormat';

import { usePatternPresetActions } from './usePatternPresetActions';

const CARD_PADDING = 12;

export function PresetCard({ preset, width }: { preset: PatternPreset; width: number }) {
  const { name, data: pattern } = preset;
  const { loadPreset, renamePreset, confirmDeletion } = usePatternPresetActions(preset);
  const description = `${formatCount(pattern.tracks.length, 'track')} · ${formatCount(pattern.stepCount, 'step')}`;
  const thumbnailWidth = width - 2 * CARD_PADDING;
  const menuItems: MenuItem[] = [
    { label: 'Load into slot', icon: 'import', onSelect: () => void loadPreset() },
    { label: 'Rename', icon: 'rename', onSelect: () => void renamePreset() },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => void confirmDeletion(),
    },
  ];

  return (
    <Box width={width} borderRadius="card" backgroundColor="card">
      <Touchable
        aria-label={`${name}, ${description}`}
        accessibilityHint="Loads the preset into a slot"
        onPress={() => void loadPreset()}
        style={styles.content}
      >
        <PatternThumbnail
          rows={createPatternPreview(pattern)}
          width={thumbnailWidth}
          height={(thumbnailWidth * PREVIEW_ROW_COUNT) / PREVIEW_COLUMN_COUNT}
        />
        <Box flexGrow={1} justifyContent="space-between" gap="xxs">
          <Text variant="subheadStrong">{name}</Text>
          <Text variant="footnote" style={styles.description}>
            {description}
          </Text>
        </Box>
      </Touchable>
      <Box style={styles.menu}>
        <MenuButton label={`Actions for ${name}`} appearance="plain" items={menuItems} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, padding: CARD_PADDING },
  description: { paddingRight: 18 },
  menu: { position: 'absolute', right: -2, bottom: -2 },
});
