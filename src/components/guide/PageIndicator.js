import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';

export function PageIndicator({ pageCount, pageIndex }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            { backgroundColor: index === pageIndex ? colors.accent : colors.switchTrack },
            styles.dot,
            index === pageIndex && styles.activeDot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  activeDot: { width: 20 },
});
