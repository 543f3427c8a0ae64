import { ThemeProvider } from '@shopify/restyle';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import type { Layout } from '@/src/project/options';

import { createAppTheme } from './theme';

/** Provides the theme for the system's color scheme and `layout`. */
export function AppThemeProvider({ layout, children }: PropsWithChildren<{ layout: Layout }>) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createAppTheme(colorScheme, layout), [colorScheme, layout]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
