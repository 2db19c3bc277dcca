import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { Text } from './Text';

const MAX_MESSAGE_WIDTH = 290;

/** An illustration, a title and a message, centred in the free space. `children` are actions. */
export function EmptyState({ illustration, title, message, children }) {
  const { fontScale } = useWindowDimensions();
  // With large text, the illustration would push the actions out of view.
  const hasIllustration = !useIsLargeText();

  return (
    <View style={styles.container}>
      {hasIllustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text
        variant="secondary"
        color="secondaryText"
        align="center"
        style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}
      >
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
});
