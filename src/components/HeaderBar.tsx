import type { ReactNode } from 'react';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';

import { Box } from './Box';
import { MAX_TITLE_FONT_SCALE, Text } from './Text';

export interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Takes half of the free width, but never less than its content. */
function HeaderSide({
  alignment,
  children,
}: {
  alignment: 'flex-start' | 'flex-end';
  children: ReactNode;
}) {
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <Box flex={1} minWidth={width} flexDirection="row" justifyContent={alignment}>
      <Box flexDirection="row" alignItems="center" gap="s" onLayout={handleLayout}>
        {children}
      </Box>
    </Box>
  );
}

/** A title between two groups of buttons. It is centered for as long as it fits. */
export function HeaderBar({ title, subtitle, leading, trailing }: HeaderBarProps) {
  return (
    <Box minHeight={56} flexDirection="row" alignItems="center" gap="s" paddingHorizontal="l">
      <HeaderSide alignment="flex-start">{leading}</HeaderSide>
      <Box flexShrink={1}>
        {title !== undefined && (
          <Text
            variant="headline"
            role="heading"
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="footnote"
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Box>
      <HeaderSide alignment="flex-end">{trailing}</HeaderSide>
    </Box>
  );
}
