import type { Option } from '@/src/components/option';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import type { MidiEndpoint } from '@/src/services/midi';
import { useMidiStore } from '@/src/stores/appHooks';
import { findActiveInput, getInputStatus } from '@/src/stores/midiStore';

import { NETWORK_DENIED_REASON } from './midiLabels';

/** The value of the "None" option, since the picker reserves `null` for Cancel. */
const NO_INPUT = '';

const KIND_LABELS: Record<MidiEndpoint['kind'], string> = {
  hardware: 'Hardware',
  app: 'App',
  virtual: 'Other apps',
  network: 'Wi-Fi',
};

/** Returns the state of the remote-control input and opens its picker. It throws in the plugin. */
export function useInputSelection() {
  const dialogs = useDialogs();
  const midiState = useMidiStore((state) => state);
  const { inputs, selectedInputId, networkAccess, selectInput } = midiState;

  function createOption({ id, name, kind }: MidiEndpoint): Option<string> {
    const isDenied = kind === 'network' && networkAccess === 'denied';
    return {
      value: id,
      label: name,
      detail: KIND_LABELS[kind],
      disabledReason: isDenied ? NETWORK_DENIED_REASON : undefined,
    };
  }

  async function pickInput() {
    const inputId = await dialogs.pickOption({
      title: 'Input',
      options: [{ value: NO_INPUT, label: 'None' }, ...inputs.map(createOption)],
      value: selectedInputId ?? NO_INPUT,
    });
    if (inputId !== null) await selectInput(inputId === NO_INPUT ? null : inputId);
  }

  return {
    inputName: findActiveInput(midiState)?.name,
    inputStatus: getInputStatus(midiState),
    pickInput,
  };
}
