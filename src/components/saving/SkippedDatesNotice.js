import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { listUnsupportedExcludedDates } from '../../domain/export/googleCalendar';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { NoticeCard } from '../ui/NoticeCard';

export function SkippedDatesNotice({ draft }) {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const { joinPhrases } = useEventFormatters();
  const dates = listUnsupportedExcludedDates(draft);

  if (dates.length === 0) {
    return null;
  }
  return (
    <NoticeCard
      icon={CalendarX}
      tone="warning"
      title={t('calendar.google.skippedDates.title')}
      message={t('calendar.google.skippedDates.message', {
        count: dates.length,
        dates: joinPhrases(dates.map(formatShortDate)),
      })}
    />
  );
}
