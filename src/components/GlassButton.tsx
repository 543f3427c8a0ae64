import type { ColorName } from '@/src/theme/colors';

import { Icon } from './Icon';
import type { IconName } from './iconTable';
import { Touchable, type TouchableProps } from './Touchable';
import { useGlassSurface } from './useGlassSurface';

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
  const isDisabled = props.disabledReason !== undefined;
  const { surfaceStyle, glassLayer } = useGlassSurface({ isActive, isDisabled });
  return (
    <Touchable
      aria-label={label}
      hasOwnPressedState={glassLayer !== null}
      style={[surfaceStyle, style]}
      {...rest}
    >
      {glassLayer}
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
