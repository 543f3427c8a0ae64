import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { isBundledMapping } from '@/src/mapping/bundledMappings';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { formatCount } from '@/src/screens/shared/textFormat';

interface MappingSummaryProps {
  preset: MappingPreset;
  isActive: boolean;
  onActivate: () => void;
}

/** Has the height of the button that it replaces, so that the card keeps its size. */
function ActiveBadge() {
  return (
    <Box
      minHeight={46}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="xs"
      borderRadius="round"
      backgroundColor="control"
    >
      <Icon name="check" size={20} color="accent" />
      <Text variant="subheadStrong">Active in this project</Text>
    </Box>
  );
}

export function MappingSummary({ preset, isActive, onActivate }: MappingSummaryProps) {
  const origin = isBundledMapping(preset.id) ? 'Bundled, read-only' : 'My preset';
  return (
    <Box gap="l" padding="l">
      <Box flexDirection="row" alignItems="center" gap="m">
        <Box padding="m" borderRadius="card" backgroundColor="accentTint">
          <Icon name="mapping" size={26} color="accent" />
        </Box>
        <Box flex={1} gap="xxs">
          <Text variant="title" role="heading">
            {preset.name}
          </Text>
          <Text variant="footnote">{`${origin} · ${formatCount(preset.slots.length, 'slot')}`}</Text>
        </Box>
      </Box>
      {isActive ? <ActiveBadge /> : <Button label="Set active" onPress={onActivate} />}
    </Box>
  );
}
