import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { SPRING, TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

export interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabledReason?: string;
}

export function Switch({ label, value, onChange, disabledReason }: SwitchProps) {
  const { colors, shadows } = useAppTheme();
  const { haptics } = useControlEnvironment();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
  }));

  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabledReason={disabledReason}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.switchOn : colors.separator }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.thumb, boxShadow: shadows.thumb },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});
