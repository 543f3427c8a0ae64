import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'children' | 'onPress'
> {
  onPress?: () => void;
  /** Dims the control and marks it disabled. A tap then shows this text instead of acting. */
  disabledReason?: string;
  /** Set it where the content draws the pressed state itself. */
  hasOwnPressedState?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable control: a pressed state, and a disabled state with its reason. */
export function Touchable({
  onPress,
  disabledReason,
  hasOwnPressedState,
  style,
  ...props
}: TouchableProps) {
  const { haptics, showToast } = useControlEnvironment();
  const isDisabled = disabledReason !== undefined;

  function handlePress() {
    if (disabledReason === undefined) {
      onPress?.();
      return;
    }
    haptics.playWarning();
    showToast({ tone: 'info', message: disabledReason });
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={disabledReason}
      aria-disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && !hasOwnPressedState && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });
