import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlassButton } from '@/src/components/GlassButton';
import { Icon } from '@/src/components/Icon';
import { useAppTheme } from '@/src/theme/theme';

const BUTTON_SIZE = 70;
const BOTTOM_MARGIN = 16;
/** The height above the bottom inset that the button covers. */
export const NEW_PROJECT_BUTTON_CLEARANCE = BUTTON_SIZE + BOTTOM_MARGIN;

/** Floats over the bottom of the project list. */
export function NewProjectButton({ onPress }: { onPress: () => void }) {
  const { shadows } = useAppTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_MARGIN;
  return (
    <GlassButton
      label="New project"
      isActive
      onPress={onPress}
      style={[styles.button, { bottom, boxShadow: shadows.overlay }]}
    >
      <Icon name="add" size={32} color="onAccent" />
    </GlassButton>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
  },
});
