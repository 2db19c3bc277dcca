import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { getTimePart } from '../../domain/dates';
import { formatUtcOffset, toWallClock } from '../../domain/timeZones';
import { useFormatTimeZone } from '../../hooks/useFormatTimeZone';
import { OptionRow } from '../ui/OptionRow';

/** Shows the city and offset of a zone `option`, and its time at `epochMs`. */
export function TimeZoneRow({ option: { timeZone, offsetMinutes }, epochMs, ...rowProps }) {
  const { t } = useTranslation();
  const { timeZone: deviceZone, formatTime } = useLocale();
  const formatTimeZone = useFormatTimeZone();
  const offset = formatUtcOffset(offsetMinutes);
  const time = formatTime(getTimePart(toWallClock(epochMs, timeZone)));
  const description =
    timeZone === deviceZone
      ? t('editEvent.timeZone.deviceDescription', { offset })
      : t('editEvent.timeZone.description', { offset, time });

  return <OptionRow label={formatTimeZone(timeZone)} description={description} {...rowProps} />;
}
