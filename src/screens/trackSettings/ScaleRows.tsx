import { PickerRow, StepperRow } from '@/src/components/list/controlRows';
import { Separator } from '@/src/components/list/Separator';
import { listRangeValues, RANGES } from '@/src/project/limits';
import { formatScaleRoot, SCALE_LABELS } from '@/src/project/noteNames';
import { SCALE_TYPES } from '@/src/project/options';
import type { Scale } from '@/src/project/scales';
import type { Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

const SCALE_OPTIONS = SCALE_TYPES.map((value) => ({ value, label: SCALE_LABELS[value] }));

export function ScaleRows({ track }: { track: Track }) {
  const editTrack = useProjectStore((state) => state.editTrack);
  const rootOptions = listRangeValues(RANGES.scaleRoot).map((scaleRoot) => ({
    value: scaleRoot,
    label: formatScaleRoot({ ...track, scaleRoot }),
  }));

  function changeScale(fields: Partial<Scale>) {
    editTrack(track.id, (draft) => Object.assign(draft, fields));
  }

  return (
    <>
      <PickerRow
        title="Root"
        options={rootOptions}
        columnCount={4}
        value={track.scaleRoot}
        onChange={(scaleRoot) => changeScale({ scaleRoot })}
      />
      <Separator isInset />
      <PickerRow
        title="Scale"
        options={SCALE_OPTIONS}
        columnCount={2}
        value={track.scaleType}
        onChange={(scaleType) => changeScale({ scaleType })}
      />
      <Separator isInset />
      <StepperRow
        label="Octave"
        range={RANGES.octave}
        value={track.octave}
        onChange={(octave) => changeScale({ octave })}
      />
    </>
  );
}
