import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
