import { Banner } from '@/src/components/Banner';
import { ScreenScrollView } from '@/src/components/Screen';
import type { RemoteAction } from '@/src/project/options';
import { REMOTE_ACTION_LABELS } from '@/src/screens/shared/midiLabels';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useInputSelection } from '@/src/screens/shared/useInputSelection';
import { useIsStandalone } from '@/src/stores/appHooks';

import { TargetList } from './TargetList';

const INACTIVE_INPUT_MESSAGES = {
  unselected: 'No MIDI input selected',
  disconnected: 'Your MIDI input is disconnected',
  denied: 'Your MIDI input needs Local Network access',
};

interface RemoteControlScreenProps {
  action: RemoteAction;
}

function StandaloneRemoteControl({ action }: RemoteControlScreenProps) {
  const { inputName, inputStatus, pickInput } = useInputSelection();
  return (
    <ProjectScreen title={REMOTE_ACTION_LABELS[action]} subtitle={inputName ?? 'No input'}>
      <ScreenScrollView>
        {inputStatus !== 'active' && (
          <Banner
            tone="warning"
            message={INACTIVE_INPUT_MESSAGES[inputStatus]}
            action={{ label: 'Choose', onPress: () => void pickInput() }}
          />
        )}
        <TargetList action={action} hasInput={inputStatus === 'active'} />
      </ScreenScrollView>
    </ProjectScreen>
  );
}

function PluginRemoteControl({ action }: RemoteControlScreenProps) {
  return (
    <ProjectScreen title={REMOTE_ACTION_LABELS[action]} subtitle="MIDI from the host">
      <ScreenScrollView>
        <TargetList action={action} hasInput />
      </ScreenScrollView>
    </ProjectScreen>
  );
}

export function RemoteControlScreen({ action }: RemoteControlScreenProps) {
  return useIsStandalone() ? (
    <StandaloneRemoteControl action={action} />
  ) : (
    <PluginRemoteControl action={action} />
  );
}
