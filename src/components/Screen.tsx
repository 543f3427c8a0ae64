import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow, useRootSize } from '@/src/hooks/useRootSize';
import { MAX_CONTENT_WIDTH, useAppTheme } from '@/src/theme/theme';

import { Box } from './Box';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { MAX_TITLE_FONT_SCALE, Text } from './Text';

export interface ScreenProps extends HeaderBarProps {
  /** Shows the title in large type below the header, unless the window is short. */
  hasLargeTitle?: boolean;
  background?: 'background' | 'groupedBackground';
  /** Stays at the bottom, above the home indicator. */
  footer?: ReactNode;
  /** A `ScreenScrollView`, or a list that takes `useScreenScrollProps`. */
  children: ReactNode;
}

/** Returns the horizontal margin that centers a screen's content in a wide window. */
export function useContentMargin(): number {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const safeWidth = useRootSize().width - insets.left - insets.right;
  return Math.max(spacing.l, (safeWidth - MAX_CONTENT_WIDTH) / 2);
}

/** Returns the margins and keyboard behavior of a screen's scroll view or list. */
export function useScreenScrollProps() {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: spacing.xs,
      paddingBottom: insets.bottom + spacing.l,
      paddingHorizontal: useContentMargin(),
    },
  } satisfies ScrollViewProps;
}

/** Scrolls a column of sections. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...useScreenScrollProps()}>
      <Box flexGrow={1} gap="l">
        {children}
      </Box>
    </ScrollView>
  );
}

export function Screen(props: ScreenProps) {
  const {
    hasLargeTitle = false,
    background = 'groupedBackground',
    footer,
    children,
    ...header
  } = props;
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentMargin();
  const isTitleLarge = !useIsShortWindow() && hasLargeTitle;
  return (
    <Box
      flex={1}
      backgroundColor={background}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Box style={{ paddingHorizontal: paddingHorizontal - spacing.l }}>
        <HeaderBar {...header} title={isTitleLarge ? undefined : header.title} />
      </Box>
      {isTitleLarge && (
        <Text
          variant="largeTitle"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          paddingBottom="s"
          style={{ paddingHorizontal }}
        >
          {header.title}
        </Text>
      )}
      <Box flex={1}>{children}</Box>
      {footer && (
        <Box
          gap="s"
          paddingTop="s"
          style={{ paddingHorizontal, paddingBottom: Math.max(insets.bottom, spacing.m) }}
        >
          {footer}
        </Box>
      )}
    </Box>
  );
}
