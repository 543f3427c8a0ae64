import type { ReactNode } from 'react';

import { useIsShortWindow } from '@/src/hooks/useRootSize';

import { Box } from './Box';
import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** A picture to show instead of an icon. */
  illustration?: ReactNode;
  action?: ReactNode;
}

/** A short window omits the icon, so that the action stays in view. */
export function EmptyState({ title, message, icon, illustration, action }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l" padding="l">
      {illustration}
      {icon && !isShortWindow && (
        <Box padding="l" borderRadius="round" backgroundColor="accentTint">
          <Icon name={icon} size={32} color="accent" />
        </Box>
      )}
      <Box maxWidth={290} gap="s">
        <Text variant="title" role="heading" textAlign="center">
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText" textAlign="center">
          {message}
        </Text>
      </Box>
      {action && (
        <Box minWidth={176} paddingTop="xs">
          {action}
        </Box>
      )}
    </Box>
  );
}
