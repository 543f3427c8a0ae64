import { CONTROL_CHANGE, NOTE_OFF, NOTE_ON } from '@/src/project/midiStatus';
import { formatNote } from '@/src/project/noteNames';
import type { MidiMessage } from '@/src/services/midi';

import { PanelButtonRow, PanelSection } from './SidePanel';

const PAD_NOTES = [36, 38, 40, 41];
const BUTTON_CC_NUMBERS = [18, 19, 20, 21];

interface ControllerSectionProps {
  disabledReason?: string;
  onMessage: (message: MidiMessage) => void;
}

/** Pads and momentary buttons on channel 1. A click sends the press and then the release. */
export function ControllerSection({ disabledReason, onMessage }: ControllerSectionProps) {
  const isDisabled = disabledReason !== undefined;
  const pads = PAD_NOTES.map((note) => ({
    label: formatNote(note),
    onPress() {
      onMessage({ status: NOTE_ON, data1: note, data2: 100 });
      onMessage({ status: NOTE_OFF, data1: note, data2: 0 });
    },
  }));
  const buttons = BUTTON_CC_NUMBERS.map((ccNumber) => ({
    label: `CC ${ccNumber}`,
    onPress() {
      onMessage({ status: CONTROL_CHANGE, data1: ccNumber, data2: 127 });
      onMessage({ status: CONTROL_CHANGE, data1: ccNumber, data2: 0 });
    },
  }));

  return (
    <PanelSection title="Controller" hint={disabledReason ?? 'Sends on channel 1.'}>
      <PanelButtonRow buttons={pads} isDisabled={isDisabled} />
      <PanelButtonRow buttons={buttons} isDisabled={isDisabled} />
    </PanelSection>
  );
}
