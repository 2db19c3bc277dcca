import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { HOURS_PER_DAY } from '../../domain/dates';
import { GridText } from './GridText';
import { useGridMetrics } from './useGridMetrics';

const NOON_HOUR = 12;

function formatHour(hour, uses24HourClock, t) {
  if (uses24HourClock) {
    return String(hour).padStart(2, '0');
  }
  const dayPeriod = hour < NOON_HOUR ? 'am' : 'pm';
  return t(`review.timetable.hours.${dayPeriod}`, { hour: hour % NOON_HOUR || NOON_HOUR });
}

/** The label and rule of `hour` (0 to 24), centred on the vertical offset `top`. */
export function HourLine({ hour, top }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uses24HourClock } = useLocale();
  const { hourAxisWidth, lineHeight } = useGridMetrics();

  return (
    <View aria-hidden style={[{ top: top - lineHeight / 2 }, styles.row]}>
      <GridText color="secondaryText" numberOfLines={1} style={{ width: hourAxisWidth }}>
        {formatHour(hour % HOURS_PER_DAY, uses24HourClock, t)}
      </GridText>
      <View style={[{ backgroundColor: colors.divider }, styles.rule]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  rule: { flex: 1, height: 1 },
});
