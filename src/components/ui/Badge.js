import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Text } from './Text';

export function Badge({ label, tone }) {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[{ backgroundColor: background }, styles.badge]}>
      <Text variant="badge" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.tile },
});
