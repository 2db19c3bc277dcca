import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from './Text';

/** An illustration, a title and a message, centred in the free space. `children` are actions. */
export function EmptyState({ illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  illustration: { marginBottom: spacing.md },
  message: { maxWidth: 290 },
});
