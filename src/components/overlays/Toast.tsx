import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/src/hooks/useEntranceStyle';
import { useIsShortWindow } from '@/src/hooks/useRootSize';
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

/** Keeps the toast above the Sequencer's toolbar and transport, and above screen footers. */
const BOTTOM_BAR_CLEARANCE = 140;

/** Passes touches through, so that it never blocks a performer. */
export function Toast({ toast, onTimeout }: { toast: ToastContent; onTimeout: () => void }) {
  const { colors, shadows, borderRadii, spacing } = useAppTheme();
  const bottom =
    useSafeAreaInsets().bottom + (useIsShortWindow() ? spacing.m : BOTTOM_BAR_CLEARANCE);
  const entrance = useEntranceStyle({ initialOffsetY: 16 });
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
    <View style={[styles.container, { bottom }]}>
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
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 12,
  },
});
