import { StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  iconColor?: ColorName;
}

/** A bare icon with a 44 pt target, for use inside rows and cards. */
export function IconButton({
  label,
  icon,
  iconColor = 'secondaryText',
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
