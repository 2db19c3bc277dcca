import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { buildWeekLayout, listWeekStartDates } from '../../domain/weekGrid';
import { SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { Pager } from '../ui/Pager';
import { DayLabels } from './DayLabels';
import { WeekNavigator } from './WeekNavigator';
import { WeekPage } from './WeekPage';

const WEEK_HEADER_CHILD_INDEX = 1;
// The current week and one on each side.
const MOUNTED_WEEK_COUNT = 3;

/** The capture's occurrences by week. `header` scrolls away; the dates stay at the top. */
export function Timetable({ capture, header }) {
  const { colors } = useTheme();
  const weekStartDates = useMemo(() => listWeekStartDates(capture), [capture]);
  const [requestedWeekIndex, setRequestedWeekIndex] = useState(0);
  // An edit can remove the last weeks.
  const weekIndex = Math.min(requestedWeekIndex, weekStartDates.length - 1);
  const { days } = buildWeekLayout(capture, weekStartDates[weekIndex]);

  return (
    <ScrollView stickyHeaderIndices={[WEEK_HEADER_CHILD_INDEX]}>
      <View style={styles.header}>{header}</View>
      <View style={[{ backgroundColor: colors.background }, styles.weekHeader]}>
        <WeekNavigator
          days={days}
          timeZone={capture.timeZone}
          weekIndex={weekIndex}
          weekCount={weekStartDates.length}
          onWeekIndexChange={setRequestedWeekIndex}
        />
        <DayLabels days={days} />
      </View>
      <Pager
        pages={weekStartDates}
        pageIndex={weekIndex}
        mountedPageCount={MOUNTED_WEEK_COUNT}
        renderPage={(weekStartDate) => <WeekPage capture={capture} weekStartDate={weekStartDate} />}
        onPageIndexChange={setRequestedWeekIndex}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs },
  weekHeader: { paddingHorizontal: SCREEN_GUTTER },
});
