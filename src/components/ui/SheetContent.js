import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

/** A sheet's title, body and `footer`. The body scrolls when the sheet reaches its full height. */
export function SheetContent({ title, message, footer, children }) {
  return (
    <SheetFrame title={title} footer={footer}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.body}
      >
        {Boolean(message) && (
          <Text variant="secondary" color="secondaryText" align="center">
            {message}
          </Text>
        )}
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  body: { gap: spacing.md },
});
