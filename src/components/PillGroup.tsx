import { Box } from './Box';
import type { Option } from './option';
import { Pill, type PillProps } from './Pill';

export interface PillGroupProps<Value> extends Pick<PillProps, 'emphasis'> {
  /** Prefixes each pill's accessibility label, as in "Ratchet, 3". */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of equally wide pills, one of which is selected. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  emphasis,
}: PillGroupProps<Value>) {
  return (
    <Box role="radiogroup" flexDirection="row" gap={options.length > 4 ? 'xs' : 's'}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          aria-label={`${label}, ${option.label}`}
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          emphasis={emphasis}
          isFlexible
          disabledReason={option.disabledReason}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
}
