import { PickerRow } from '@/src/components/list/controlRows';
import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { createNumberOptions } from '@/src/components/option';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Stepper } from '@/src/components/Stepper';
import { listRangeValues, RANGES } from '@/src/project/limits';
import type { Track } from '@/src/project/trackSchema';
import { createChannelPicker } from '@/src/screens/shared/midiPickers';
import { formatCount } from '@/src/screens/shared/textFormat';
import { useProjectStore } from '@/src/stores/projectHooks';

interface GeneralSectionProps {
  track: Track;
  /** The pattern's step count, which limits the track's length. */
  stepCount: number;
}

/** The stepper changes the length by one, and a tap on the row picks any length. */
function LengthRow({ track, stepCount }: GeneralSectionProps) {
  const dialogs = useDialogs();
  const editTrack = useProjectStore((state) => state.editTrack);
  const range = { ...RANGES.stepCount, max: stepCount };

  function setLength(length: number) {
    editTrack(track.id, (draft) => (draft.length = length));
  }

  async function pickLength() {
    const length = await dialogs.pickOption({
      title: 'Length',
      options: createNumberOptions(listRangeValues(range)),
      value: track.length,
      columnCount: 4,
    });
    if (length !== null) setLength(length);
  }

  return (
    <Row
      title="Length"
      value={String(track.length)}
      onPress={() => void pickLength()}
      accessory={
        <Stepper
          label="length"
          range={range}
          value={track.length}
          maximumReason={`The pattern has ${formatCount(stepCount, 'step')}. Add more in Pattern settings.`}
          onChange={setLength}
        />
      }
    />
  );
}

export function GeneralSection({ track, stepCount }: GeneralSectionProps) {
  const dialogs = useDialogs();
  const editTrack = useProjectStore((state) => state.editTrack);

  async function renameTrack() {
    const name = await dialogs.promptRename('track', track.name);
    if (name !== null) editTrack(track.id, (draft) => (draft.name = name));
  }

  return (
    <Section>
      <Row title="Name" value={track.name} indicator="chevron" onPress={() => void renameTrack()} />
      <PickerRow
        {...createChannelPicker(track.channel)}
        onChange={(channel) => editTrack(track.id, (draft) => (draft.channel = channel))}
      />
      <LengthRow track={track} stepCount={stepCount} />
    </Section>
  );
}
