import { StyleSheet, View } from 'react-native';

import { DayColumn } from './DayColumn';
import { BLOCK_INSETS, EventBlock } from './EventBlock';
import { useGridMetrics } from './useGridMetrics';

const BLOCK_LINE_COUNT = 3;

/** The occurrences without times, stacked above each day's hours. */
export function AllDayRow({ days, getEventTone }) {
  const { hourAxisWidth, lineHeight } = useGridMetrics();
  const blockHeight = Math.ceil(BLOCK_LINE_COUNT * lineHeight) + BLOCK_INSETS;

  return (
    <View style={[{ marginLeft: hourAxisWidth }, styles.row]}>
      {days.map((day) => (
        <DayColumn key={day.date} day={day}>
          {day.allDayBlocks.map(({ draft, occurrenceDate }) => (
            <EventBlock
              key={`${draft.id}/${occurrenceDate}`}
              draft={draft}
              occurrenceDate={occurrenceDate}
              tone={getEventTone(draft)}
              height={blockHeight}
            />
          ))}
        </DayColumn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
