import type { PropsWithChildren } from 'react';

import { TOUCH_TARGET } from '@/src/theme/theme';

import { Box } from './Box';
import { Text } from './Text';

const LABEL_WIDTH = 84;

/** A label with a control that fills the rest of the line. Stacked fields align their controls. */
export function Field({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Box minHeight={TOUCH_TARGET} flexDirection="row" alignItems="center" gap="s">
      <Box minWidth={LABEL_WIDTH} aria-hidden>
        <Text variant="subhead">{label}</Text>
      </Box>
      <Box flex={1}>{children}</Box>
    </Box>
  );
}
