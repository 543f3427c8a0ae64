import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { NumberRange } from '@/src/project/limits';

import { Box } from './Box';
import { IconButton } from './IconButton';

export interface StepperProps {
  /** Completes the accessibility labels "Decrease `label`" and "Increase `label`". */
  label: string;
  range: NumberRange;
  value: number;
  onChange: (value: number) => void;
  /** Explains the upper limit, where the number alone does not. */
  maximumReason?: string;
}

export function Stepper({ label, range, value, onChange, maximumReason }: StepperProps) {
  const { haptics } = useControlEnvironment();

  function changeValue(change: number) {
    haptics.playSelection();
    onChange(value + change);
  }

  return (
    <Box flexDirection="row">
      <Box
        position="absolute"
        top={6}
        bottom={6}
        left={0}
        right={0}
        borderRadius="pill"
        backgroundColor="control"
      />
      <IconButton
        label={`Decrease ${label}`}
        aria-valuetext={String(value)}
        icon="subtract"
        iconColor="text"
        disabledReason={value <= range.min ? `The lowest value is ${range.min}.` : undefined}
        onPress={() => changeValue(-1)}
      />
      <IconButton
        label={`Increase ${label}`}
        aria-valuetext={String(value)}
        icon="add"
        iconColor="text"
        disabledReason={
          value >= range.max ? (maximumReason ?? `The highest value is ${range.max}.`) : undefined
        }
        onPress={() => changeValue(1)}
      />
    </Box>
  );
}
