import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

export function SourceText({ text }) {
  return (
    <ScrollView nestedScrollEnabled style={styles.scrollView}>
      <Text selectable variant="secondary" style={styles.text}>
        {text}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { maxHeight: 220 },
  text: { padding: spacing.md },
});
