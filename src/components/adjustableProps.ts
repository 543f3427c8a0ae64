import type { ViewProps } from 'react-native';

import { clampToRange, type NumberRange } from '@/src/project/limits';

interface Adjustable {
  label: string;
  value: number;
  unit: string;
  range: NumberRange;
  /** The change per VoiceOver swipe. */
  increment: number;
  onChange: (value: number) => void;
}

/** Returns the props that make a view an adjustable VoiceOver element. */
export function createAdjustableProps({
  label,
  value,
  unit,
  range,
  increment,
  onChange,
}: Adjustable) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': Math.round(value),
    'aria-valuetext': `${value}${unit}`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const change = nativeEvent.actionName === 'increment' ? increment : -increment;
      onChange(clampToRange(value + change, range));
    },
  } satisfies ViewProps;
}
