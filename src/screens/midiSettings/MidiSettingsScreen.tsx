import { GlassButton } from '@/src/components/GlassButton';
import { SwitchRow } from '@/src/components/list/controlRows';
import { Section } from '@/src/components/list/Section';
import { ScreenScrollView } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useIsStandalone, useServices } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

import { ClockSection } from './ClockSection';
import { HostSection } from './HostSection';
import { NetworkAccessBanner } from './NetworkAccessBanner';
import { OutputSection } from './OutputSection';
import { RemoteSection } from './RemoteSection';

function InstantSwitchSection() {
  const isInstant = useProjectStore((state) => state.project.instantSwitch);
  const editProject = useProjectStore((state) => state.editProject);
  return (
    <Section
      footer={
        isInstant ? 'Patterns switch at the next step.' : 'Patterns switch when the bar ends.'
      }
    >
      <SwitchRow
        label="Instant pattern switch"
        value={isInstant}
        onChange={(value) => editProject((draft) => (draft.instantSwitch = value))}
      />
    </Section>
  );
}

export function MidiSettingsScreen() {
  const { openScreen } = useProjectNavigation();
  const { appVersion } = useServices();
  const isStandalone = useIsStandalone();
  const monitorButton = (
    <GlassButton
      label="MIDI monitor"
      icon="monitor"
      onPress={() => openScreen({ screen: 'monitor' })}
    />
  );

  return (
    <ProjectScreen title="MIDI & clock" actions={monitorButton}>
      <ScreenScrollView>
        {isStandalone ? (
          <>
            <NetworkAccessBanner />
            <OutputSection />
            <ClockSection />
          </>
        ) : (
          <HostSection />
        )}
        <RemoteSection />
        <InstantSwitchSection />
        <Text variant="footnote" textAlign="center">
          Version {appVersion}
        </Text>
      </ScreenScrollView>
    </ProjectScreen>
  );
}
