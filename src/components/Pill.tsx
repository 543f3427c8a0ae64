import { StyleSheet } from 'react-native';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { ColorName } from '@/src/theme/colors';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const APPEARANCES = {
  unselected: { background: 'control', foreground: 'text' },
  solid: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'onAccentTint' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface PillProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** The appearance while selected. */
  emphasis?: 'solid' | 'tinted';
  /** Shares the width of its row equally with its siblings. */
  isFlexible?: boolean;
}

/** A 36 pt option inside a 44 pt target, so that stacked rows of pills need no gap. */
export function Pill(props: PillProps) {
  const {
    label,
    icon,
    isSelected,
    emphasis = 'solid',
    isFlexible,
    onPress,
    style,
    ...rest
  } = props;
  const { haptics } = useControlEnvironment();
  const { background, foreground } = APPEARANCES[isSelected ? emphasis : 'unselected'];

  function handlePress() {
    haptics.playSelection();
    onPress?.();
  }

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[styles.target, isFlexible && styles.flexible, style]}
      {...rest}
    >
      <Box
        minHeight={36}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        paddingHorizontal={isFlexible ? 'xxs' : 'm'}
        borderRadius="pill"
        backgroundColor={background}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="footnoteStrong"
          color={foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
