import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Box } from '../Box';
import { Text } from '../Text';

import { Separator } from './Separator';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      variant="footnote"
      role="heading"
      textTransform="uppercase"
      numberOfLines={1}
      paddingHorizontal="l"
      paddingTop="xs"
      paddingBottom="s"
    >
      {children}
    </Text>
  );
}

export function SectionFooter({ children }: { children: string }) {
  return (
    <Text variant="footnote" paddingHorizontal="l" paddingTop="s">
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  /** Rows. A separator goes between each two direct children. */
  children: ReactNode;
}

/** One card of an inset grouped list. */
export function Section({ title, footer, children }: SectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Box>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Box borderRadius="card" backgroundColor="card" overflow="hidden">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator isInset />}
            {row}
          </Fragment>
        ))}
      </Box>
      {footer !== undefined && <SectionFooter>{footer}</SectionFooter>}
    </Box>
  );
}
