import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Touchable, type TouchableProps } from './Touchable';

interface GlassButtonProps extends TouchableProps {
  /** The accessibility label. */
  label: string;
  /** The content, unless `children` supplies it. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Fills the button with the accent color, for a mode that is on. */
  isActive?: boolean;
}

/** A round 44 pt button. Before iOS 26 it has a card surface instead of glass. */
export function GlassButton(props: GlassButtonProps) {
  const { label, icon, iconColor = 'accent', isActive = false, style, children, ...rest } = props;
  const { colors, shadows } = useAppTheme();
  // UIKit draws glass wrongly below a translucent view, so a button with glass is never dimmed.
  const hasGlass = !isActive && props.disabledReason === undefined && isLiquidGlassAvailable();
  const surface = isActive
    ? { backgroundColor: colors.accent }
    : { backgroundColor: colors.card, boxShadow: shadows.control };
  return (
    <Touchable
      aria-label={label}
      hasOwnPressedState={hasGlass}
      style={[styles.button, !hasGlass && surface, style]}
      {...rest}
    >
      {hasGlass && <GlassView isInteractive style={styles.glass} />}
      {icon && (
        <Icon
          name={icon}
          size={icon === 'back' || icon === 'forward' ? 18 : 22}
          color={isActive ? 'onAccent' : iconColor}
        />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { position: 'absolute', inset: 0, borderRadius: TOUCH_TARGET / 2 },
});
