import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { getDayOfMonth } from '../../domain/dates';
import { spacing } from '../../theme/metrics';
import { DayColumn } from './DayColumn';
import { GridText } from './GridText';
import { useGridMetrics } from './useGridMetrics';

/** Hidden from screen readers, because each block's label has its date. */
export function DayLabels({ days }) {
  const { today, formatShortWeekday } = useLocale();
  const { hourAxisWidth } = useGridMetrics();

  return (
    <View aria-hidden style={[{ marginLeft: hourAxisWidth }, styles.row]}>
      {days.map((day) => (
        <DayColumn key={day.date} day={day}>
          <GridText
            variant="badge"
            weight="regular"
            color="secondaryText"
            align="center"
            numberOfLines={1}
          >
            {formatShortWeekday(day.date)}
          </GridText>
          <GridText
            variant="body"
            weight="bold"
            color={day.date === today ? 'accent' : 'text'}
            align="center"
          >
            {getDayOfMonth(day.date)}
          </GridText>
        </DayColumn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
});
