import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { Theme } from '@/src/theme/theme';

export const MAX_FONT_SCALE = 1.6;
/** Screen titles do not scroll away, so they grow less, as in a system navigation bar. */
export const MAX_TITLE_FONT_SCALE = 1.2;

const ThemedText = createText<Theme>();

interface TextProps extends ComponentProps<typeof ThemedText> {
  /** Gives every digit one width, so that a changing number does not jitter. */
  isTabular?: boolean;
}

export function Text({ isTabular = false, style, ...props }: TextProps) {
  const { allowFontScaling } = useControlEnvironment();
  return (
    <ThemedText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
