import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';

/** One row of a card. A virtualised list uses it directly, since it cannot wrap its rows. */
export function CardItem({ isFirst, isLast, children }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        { backgroundColor: colors.card, borderColor: colors.divider },
        styles.item,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
