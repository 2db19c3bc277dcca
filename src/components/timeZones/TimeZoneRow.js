import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { getTimePart } from '../../domain/dates';
import { findMatchedAlias } from '../../domain/timeZoneOptions';
import { formatUtcOffset, toWallClock } from '../../domain/timeZones';
import { useFormatTimeZone } from '../../hooks/useFormatTimeZone';
import { OptionRow } from '../ui/OptionRow';

/** Shows the city and offset of `option`, its time at `epochMs`, and why it matches `query`. */
export function TimeZoneRow({ option, query, epochMs, ...rowProps }) {
  const { t } = useTranslation();
  const { timeZone: deviceZone, formatTime } = useLocale();
  const formatTimeZone = useFormatTimeZone();
  const { timeZone, offsetMinutes } = option;
  const city = formatTimeZone(timeZone);
  const alias = findMatchedAlias(option, city, query);
  const label = alias === null ? city : t('editEvent.timeZone.cityWithAlias', { city, alias });
  const offset = formatUtcOffset(offsetMinutes);
  const time = formatTime(getTimePart(toWallClock(epochMs, timeZone)));
  const description =
    timeZone === deviceZone
      ? t('editEvent.timeZone.deviceDescription', { offset })
      : t('editEvent.timeZone.description', { offset, time });

  return <OptionRow label={label} description={description} {...rowProps} />;
}
