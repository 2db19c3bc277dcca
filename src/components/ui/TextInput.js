import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

export function TextInput({ label, variant = 'body', multiline = false, style, ...props }) {
  const { colors, colorScheme } = useTheme();
  // iOS misaligns the text of a single-line input that has a lineHeight.
  const { lineHeight, ...fontStyle } = textStyles[variant];

  return (
    <NativeTextInput
      aria-label={label}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[{ color: colors.text }, fontStyle, multiline && { lineHeight }, styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
