import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '../../theme/metrics';

/** One line of chips, which scrolls through the screen's gutters if it overflows. */
export function ChipRow({ style, ...props }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: SCREEN_GUTTER },
});
