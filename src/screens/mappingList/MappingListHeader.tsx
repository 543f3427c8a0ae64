import { Box } from '@/src/components/Box';
import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { DamagedPresetsBanner } from '@/src/screens/shared/DamagedPresetsBanner';
import { useMappingStore } from '@/src/stores/appHooks';

import { ActiveMappingSection } from './ActiveMappingSection';

/** The active mapping, the notice of damaged presets, and the empty state of "My presets". */
export function MappingListHeader({ onCreate }: { onCreate: () => void }) {
  const hasUserPresets = useMappingStore((state) => state.presets.length > 0);
  const damagedCount = useMappingStore((state) => state.damagedIds.length);
  const deleteDamagedPresets = useMappingStore((state) => state.deleteDamagedPresets);
  return (
    <Box gap="l" paddingBottom="l">
      {damagedCount > 0 && (
        <DamagedPresetsBanner damagedCount={damagedCount} onDelete={deleteDamagedPresets} />
      )}
      <ActiveMappingSection />
      {!hasUserPresets && (
        <Section
          title="My presets"
          footer="None yet. If your instrument isn’t listed below, create a preset for it or import one."
        >
          <Row title="Create a preset" icon="add" titleColor="accent" onPress={onCreate} />
        </Section>
      )}
    </Box>
  );
}
