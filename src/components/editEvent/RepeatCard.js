import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import {
  canSetUntilDate,
  getRepeatOptionRule,
  listRepeatOptions,
  setFormRepeat,
} from '../../domain/drafts/form';
import { parseRepeatRule } from '../../domain/schedule/recurrence';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { DateRow } from '../form/DateRow';
import { Card } from '../ui/Card';
import { SelectRow } from '../ui/SelectRow';
import { SkippedDatesRow } from './SkippedDatesRow';

function useRepeatOptions(draft) {
  const { t } = useTranslation();
  const { formatFrequency, formatRepeat } = useEventFormatters();

  function formatOption(option) {
    if (option === 'none') {
      return t('editEvent.noRepeat');
    }
    if (option === 'week_numbers') {
      return formatRepeat(draft);
    }
    return formatFrequency(parseRepeatRule(getRepeatOptionRule(option, draft?.repeatRule)));
  }

  return listRepeatOptions(draft).map((option) => ({ value: option, label: formatOption(option) }));
}

export function RepeatCard({ capture, form, onSkippedDatesPress }) {
  const { t } = useTranslation();
  const { values, errors, originalDraft, editedDraft, setValues, setField } = form;
  const repeatOptions = useRepeatOptions(originalDraft);

  return (
    <Card>
      <SelectRow
        icon={Repeat}
        title={t('editEvent.fields.repeat')}
        options={repeatOptions}
        value={values.repeat}
        onChange={(repeat) => setValues(setFormRepeat(values, repeat, capture.term))}
      />
      {canSetUntilDate(values) && (
        <DateRow
          icon={CalendarX}
          title={t('editEvent.fields.until')}
          value={values.untilDate}
          initialValue={values.startDate}
          placeholder={t('editEvent.noEnd')}
          clearLabel={t('editEvent.clearLastDay')}
          errorCode={errors.untilDate}
          onChange={(untilDate) => setField('untilDate', untilDate)}
        />
      )}
      {editedDraft.repeatRule !== null && !errors.untilDate && (
        <SkippedDatesRow excludedDates={editedDraft.excludedDates} onPress={onSkippedDatesPress} />
      )}
    </Card>
  );
}
