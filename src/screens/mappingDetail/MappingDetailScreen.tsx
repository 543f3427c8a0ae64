import { Banner } from '@/src/components/Banner';
import { EmptyState } from '@/src/components/EmptyState';
import { Section } from '@/src/components/list/Section';
import { MenuButton } from '@/src/components/overlays/MenuButton';
import { ScreenScrollView } from '@/src/components/Screen';
import { findMappingPreset, isBundledMapping } from '@/src/mapping/bundledMappings';
import { getTestChannel } from '@/src/mapping/mappedChannels';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { OutputBanner } from '@/src/screens/shared/OutputBanner';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useMappingActions } from '@/src/screens/shared/useMappingActions';
import { useIsStandalone, useMappingStore } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

import { BundledSlotSection } from './BundledSlotSection';
import { DefaultChannelRow } from './DefaultChannelRow';
import { EditableSlotSection } from './EditableSlotSection';
import { MappedTracksSection } from './MappedTracksSection';
import { MappingSummary } from './MappingSummary';

const TITLE = 'Mapping preset';

function MappingDetail({ preset }: { preset: MappingPreset }) {
  const { goBack } = useProjectNavigation();
  const isStandalone = useIsStandalone();
  const isActive = useProjectStore((state) => state.project.activeMappingId === preset.id);
  const testChannel = useProjectStore((state) => getTestChannel(state.project, preset));
  const { activatePreset, duplicatePreset, menuItems } = useMappingActions(preset, goBack);

  return (
    <ProjectScreen
      title={TITLE}
      actions={<MenuButton label="Preset actions" appearance="glass" items={menuItems} />}
    >
      <ScreenScrollView>
        <Section>
          <MappingSummary preset={preset} isActive={isActive} onActivate={activatePreset} />
          <DefaultChannelRow preset={preset} />
        </Section>
        {preset.setupHint !== null && <Banner tone="info" message={preset.setupHint} />}
        {isActive && <MappedTracksSection preset={preset} />}
        {isStandalone && <OutputBanner hasMargin={false} />}
        {isBundledMapping(preset.id) ? (
          <BundledSlotSection
            preset={preset}
            testChannel={testChannel}
            onDuplicate={duplicatePreset}
          />
        ) : (
          <EditableSlotSection preset={preset} testChannel={testChannel} />
        )}
      </ScreenScrollView>
    </ProjectScreen>
  );
}

export function MappingDetailScreen({ presetId }: { presetId: string }) {
  const preset = useMappingStore((state) => findMappingPreset(state.presets, presetId));
  // The key resets the scroll position when a duplicate takes the place of its original.
  if (preset !== undefined) return <MappingDetail key={preset.id} preset={preset} />;
  return (
    <ProjectScreen title={TITLE}>
      <ScreenScrollView>
        <EmptyState
          icon="mapping"
          title="Preset deleted"
          message="Go back to choose another mapping preset."
        />
      </ScreenScrollView>
    </ProjectScreen>
  );
}
