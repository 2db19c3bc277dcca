import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** `tone` is accent, warning, success or error. `action` is an optional `{ label, onPress }`. */
export function Banner({ icon, message, tone = 'warning', action, style }) {
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={[{ backgroundColor: tones[tone].background }, styles.banner, style]}>
      <View style={styles.row}>
        <Icon icon={icon} color={tone} />
        <Text variant="secondary" weight="medium" color={tone} style={styles.message}>
          {message}
        </Text>
        {action && !isLargeText && <TextButton color={tone} {...action} />}
      </View>
      {action && isLargeText && (
        <TextButton color={tone} style={styles.stackedAction} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  message: { flex: 1, padding: spacing.md },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.md, marginBottom: spacing.sm },
});
