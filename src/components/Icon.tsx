import { SymbolView } from 'expo-symbols';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useAppTheme } from '@/src/theme/theme';

import { ICONS, type IconName } from './iconTable';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from outside the theme, such as a track's. It overrides `color`. */
  tintColor?: string;
}

/** A decorative symbol; the control around it carries the accessibility label and takes touches. */
export function Icon({ name, size = 22, color = 'text', tintColor }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.inert}>
      <SymbolView name={ICONS[name]} size={size} tintColor={tintColor ?? colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
