import { Text } from '@/src/components/Text';
import type { ColorName } from '@/src/theme/colors';

interface StatusLineProps {
  color?: ColorName;
  children: string;
}

/** Always one line high, so that a change of text moves nothing around it. */
export function StatusLine({ color = 'secondaryText', children }: StatusLineProps) {
  return (
    <Text
      variant="caption"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      paddingVertical="xxs"
    >
      {children}
    </Text>
  );
}
