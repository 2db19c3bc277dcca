import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { Text } from './Text';

/** A sheet's title and `footer` around a scroll view or list, limited to the window's height. */
export function SheetFrame({ title, footer, children }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - spacing.xxl;

  return (
    <View style={[{ maxHeight }, styles.container]}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: SCREEN_GUTTER, paddingTop: spacing.xxl },
  footer: { gap: spacing.sm, marginTop: spacing.xs },
});
