import type { PickerOptions } from '../overlays/PickerDialog';
import { useDialogs } from '../overlays/useDialogs';
import { Stepper, type StepperProps } from '../Stepper';
import { Switch, type SwitchProps } from '../Switch';

import { Row, type RowProps } from './Row';

export function SwitchRow({ subtitle, ...props }: SwitchProps & Pick<RowProps, 'subtitle'>) {
  return <Row title={props.label} subtitle={subtitle} accessory={<Switch {...props} />} />;
}

export function StepperRow(props: StepperProps) {
  return (
    <Row
      title={props.label}
      value={String(props.value)}
      accessory={<Stepper {...props} label={props.label.toLowerCase()} />}
    />
  );
}

interface PickerRowProps<Value> extends PickerOptions<Value> {
  /** Replaces the selected option's label in the row. */
  valueLabel?: string;
  onChange: (value: Value) => void;
}

/** Opens a picker that commits once, so that no value on the way is played. */
export function PickerRow<Value>({ valueLabel, onChange, ...picker }: PickerRowProps<Value>) {
  const dialogs = useDialogs();
  const selectedOption = picker.options.find((option) => option.value === picker.value);

  async function pickValue() {
    const value = await dialogs.pickOption(picker);
    if (value !== null) onChange(value);
  }

  return (
    <Row
      title={picker.title}
      value={valueLabel ?? selectedOption?.label}
      indicator="chevron"
      onPress={() => void pickValue()}
    />
  );
}
