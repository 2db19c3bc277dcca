import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { addDays, DAYS_PER_WEEK } from '../../domain/dates';
import { DateRow } from '../form/DateRow';
import { Card } from '../ui/Card';

// The picker of the last day opens this far after the first day, to save paging through months.
const TYPICAL_TERM_DAY_COUNT = 12 * DAYS_PER_WEEK;

export function TermDatesCard({ form, startTitle }) {
  const { t } = useTranslation();
  const { today } = useLocale();
  const { values, errors, setField } = form;

  return (
    <Card>
      <DateRow
        icon={CalendarDays}
        title={startTitle}
        value={values.startDate}
        initialValue={today}
        placeholder={t('captureOptions.term.chooseDate')}
        errorCode={errors.startDate}
        onChange={(startDate) => setField('startDate', startDate)}
      />
      <DateRow
        icon={CalendarX}
        title={t('captureOptions.term.lastDay')}
        value={values.endDate}
        initialValue={addDays(values.startDate ?? today, TYPICAL_TERM_DAY_COUNT)}
        placeholder={t('captureOptions.term.noLastDay')}
        clearLabel={t('editEvent.clearLastDay')}
        errorCode={errors.endDate}
        onChange={(endDate) => setField('endDate', endDate)}
      />
    </Card>
  );
}
