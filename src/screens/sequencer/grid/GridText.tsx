import type { ComponentProps } from 'react';

import { Text } from '@/src/components/Text';

/** One line that ignores Dynamic Type, because the grid's rows and cells have fixed sizes. */
export function GridText(props: ComponentProps<typeof Text>) {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
