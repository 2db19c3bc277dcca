import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

/** An explanation between the cards of a form. */
export function FormHint({ children }) {
  return (
    <Text variant="secondary" color="secondaryText" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
