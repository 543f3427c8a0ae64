import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/src/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: 'warning' | 'info';
  message: string;
  /** Replaces the tone's own icon. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, icon = tone, action }: BannerProps) {
  const isWarning = tone === 'warning';
  return (
    <Box
      minHeight={TOUCH_TARGET}
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingHorizontal="m"
      borderRadius="card"
      backgroundColor={isWarning ? 'warningTint' : 'accentTint'}
    >
      <Icon name={icon} size={19} color={isWarning ? 'warning' : 'accent'} />
      <Box flex={1} paddingVertical="s">
        <Text variant="subhead">{message}</Text>
      </Box>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="subheadStrong" color="onAccentTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
