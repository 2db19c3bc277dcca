import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getTimePart } from '../../domain/dates';
import { NoticeCard } from '../ui/NoticeCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DuplicateList } from './DuplicateList';

const NOTICE_STYLES = {
  duplicate: { icon: Copy, tone: 'warning' },
  already_saved: { icon: CalendarCheck, tone: 'success' },
};

/** Asks once about all the `conflicts` of one `kind`. */
export function ConflictNotice({ kind, conflicts, calendarTitle, isAccepted, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatWeekdayDate } = useLocale();
  const isDuplicate = kind === 'duplicate';

  function describeDuplicate({ draft, dates }) {
    const date = formatWeekdayDate(dates[0]);
    const startLabel = draft.allDay
      ? date
      : t('calendar.conflicts.dateAndTime', { date, time: formatTime(getTimePart(draft.start)) });
    return { id: draft.id, title: draft.title, startLabel };
  }

  function formatMessage() {
    const otherCount = conflicts.length - 1;
    const message = t(`calendar.conflicts.${kind}.${otherCount === 0 ? 'single' : 'several'}`, {
      title: conflicts[0].draft.title,
      start: isDuplicate ? describeDuplicate(conflicts[0]).startLabel : null,
      calendar: calendarTitle,
      count: otherCount,
    });
    const isPartial = conflicts.some((conflict) => !conflict.isWholeDraft);
    return isPartial ? t('calendar.conflicts.duplicate.partial', { message }) : message;
  }

  const title = t(`calendar.conflicts.${kind}.title`, { count: conflicts.length });
  return (
    <NoticeCard {...NOTICE_STYLES[kind]} title={title} message={formatMessage()}>
      {isDuplicate && conflicts.length > 1 && (
        <DuplicateList duplicates={conflicts.map(describeDuplicate)} />
      )}
      <SegmentedControl
        label={title}
        options={[
          { value: false, label: t('calendar.conflicts.skip') },
          { value: true, label: t(`calendar.conflicts.${kind}.accept`) },
        ]}
        value={isAccepted}
        style={{ backgroundColor: colors.trackOnTint }}
        onChange={onChange}
      />
    </NoticeCard>
  );
}
