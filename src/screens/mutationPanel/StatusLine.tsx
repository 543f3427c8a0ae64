import { Text } from '@/src/components/Text';

interface StatusLineProps {
  isWarning: boolean;
  children: string;
}

/** Always one line high, so that a change of text moves nothing around it. */
export function StatusLine({ isWarning, children }: StatusLineProps) {
  return (
    <Text
      variant="caption"
      color={isWarning ? 'warning' : 'secondaryText'}
      numberOfLines={1}
      adjustsFontSizeToFit
      paddingVertical="xxs"
    >
      {children}
    </Text>
  );
}
