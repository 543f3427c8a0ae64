import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { FONTS } from '@/src/theme/fonts';
import { TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './iconTable';
import { MAX_FONT_SCALE } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
}

export function TextField({ label, icon, ...props }: TextFieldProps) {
  const { colors, colorScheme } = useAppTheme();
  const { allowFontScaling } = useControlEnvironment();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingLeft={icon ? 'm' : 'l'}
      borderRadius="menu"
      backgroundColor="controlStrong"
    >
      {icon && <Icon name={icon} size={20} color="secondaryText" />}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        allowFontScaling={allowFontScaling}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        autoCorrect={false}
        style={[styles.input, { color: colors.text }]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton label="Clear text" icon="close" onPress={() => props.onChangeText('')} />
      )}
    </Box>
  );
}

export function SearchField(props: Omit<TextFieldProps, 'label' | 'icon'>) {
  return (
    <TextField
      label="Search"
      icon="search"
      returnKeyType="search"
      autoCapitalize="none"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
