import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../domain/dates';
import { useFormatRelativeDate } from './useFormatRelativeDate';

const MAX_AGE_IN_HOURS = 12;

/** Returns a formatter of an ISO timestamp as "2 min ago" or a day. It re-renders each minute. */
export function useFormatAge() {
  const { t } = useTranslation();
  const formatRelativeDate = useFormatRelativeDate();
  const [currentEpochMs, setCurrentEpochMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentEpochMs(Date.now()), MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, []);

  return function formatAge(timestamp) {
    const minuteCount = Math.floor((currentEpochMs - Date.parse(timestamp)) / MS_PER_MINUTE);
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    if (minuteCount < 1) {
      return t('inbox.age.now');
    }
    if (hourCount < 1) {
      return t('inbox.age.minutes', { count: minuteCount });
    }
    return hourCount < MAX_AGE_IN_HOURS
      ? t('inbox.age.hours', { count: hourCount })
      : formatRelativeDate(timestamp);
  };
}
