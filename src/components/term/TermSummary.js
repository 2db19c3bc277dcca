import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { summarizeTerm } from '../../domain/schedule/termForm';
import { Banner } from '../ui/Banner';
import { NoticeCard } from '../ui/NoticeCard';
import { WeekBars } from './WeekBars';

const MAX_BAR_COUNT = 53;

/** Shows the classes that a valid `term` gives the capture. */
export function TermSummary({ capture, term }) {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const summary = summarizeTerm(capture, term);

  if (summary === null) {
    return <Banner icon={TriangleAlert} message={t('captureOptions.term.summary.unbounded')} />;
  }
  if (summary.occurrenceCount === 0) {
    return <Banner icon={TriangleAlert} message={t('captureOptions.term.summary.empty')} />;
  }
  return (
    <NoticeCard
      icon={CalendarCheck}
      tone="success"
      title={t('captureOptions.term.summary.classes', { count: summary.occurrenceCount })}
      message={t('captureOptions.term.summary.dates', {
        range: formatDateRange(summary.dateRange.startDate, summary.dateRange.endDate),
        count: summary.breakOccurrenceCount,
      })}
    >
      {summary.weeklyCounts.length <= MAX_BAR_COUNT && (
        <WeekBars occurrenceCounts={summary.weeklyCounts} />
      )}
    </NoticeCard>
  );
}
