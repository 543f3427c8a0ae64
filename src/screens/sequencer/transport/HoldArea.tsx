import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** The longest timer delay. An activated gesture would cancel the other fingers' presses. */
const ACTIVATION_DELAY_MS = 2 ** 31 - 1;
const MAX_DRIFT_DISTANCE = 120;

interface HoldAreaProps extends ViewProps {
  onPressIn: () => void;
  onPressOut: () => void;
}

/**
 * A button that reports a held finger while other fingers keep working. A `Pressable` would hold
 * React Native's single touch responder and block every other button.
 */
export function HoldArea({ onPressIn, onPressOut, style, ...props }: HoldAreaProps) {
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(ACTIVATION_DELAY_MS)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(onPressIn)
    .onFinalize(onPressOut);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="button" collapsable={false} style={[styles.area, style]} {...props} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-only' } });
