import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';

export interface Notice {
  title: string;
  detail: string;
  isWarning: boolean;
}

/** Fills the space between a tab's controls and the panel's buttons. */
export function PanelNotice({ title, detail, isWarning }: Notice) {
  return (
    <Box accessible flexGrow={1} justifyContent="center" gap="xxs" paddingBottom="s">
      <Text variant="footnoteStrong" color={isWarning ? 'warning' : 'text'}>
        {title}
      </Text>
      <Text variant="footnote">{detail}</Text>
    </Box>
  );
}
