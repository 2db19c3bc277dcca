import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted card with a `title` in the `tone`, a `message`, and controls as `children`. */
export function NoticeCard({ icon, tone, title, message, children }) {
  const { tones } = useTheme();

  return (
    <View style={[{ backgroundColor: tones[tone].background }, styles.card]}>
      <View style={styles.heading}>
        <Icon icon={icon} color={tone} />
        <Text weight="semibold" color={tone} style={styles.title}>
          {title}
        </Text>
      </View>
      {Boolean(message) && <Text variant="secondary">{message}</Text>}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  controls: { marginTop: spacing.xs },
});
