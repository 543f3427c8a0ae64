import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** The longest timer delay. An activated gesture would cancel the other fingers' presses. */
const ACTIVATION_DELAY_MS = 2 ** 31 - 1;
const MAX_DRIFT_DISTANCE = 120;

interface HoldAreaProps extends PropsWithChildren {
  onPressIn: () => void;
  onPressOut: () => void;
}

/**
 * Reports a held finger while other fingers keep working. `children` get no touches, because a
 * `Pressable` would hold React Native's single touch responder and block every other button.
 */
export function HoldArea({ onPressIn, onPressOut, children }: HoldAreaProps) {
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(ACTIVATION_DELAY_MS)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(onPressIn)
    .onFinalize(onPressOut);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-only' } });
