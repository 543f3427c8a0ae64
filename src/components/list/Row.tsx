import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';

import { Box } from '../Box';
import { Icon } from '../Icon';
import type { IconName } from '../iconTable';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

const ROW_HEIGHT = 48;

export interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabledReason' | 'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  titleColor?: Extract<ColorName, 'text' | 'accent' | 'destructive' | 'secondaryText'>;
  indicator?: 'chevron' | 'check';
  /** Decoration before the title, such as a track's color. */
  leading?: ReactNode;
  /** A control at the end of the row, with its own touch target. */
  accessory?: ReactNode;
  /** Whether `accessory` is an icon button, whose touch target supplies most of the right margin. */
  isAccessoryIcon?: boolean;
}

/** A list row. Its accessibility label joins the title, subtitle and value with commas. */
export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    value,
    icon,
    titleColor = 'text',
    indicator,
    leading,
    accessory,
    isAccessoryIcon,
    ...touchable
  } = props;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={titleColor === 'text' ? 'accent' : titleColor} />}
      <Box flexGrow={1} flexShrink={1} gap="xxs">
        <Text color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="footnote">{subtitle}</Text>}
      </Box>
      {value !== undefined && (
        <Text color="secondaryText" textAlign="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {indicator === 'chevron' && <Icon name="forward" size={13} color="secondaryText" />}
      {indicator === 'check' && <Icon name="check" size={20} color="accent" />}
    </>
  );
  const style = [styles.content, accessory === undefined && styles.withoutAccessory];

  return (
    <Box flexDirection="row" alignItems="center">
      {touchable.onPress ? (
        <Touchable aria-label={label} style={style} {...touchable}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={style}>
          {content}
        </View>
      )}
      {accessory !== undefined && (
        <Box paddingRight={isAccessoryIcon ? 'xs' : 'l'}>{accessory}</Box>
      )}
    </Box>
  );
}

/** A row with free content, such as a `Field` or a `PillGroup`. */
export function ContentRow({ children }: { children: ReactNode }) {
  return (
    <Box minHeight={ROW_HEIGHT} justifyContent="center" paddingHorizontal="l" paddingVertical="xxs">
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 7,
  },
  withoutAccessory: { paddingRight: 16 },
  value: { maxWidth: '60%' },
});
