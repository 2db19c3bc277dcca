import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors({ colors, tones }, variant) {
  const colorsByVariant = {
    primary: { backgroundColor: colors.accent, color: 'onAccent' },
    secondary: { backgroundColor: colors.card, color: 'text' },
    raised: { backgroundColor: colors.background, color: 'text' },
    tinted: { backgroundColor: tones.accent.background, color: 'accent' },
    destructive: { backgroundColor: colors.error, color: 'onError' },
    plain: { backgroundColor: 'transparent', color: 'accent' },
  };
  return colorsByVariant[variant];
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled = false,
  style,
  onPress,
}) {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const { backgroundColor, color } = getVariantColors(theme, variant);

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[{ backgroundColor }, styles.button, styles[size], style]}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator color={theme.colors[color]} />}
      {icon && !isLoading && !isLargeText && <Icon icon={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'body' : 'secondary'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  large: { minHeight: 52 },
  medium: { minHeight: 48 },
  small: { paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
