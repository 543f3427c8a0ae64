import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

interface ButtonState {
  isActive: boolean;
  isDisabled?: boolean;
}

/**
 * Returns the style of a round 44 pt button, and the `glassLayer` to render as its first child.
 * `glassLayer` is `null` where the button has a solid surface instead, as before iOS 26.
 */
export function useGlassSurface({ isActive, isDisabled = false }: ButtonState) {
  const { colors, shadows } = useAppTheme();
  // UIKit draws glass wrongly below a translucent view, so a button with glass is never dimmed.
  const hasGlass = !isActive && !isDisabled && isLiquidGlassAvailable();
  const solidSurface = isActive
    ? { backgroundColor: colors.accent }
    : { backgroundColor: colors.card, boxShadow: shadows.control };
  return {
    surfaceStyle: [styles.button, !hasGlass && solidSurface],
    glassLayer: hasGlass ? <GlassView isInteractive style={styles.glass} /> : null,
  };
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { position: 'absolute', inset: 0, borderRadius: TOUCH_TARGET / 2 },
});
