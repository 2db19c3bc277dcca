import { useTranslation } from 'react-i18next';

import { useLocale } from '../context/LocaleContext';
import { addDays } from '../domain/dates';
import { toLocalDate } from '../domain/timeZones';

/** Returns a formatter of an ISO timestamp as "Today", "Yesterday" or a short local date. */
export function useFormatRelativeDate() {
  const { t } = useTranslation();
  const { today, timeZone, formatShortDate } = useLocale();

  return function formatRelativeDate(timestamp) {
    const date = toLocalDate(Date.parse(timestamp), timeZone);
    if (date === today) {
      return t('sources.today');
    }
    return date === addDays(today, -1) ? t('sources.yesterday') : formatShortDate(date);
  };
}
