import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { buildWeekLayout, listWeekStartDates } from '../../domain/weekGrid';
import { SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { DayLabels } from './DayLabels';
import { WeekNavigator } from './WeekNavigator';
import { WeekPager } from './WeekPager';

const WEEK_HEADER_CHILD_INDEX = 1;

/** The capture's occurrences by week. `header` scrolls away; the dates stay at the top. */
export function Timetable({ capture, header }) {
  const { colors } = useTheme();
  const pagerRef = useRef(null);
  const weekStartDates = useMemo(() => listWeekStartDates(capture), [capture]);
  const [requestedWeekIndex, setRequestedWeekIndex] = useState(0);
  // An edit can remove the last weeks.
  const weekIndex = Math.min(requestedWeekIndex, weekStartDates.length - 1);
  const { days } = buildWeekLayout(capture, weekStartDates[weekIndex]);

  function scrollToWeek(index) {
    setRequestedWeekIndex(index);
    // An animated scroll would report the previous index until its midpoint.
    pagerRef.current.scrollToIndex({ index, animated: false });
  }

  return (
    <ScrollView stickyHeaderIndices={[WEEK_HEADER_CHILD_INDEX]}>
      <View style={styles.header}>{header}</View>
      <View style={[{ backgroundColor: colors.background }, styles.weekHeader]}>
        <WeekNavigator
          days={days}
          timeZone={capture.timeZone}
          weekIndex={weekIndex}
          weekCount={weekStartDates.length}
          onWeekIndexChange={scrollToWeek}
        />
        <DayLabels days={days} />
      </View>
      <WeekPager
        ref={pagerRef}
        capture={capture}
        weekStartDates={weekStartDates}
        weekIndex={weekIndex}
        onWeekIndexChange={setRequestedWeekIndex}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs },
  weekHeader: { paddingHorizontal: SCREEN_GUTTER },
});
