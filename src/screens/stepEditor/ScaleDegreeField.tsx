import { Box } from '@/src/components/Box';
import { Field } from '@/src/components/Field';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Pill } from '@/src/components/Pill';
import { Stepper } from '@/src/components/Stepper';
import { listRangeValues, RANGES } from '@/src/project/limits';
import { formatScaleNote } from '@/src/project/noteNames';
import {
  getHighestPlayableDegree,
  getStepDegree,
  SCALE_INTERVALS,
  type Scale,
} from '@/src/project/scales';

import type { EditableStep } from './useEditableStep';

export function ScaleDegreeField({ scale, step, editStep }: EditableStep & { scale: Scale }) {
  const dialogs = useDialogs();
  const degree = getStepDegree(step);
  const range = {
    ...RANGES.scaleDegree,
    max: getHighestPlayableDegree(scale, RANGES.scaleDegree.max),
  };
  const isPlayable = degree <= range.max;
  const noteName = isPlayable ? formatScaleNote(scale, degree) : 'Too high';

  function setDegree(scaleDegree: number) {
    editStep((draft) => (draft.scaleDegree = scaleDegree));
  }

  async function pickDegree() {
    const pickedDegree = await dialogs.pickOption({
      title: 'Scale degree',
      options: listRangeValues(range).map((value) => ({
        value,
        label: String(value),
        detail: formatScaleNote(scale, value),
      })),
      value: degree,
      columnCount: SCALE_INTERVALS[scale.scaleType].length,
    });
    if (pickedDegree !== null) setDegree(pickedDegree);
  }

  return (
    <Field label="Degree">
      <Box flexDirection="row" gap="s">
        <Pill
          label={`${degree} · ${noteName}`}
          aria-label={`Scale degree, ${degree}, ${noteName}`}
          icon={isPlayable ? 'note' : 'warning'}
          isFlexible
          onPress={() => void pickDegree()}
        />
        <Stepper
          label="scale degree"
          range={range}
          value={degree}
          maximumReason="MIDI has no higher note in this scale."
          onChange={setDegree}
        />
      </Box>
    </Field>
  );
}
