import { StyleSheet, View } from 'react-native';

import { BLOCK_INSETS, EventBlock } from './EventBlock';
import { useGridMetrics } from './useGridMetrics';

const BLOCK_LINE_COUNT = 3;

/** The occurrences without times, stacked above each day's hours. */
export function AllDayRow({ days, getEventTone }) {
  const { hourAxisWidth, lineHeight } = useGridMetrics();
  const blockHeight = Math.ceil(BLOCK_LINE_COUNT * lineHeight) + BLOCK_INSETS;

  return (
    <View style={[{ marginLeft: hourAxisWidth }, styles.row]}>
      {days.map(({ date, allDayBlocks }) => (
        <View key={date} style={styles.day}>
          {allDayBlocks.map(({ draft, occurrenceDate }) => (
            <EventBlock
              key={`${draft.id}/${occurrenceDate}`}
              draft={draft}
              occurrenceDate={occurrenceDate}
              tone={getEventTone(draft)}
              height={blockHeight}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { flex: 1 },
});
