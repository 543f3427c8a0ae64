import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import type { MenuItem } from '@/src/components/overlays/Menu';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useAppTheme } from '@/src/theme/theme';

function ToolbarButton({ label, icon, isChecked, onSelect }: MenuItem) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isChecked}
      onPress={onSelect}
      style={[styles.button, isChecked && { backgroundColor: colors.accentTint }]}
    >
      <Icon name={icon} color={isChecked ? 'onAccentTint' : 'text'} />
      <Text
        variant="caption"
        color={isChecked ? 'onAccentTint' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function Toolbar({ actions }: { actions: MenuItem[] }) {
  return (
    <Box flexDirection="row" padding="xs">
      {actions.map((action) => (
        <ToolbarButton key={action.label} {...action} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 12,
  },
});
