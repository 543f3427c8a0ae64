import { useAppTheme } from '@/src/theme/theme';

export function useStackScreenOptions() {
  const { colors } = useAppTheme();
  return {
    headerShown: false,
    // Horizontal drags paint steps and move sliders, so only the screen edge swipes back.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
}
