import type { NumberRange } from '@/src/project/limits';

import { Box } from './Box';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

const VALUE_WIDTH = 44;
export const RANGE_VALUE_WIDTH = 72;

interface SliderProps<Value> {
  /** The accessibility label; `Field` adds a visible one. */
  label: string;
  range: NumberRange;
  value: Value;
  onChange: (value: Value) => void;
  unit?: string;
  /** The room for the value text. Use `RANGE_VALUE_WIDTH` to align with range sliders. */
  valueWidth?: number;
}

function SliderValue({ text, width }: { text: string; width: number }) {
  return (
    <Box minWidth={width} aria-hidden>
      <Text variant="subhead" color="secondaryText" textAlign="right" isTabular>
        {text}
      </Text>
    </Box>
  );
}

export function Slider(props: SliderProps<number>) {
  const { label, range, value, onChange, unit = '', valueWidth = VALUE_WIDTH } = props;
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <SliderTrack range={range} unit={unit} thumbs={[{ label, value, bounds: range, onChange }]} />
      <SliderValue text={`${value}${unit}`} width={valueWidth} />
    </Box>
  );
}

/** Its thumbs are labelled "`label` minimum" and "`label` maximum". */
export function RangeSlider(props: SliderProps<NumberRange>) {
  const { label, range, value, onChange, unit = '', valueWidth = RANGE_VALUE_WIDTH } = props;
  const minimumThumb = {
    label: `${label} minimum`,
    value: value.min,
    bounds: { min: range.min, max: value.max },
    onChange: (min: number) => onChange({ min, max: value.max }),
  };
  const maximumThumb = {
    label: `${label} maximum`,
    value: value.max,
    bounds: { min: value.min, max: range.max },
    onChange: (max: number) => onChange({ min: value.min, max }),
  };
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <SliderTrack range={range} unit={unit} thumbs={[minimumThumb, maximumThumb]} />
      <SliderValue text={`${value.min}–${value.max}${unit}`} width={valueWidth} />
    </Box>
  );
}
