import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { useIsShortWindow, useIsWideWindow } from '@/src/hooks/useRootSize';
import { useAppTheme } from '@/src/theme/theme';

import { Box } from '../Box';
import { Icon } from '../Icon';
import { Text } from '../Text';

import type { ToastContent } from './toastContent';

const TONES = {
  success: { icon: 'check', color: 'accent', durationMs: 2500 },
  info: { icon: 'info', color: 'accent', durationMs: 4000 },
  warning: { icon: 'warning', color: 'warning', durationMs: 7000 },
} as const;

/** The height of the Sequencer's one-row header. */
const LANDSCAPE_TOP_OFFSET = 58;

/**
 * Places the toast over the title, clear of the main buttons at the bottom. In landscape the top
 * row holds the transport and the right half the mutation panel, so it moves down and left.
 */
function usePositionStyle(): ViewStyle {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isWideWindow = useIsWideWindow();
  const left = insets.left + spacing.s;
  return isShortWindow && isWideWindow
    ? { left, right: '50%', top: insets.top + LANDSCAPE_TOP_OFFSET }
    : { left, right: insets.right + spacing.s, top: insets.top + spacing.xxs };
}

/** Passes touches through, so that it never blocks a performer. */
export function Toast({ toast, onTimeout }: { toast: ToastContent; onTimeout: () => void }) {
  const { colors, shadows, borderRadii } = useAppTheme();
  const position = usePositionStyle();
  const entrance = useEntranceStyle({ initialScale: 0.9 });
  const { icon, color, durationMs } = TONES[toast.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${toast.message} ${toast.detail ?? ''}`);
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, onTimeout]);

  const surface = {
    borderRadius: borderRadii.menu,
    backgroundColor: colors.elevated,
    boxShadow: shadows.overlay,
  };
  return (
    <View style={[styles.container, position]}>
      <Animated.View accessible role="alert" style={[styles.toast, surface, entrance]}>
        <Icon name={icon} size={20} color={color} />
        <Box flexShrink={1} gap="xxs">
          <Text variant="subhead">{toast.message}</Text>
          {toast.detail !== undefined && <Text variant="footnote">{toast.detail}</Text>}
        </Box>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flex: 1,
    maxWidth: 420,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
});
