import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';

/** A drawn list row, with two bars for its title and subtitle. */
export function IllustrationRow({ leading, trailing }) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.bars}>
        <View style={[{ backgroundColor: colors.switchTrack }, styles.bar, styles.titleBar]} />
        <View style={[{ backgroundColor: colors.divider }, styles.bar, styles.subtitleBar]} />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  bars: { flex: 1, gap: spacing.sm },
  bar: { height: spacing.sm, borderRadius: radii.full },
  titleBar: { width: '80%' },
  subtitleBar: { width: '50%' },
});
