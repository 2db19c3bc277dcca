import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildWeekLayout } from '../../domain/weekGrid';
import { useEventTones } from '../../hooks/useEventTones';
import { SCREEN_GUTTER } from '../../theme/metrics';
import { AllDayRow } from './AllDayRow';
import { HourGrid } from './HourGrid';

// Memoised, so that changing the current week during a swipe re-renders no page.
export const WeekPage = memo(function WeekPage({ capture, weekStartDate }) {
  const getEventTone = useEventTones(capture.drafts);
  const layout = buildWeekLayout(capture, weekStartDate);

  return (
    <View style={styles.page}>
      <AllDayRow days={layout.days} getEventTone={getEventTone} />
      <HourGrid layout={layout} getEventTone={getEventTone} />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { paddingHorizontal: SCREEN_GUTTER },
});
