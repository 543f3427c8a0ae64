import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { findTargetBinding, listTargets } from '@/src/midi/remoteControl';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { REMOTE_ACTIONS, type RemoteAction } from '@/src/project/options';
import { REMOTE_ACTION_LABELS } from '@/src/screens/shared/midiLabels';
import { useInputSelection } from '@/src/screens/shared/useInputSelection';
import { useIsStandalone } from '@/src/stores/appHooks';
import { useProjectStore } from '@/src/stores/projectHooks';

const INACTIVE_INPUT_LABELS = {
  unselected: 'None',
  disconnected: 'Disconnected',
  denied: 'No network access',
};

function InputRow() {
  const { inputName, inputStatus, pickInput } = useInputSelection();
  return (
    <Row
      title="Input"
      value={inputStatus === 'active' ? inputName : INACTIVE_INPUT_LABELS[inputStatus]}
      indicator="chevron"
      onPress={() => void pickInput()}
    />
  );
}

function ActionRow({ action }: { action: RemoteAction }) {
  const { openScreen } = useProjectNavigation();
  const bindings = useProjectStore((state) => state.project.remoteBindings);
  const targets = listTargets(action);
  const boundTargets = targets.filter((target) => findTargetBinding(bindings, target));
  return (
    <Row
      title={REMOTE_ACTION_LABELS[action]}
      value={`${boundTargets.length} of ${targets.length}`}
      indicator="chevron"
      onPress={() => openScreen({ screen: 'remote', action })}
    />
  );
}

export function RemoteSection() {
  const isStandalone = useIsStandalone();
  return (
    <Section title="Remote control">
      {isStandalone && <InputRow />}
      {REMOTE_ACTIONS.map((action) => (
        <ActionRow key={action} action={action} />
      ))}
    </Section>
  );
}
