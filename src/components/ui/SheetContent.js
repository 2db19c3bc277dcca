import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { Text } from './Text';

/** A sheet's title, body and `footer`. The body scrolls when the sheet reaches its full height. */
export function SheetContent({ title, message, footer, children }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - spacing.xxl;

  return (
    <View style={[{ maxHeight }, styles.container]}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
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
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: SCREEN_GUTTER, paddingTop: spacing.xxl },
  scrollView: { flexGrow: 0 },
  body: { gap: spacing.md },
  footer: { gap: spacing.sm, marginTop: spacing.xs },
});
