import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { getDayOfMonth } from '../../domain/dates';
import { GridText } from './GridText';
import { useGridMetrics } from './useGridMetrics';

/** Hidden from screen readers, because each block's label has its date. */
export function DayLabels({ days }) {
  const { today, formatShortWeekday } = useLocale();
  const { hourAxisWidth } = useGridMetrics();

  return (
    <View aria-hidden style={[{ marginLeft: hourAxisWidth }, styles.row]}>
      {days.map(({ date }) => (
        <View key={date} style={styles.day}>
          <GridText variant="badge" weight="regular" color="secondaryText" numberOfLines={1}>
            {formatShortWeekday(date)}
          </GridText>
          <GridText variant="body" weight="bold" color={date === today ? 'accent' : 'text'}>
            {getDayOfMonth(date)}
          </GridText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});
