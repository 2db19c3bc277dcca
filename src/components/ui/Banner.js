import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** `tone` is accent, warning, success or error. `action` is an optional `{ label, onPress }`. */
export function Banner({ icon, message, tone = 'warning', action, style }) {
  const { tones } = useTheme();

  return (
    <View style={[{ backgroundColor: tones[tone].background }, styles.banner, style]}>
      <Icon icon={icon} color={tone} />
      <Text variant="secondary" weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton variant="secondary" color={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1, padding: spacing.md },
});
