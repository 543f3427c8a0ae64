import { Box } from '@/src/components/Box';
import { Field } from '@/src/components/Field';
import { createNumberOptions } from '@/src/components/option';
import { PillGroup } from '@/src/components/PillGroup';
import { Slider } from '@/src/components/Slider';
import { Switch } from '@/src/components/Switch';
import { Text } from '@/src/components/Text';
import { listRangeValues, RANGES } from '@/src/project/limits';
import type { Track } from '@/src/project/trackSchema';
import { formatCount } from '@/src/screens/shared/textFormat';

import { GroupLabel } from './GroupLabel';
import { ScaleDegreeField } from './ScaleDegreeField';
import type { EditableStep } from './useEditableStep';

const RATCHET_OPTIONS = createNumberOptions(listRangeValues(RANGES.ratchet));

function StepSwitches({ step, editStep }: EditableStep) {
  return (
    <Field label="Trigger">
      <Box flexDirection="row" alignItems="center" gap="m">
        <Switch
          label="Trigger"
          value={step.on}
          onChange={(on) => editStep((draft) => (draft.on = on))}
        />
        <Box flex={1} alignItems="flex-end" aria-hidden>
          <Text variant="subhead">Pin</Text>
          <Text variant="caption" numberOfLines={1}>
            Never mutate
          </Text>
        </Box>
        <Switch
          label="Pin step"
          value={step.pinned}
          onChange={(pinned) => editStep((draft) => (draft.pinned = pinned))}
        />
      </Box>
    </Field>
  );
}

export function TriggerFields({ track, step, editStep }: EditableStep & { track: Track }) {
  return (
    <>
      <StepSwitches step={step} editStep={editStep} />
      {track.noteMode === 'scale' && (
        <ScaleDegreeField scale={track} step={step} editStep={editStep} />
      )}
      <Field label="Velocity">
        <Slider
          label="Velocity"
          range={RANGES.velocity}
          value={step.velocity}
          onChange={(velocity) => editStep((draft) => (draft.velocity = velocity))}
        />
      </Field>
      <Field label="Probability">
        <Slider
          label="Probability"
          unit="%"
          range={RANGES.probability}
          value={step.probability}
          onChange={(probability) => editStep((draft) => (draft.probability = probability))}
        />
      </Field>
      <GroupLabel title="Ratchet" detail={formatCount(step.ratchet, 'hit')} />
      <PillGroup
        label="Ratchet"
        options={RATCHET_OPTIONS}
        value={step.ratchet}
        onChange={(ratchet) => editStep((draft) => (draft.ratchet = ratchet))}
      />
    </>
  );
}
