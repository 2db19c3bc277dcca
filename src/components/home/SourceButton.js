import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function SourceIcon({ icon, tone, isPrimary, isBusy }) {
  const { colors } = useTheme();

  if (isBusy) {
    return (
      <ActivityIndicator color={isPrimary ? colors.onAccent : colors.accent} style={styles.icon} />
    );
  }
  if (isPrimary) {
    return <Icon icon={icon} color="onAccent" style={[styles.icon, styles.primaryIcon]} />;
  }
  return <IconTile icon={icon} tone={tone} />;
}

/** `children` is an optional second control, shown in the top right corner. */
export function SourceButton({
  icon,
  tone,
  title,
  subtitle,
  isPrimary = false,
  isBusy = false,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.fullWidth : styles.halfWidth}>
      <Touchable
        label={`${title}, ${subtitle}`}
        aria-busy={isBusy}
        style={[
          { backgroundColor: isPrimary ? colors.accent : colors.card },
          styles.button,
          isLargeText && styles.row,
        ]}
        onPress={onPress}
      >
        <SourceIcon icon={icon} tone={tone} isPrimary={isPrimary} isBusy={isBusy} />
        <View style={styles.labels}>
          <Text weight="semibold" color={isPrimary ? 'onAccent' : 'text'}>
            {title}
          </Text>
          <Text variant="secondary" color={isPrimary ? 'onAccent' : 'secondaryText'}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  button: { flexGrow: 1, gap: spacing.md, padding: 14, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
  icon: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  primaryIcon: { borderRadius: radii.tile, backgroundColor: 'rgba(255, 255, 255, 0.2)' },
  corner: { position: 'absolute', top: 10, right: spacing.xs },
});
