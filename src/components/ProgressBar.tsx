import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { ColorName } from '@/src/theme/colors';
import { useAppTheme } from '@/src/theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. A derived value moves the bar without a render. */
  progress: number | DerivedValue<number>;
  color: ColorName;
}

/** A thin bar along the bottom edge of its parent. */
export function ProgressBar({ progress, color }: ProgressBarProps) {
  const backgroundColor = useAppTheme().colors[color];
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: typeof progress === 'number' ? progress : progress.get() }],
  }));
  return (
    <View style={styles.bar}>
      <View style={[styles.track, { backgroundColor }]} />
      <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 3,
    height: 3,
    borderRadius: 1.5,
    overflow: 'hidden',
  },
  track: { position: 'absolute', inset: 0, opacity: 0.3 },
  fill: { flex: 1, transformOrigin: 'left' },
});
