import { createTheme, useTheme } from '@shopify/restyle';

import type { Layout } from '@/src/project/options';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './fonts';

/** The minimum size of a touch target, in points. */
export const TOUCH_TARGET = 44;

/** The width beyond which lists and forms stop growing, in points. */
export const MAX_CONTENT_WIDTH = 720;

export const SPRING = { damping: 30, stiffness: 380, mass: 1 };

const GRID_TOKENS = {
  compact: { cellRadius: 5, cellGap: 2, cellHeight: 38, narrowStepCount: 16, wideStepCount: 32 },
  comfort: { cellRadius: 9, cellGap: 4, cellHeight: 46, narrowStepCount: 8, wideStepCount: 16 },
};

export function createAppTheme(colorScheme: 'light' | 'dark', layout: Layout) {
  const isDark = colorScheme === 'dark';
  return createTheme({
    colorScheme,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
    borderRadii: { pill: 10, card: 16, menu: 22, round: 999 },
    grid: GRID_TOKENS[layout],
    shadows: {
      control: isDark
        ? '0 0 0 0.5px rgba(255, 255, 255, 0.16)'
        : '0 0 0 0.5px rgba(0, 0, 0, 0.06), 0 2px 10px rgba(0, 0, 0, 0.1)',
      thumb: '0 0 0 0.5px rgba(0, 0, 0, 0.05), 0 2px 6px rgba(0, 0, 0, 0.22)',
      overlay: isDark
        ? '0 0 0 0.5px rgba(255, 255, 255, 0.14), 0 12px 40px rgba(0, 0, 0, 0.6)'
        : '0 0 0 0.5px rgba(0, 0, 0, 0.06), 0 12px 40px rgba(0, 0, 0, 0.2)',
    },
    textVariants: {
      defaults: { fontFamily: FONTS.regular, fontSize: 17, letterSpacing: -0.3, color: 'text' },
      largeTitle: { fontFamily: FONTS.bold, fontSize: 34, letterSpacing: -0.9 },
      numeral: { fontFamily: FONTS.light, fontSize: 34, letterSpacing: -1 },
      title: { fontFamily: FONTS.semibold, fontSize: 22, letterSpacing: -0.5 },
      headline: { fontFamily: FONTS.semibold },
      body: {},
      subhead: { fontSize: 15, letterSpacing: -0.2 },
      subheadStrong: { fontFamily: FONTS.semibold, fontSize: 15, letterSpacing: -0.2 },
      footnote: { fontSize: 13, letterSpacing: -0.1, color: 'secondaryText' },
      footnoteStrong: { fontFamily: FONTS.medium, fontSize: 13, letterSpacing: -0.1 },
      caption: { fontSize: 11, letterSpacing: 0, color: 'secondaryText' },
      captionStrong: { fontFamily: FONTS.semibold, fontSize: 11, letterSpacing: -0.1 },
    },
  });
}

export type Theme = ReturnType<typeof createAppTheme>;

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}
