import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_HOUR } from '../../domain/dates';
import { spacing } from '../../theme/metrics';
import { DayColumn } from './DayColumn';
import { EventBlock } from './EventBlock';
import { HourLine } from './HourLine';
import { useGridMetrics } from './useGridMetrics';

/** The timed occurrences of a week. `layout` is the result of `buildWeekLayout`. */
export function HourGrid({ layout, getEventTone }) {
  const { days, startHour, endHour } = layout;
  const { hourAxisWidth, getHourHeight } = useGridMetrics();
  const hourHeight = getHourHeight(layout);
  const hourCount = endHour - startHour;

  function getHeight(minuteCount) {
    return (minuteCount * hourHeight) / MINUTES_PER_HOUR;
  }

  function getBlockPosition({ startMinute, columnIndex, columnCount }) {
    return {
      top: getHeight(startMinute - startHour * MINUTES_PER_HOUR),
      left: `${(100 * columnIndex) / columnCount}%`,
      width: `${100 / columnCount}%`,
    };
  }

  return (
    <View style={[{ height: hourCount * hourHeight, paddingLeft: hourAxisWidth }, styles.grid]}>
      {Array.from({ length: hourCount + 1 }, (_, index) => (
        <HourLine key={index} hour={startHour + index} top={index * hourHeight} />
      ))}
      {days.map((day) => (
        <DayColumn key={day.date} day={day}>
          {day.blocks.map((block) => (
            <EventBlock
              key={`${block.draft.id}/${block.occurrenceDate}`}
              draft={block.draft}
              occurrenceDate={block.occurrenceDate}
              tone={getEventTone(block.draft)}
              height={getHeight(block.endMinute - block.startMinute)}
              style={[styles.block, getBlockPosition(block)]}
            />
          ))}
        </DayColumn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin holds the halves of the first and last hour labels that lie outside the grid.
  grid: { flexDirection: 'row', marginVertical: spacing.sm },
  block: { position: 'absolute' },
});
