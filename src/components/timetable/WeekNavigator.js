import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatTimeZone } from '../../hooks/useFormatTimeZone';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { GridText } from './GridText';

/** The dates of the shown week, between the buttons that change it if there are several. */
export function WeekNavigator({ days, timeZone, weekIndex, weekCount, onWeekIndexChange }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatTimeZone = useFormatTimeZone();
  const hasSeveralWeeks = weekCount > 1;
  const dateRange = locale.formatDateRange(days[0].date, days.at(-1).date);
  const position = t('review.timetable.position', { number: weekIndex + 1, total: weekCount });
  const timeZoneName = t('review.timetable.timeZone', { city: formatTimeZone(timeZone) });
  const details = [hasSeveralWeeks && position, timeZone !== locale.timeZone && timeZoneName];
  useAnnouncement(dateRange);

  return (
    <View style={styles.navigator}>
      {hasSeveralWeeks && (
        <IconButton
          icon={ChevronLeft}
          size="md"
          color="accent"
          label={t('review.timetable.previousWeek')}
          disabled={weekIndex === 0}
          onPress={() => onWeekIndexChange(weekIndex - 1)}
        />
      )}
      <GridText role="heading" variant="secondary" weight="semibold" style={styles.label}>
        {dateRange}
        <GridText variant="secondary" color="secondaryText">
          {details.filter(Boolean).map((detail) => ` · ${detail}`)}
        </GridText>
      </GridText>
      {hasSeveralWeeks && (
        <IconButton
          icon={ChevronRight}
          size="md"
          color="accent"
          label={t('review.timetable.nextWeek')}
          disabled={weekIndex === weekCount - 1}
          onPress={() => onWeekIndexChange(weekIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1, textAlign: 'center' },
});
