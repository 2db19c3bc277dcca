import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';

const BAR_GAP = 3;

/** A decorative bar for each week, filled in proportion to its entry of `occurrenceCounts`. */
export function WeekBars({ occurrenceCounts }) {
  const { colors } = useTheme();
  const maxCount = Math.max(...occurrenceCounts);

  return (
    <View aria-hidden style={styles.bars}>
      {occurrenceCounts.map((count, index) => (
        <View key={index} style={[{ backgroundColor: colors.trackOnTint }, styles.track]}>
          <View
            style={{ backgroundColor: colors.success, height: `${(100 * count) / maxCount}%` }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: BAR_GAP },
  track: {
    flex: 1,
    height: spacing.lg,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: spacing.xs,
  },
});
