import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { useInputSelection } from '@/src/screens/shared/useInputSelection';
import type { MessageDirection } from '@/src/services/midi';
import { useIsStandalone } from '@/src/stores/appHooks';

const TITLES: Record<MessageDirection, string> = {
  sent: 'Nothing sent yet',
  received: 'Nothing received yet',
};

const PLUGIN_MESSAGES: Record<MessageDirection, string> = {
  sent: 'Start playback in your host to see each note and CC as it goes out.',
  received: 'Route a controller to Mutabeat in your host, then press a pad or turn a knob.',
};

function EmptyInputLog() {
  const { inputName, pickInput } = useInputSelection();
  if (inputName === undefined) {
    return (
      <EmptyState
        icon="midi"
        title="No MIDI input"
        message="Connect a controller and choose it as the input to see what it sends."
        action={<Button label="Choose input" onPress={() => void pickInput()} />}
      />
    );
  }
  return (
    <EmptyState
      icon="monitor"
      title={TITLES.received}
      message={`Listening to ${inputName}. Press a pad or turn a knob to see what it sends.`}
    />
  );
}

interface EmptyMonitorProps {
  direction: MessageDirection;
  isPaused: boolean;
  onResume: () => void;
}

export function EmptyMonitor({ direction, isPaused, onResume }: EmptyMonitorProps) {
  const isStandalone = useIsStandalone();
  if (isPaused) {
    return (
      <EmptyState
        icon="pause"
        title="Monitor paused"
        message="MIDI keeps flowing. Resume to see the latest messages."
        action={<Button label="Resume" onPress={onResume} />}
      />
    );
  }
  if (!isStandalone) {
    return (
      <EmptyState icon="monitor" title={TITLES[direction]} message={PLUGIN_MESSAGES[direction]} />
    );
  }
  if (direction === 'received') return <EmptyInputLog />;
  return (
    <EmptyState
      icon="monitor"
      title={TITLES.sent}
      message="Press Play, and every note and CC appears here as it goes out."
    />
  );
}
