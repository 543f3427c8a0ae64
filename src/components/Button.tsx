import { StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useAppTheme } from '@/src/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'onAccentTint' },
  neutral: { background: 'controlStrong', foreground: 'text' },
  destructive: { background: 'controlStrong', foreground: 'destructive' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Takes the free width of its row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isFlexible,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={19} color={foreground} />}
      <Text
        variant="subheadStrong"
        color={foreground}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    paddingHorizontal: 16,
    borderRadius: 999,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  flexible: { flex: 1, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});
