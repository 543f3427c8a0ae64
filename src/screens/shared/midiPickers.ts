import { createNumberOptions } from '@/src/components/option';
import type { PickerOptions } from '@/src/components/overlays/PickerDialog';
import { listRangeValues, RANGES, type NumberRange } from '@/src/project/limits';
import { formatNote } from '@/src/project/noteNames';

/** The conventional use of the CC numbers that most instruments agree on. */
const CC_NAMES: Record<number, string> = {
  1: 'Mod wheel',
  2: 'Breath',
  5: 'Glide',
  7: 'Volume',
  10: 'Pan',
  11: 'Expression',
  64: 'Sustain',
  71: 'Resonance',
  72: 'Release',
  73: 'Attack',
  74: 'Cutoff',
  75: 'Decay',
  91: 'Reverb',
  93: 'Chorus',
};

export function createNotePicker(value: number): PickerOptions<number> {
  const options = listRangeValues(RANGES.dataByte).map((note) => ({
    value: note,
    label: String(note),
    detail: formatNote(note),
  }));
  return { title: 'Note', options, value, columnCount: 6 };
}

export function createChannelPicker(value: number | null): PickerOptions<number> {
  const options = createNumberOptions(listRangeValues(RANGES.channel));
  return { title: 'MIDI channel', options, value, columnCount: 4 };
}

/** Offers the CC numbers of `range`, with `takenCcs` other than `value` disabled. */
export function createCcPicker(
  value: number | null,
  range: NumberRange,
  takenCcs: readonly number[],
): PickerOptions<number> {
  const options = listRangeValues(range).map((cc) => ({
    value: cc,
    label: String(cc),
    detail: CC_NAMES[cc],
    disabledReason:
      cc !== value && takenCcs.includes(cc) ? `CC ${cc} is already in use here.` : undefined,
  }));
  return { title: 'CC number', options, value, columnCount: 4 };
}
