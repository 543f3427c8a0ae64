import type { IconName } from '@/src/components/iconTable';
import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { NETWORK_DENIED_REASON } from '@/src/screens/shared/midiLabels';
import { formatCount } from '@/src/screens/shared/textFormat';
import type { MidiEndpoint } from '@/src/services/midi';
import { useMidiStore } from '@/src/stores/appHooks';
import { listActiveOutputs, type MidiState } from '@/src/stores/midiStore';

const KIND_ICONS: Record<MidiEndpoint['kind'], IconName> = {
  hardware: 'hardware',
  app: 'app',
  virtual: 'virtualPort',
  network: 'network',
};

const KIND_DESCRIPTIONS = {
  hardware: 'Hardware',
  app: 'App',
  virtual: 'Other apps on this device',
};

function describeNetworkSession({ networkAccess, networkConnectionCount }: MidiState): string {
  if (networkAccess === 'denied') return 'No network access';
  if (networkConnectionCount === 0) return 'Not connected';
  return `${formatCount(networkConnectionCount, 'device')} connected`;
}

function OutputRow({ output: { id, name, kind } }: { output: MidiEndpoint }) {
  const { haptics } = useControlEnvironment();
  const isActive = useMidiStore((state) =>
    listActiveOutputs(state).some((output) => output.id === id),
  );
  const isDenied = useMidiStore((state) => kind === 'network' && state.networkAccess === 'denied');
  const description = useMidiStore((state) =>
    kind === 'network' ? describeNetworkSession(state) : KIND_DESCRIPTIONS[kind],
  );
  const toggleOutput = useMidiStore((state) => state.toggleOutput);

  function handlePress() {
    haptics.playSelection();
    void toggleOutput(id);
  }

  return (
    <Row
      role="checkbox"
      aria-checked={isActive}
      icon={KIND_ICONS[kind]}
      title={name}
      subtitle={description}
      indicator={isActive ? 'check' : undefined}
      disabledReason={isDenied ? NETWORK_DENIED_REASON : undefined}
      onPress={handlePress}
    />
  );
}

export function OutputSection() {
  const outputs = useMidiStore((state) => state.outputs);
  const hasActiveOutput = useMidiStore((state) => listActiveOutputs(state).length > 0);
  const hasHardware = outputs.some(({ kind }) => kind === 'hardware');
  return (
    <Section
      title="Outputs"
      footer={
        hasActiveOutput
          ? undefined
          : 'Mutabeat makes no sound of its own. Select one or more outputs to play your instruments.'
      }
    >
      {!hasHardware && (
        <Row
          icon="hardware"
          title="No hardware connected"
          titleColor="secondaryText"
          subtitle="Plug in a MIDI device and it appears here. One you selected before is picked again."
        />
      )}
      {outputs.map((output) => (
        <OutputRow key={output.id} output={output} />
      ))}
    </Section>
  );
}
