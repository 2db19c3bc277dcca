import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { addBreak, moveDateRange, removeBreak, replaceBreak } from '../../domain/schedule/termForm';
import { FormRow } from '../form/FormRow';
import { RowButton } from '../form/RowButton';
import { Card } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { AddBreakRow } from './AddBreakRow';

function BreakRow({ number, dateRange, errorCode, onChange, onRemove }) {
  const { t } = useTranslation();

  return (
    <FormRow title={t('captureOptions.term.break.name', { number })} errorCode={errorCode}>
      <DateTimeField
        mode="date"
        label={t('captureOptions.term.break.start', { number })}
        value={dateRange.startDate}
        hasError={errorCode === 'break_outside_term'}
        onChange={(startDate) => onChange(moveDateRange(dateRange, startDate))}
      />
      <DateTimeField
        mode="date"
        label={t('captureOptions.term.break.end', { number })}
        value={dateRange.endDate}
        hasError={Boolean(errorCode)}
        onChange={(endDate) => onChange({ ...dateRange, endDate })}
      />
      <RowButton
        icon={CircleX}
        label={t('captureOptions.term.break.remove', { number })}
        onPress={onRemove}
      />
    </FormRow>
  );
}

export function BreaksCard({ form }) {
  const { today } = useLocale();
  const { values, errors, setValues } = form;

  return (
    <Card>
      {values.breaks.map((dateRange, index) => (
        <BreakRow
          key={index}
          number={index + 1}
          dateRange={dateRange}
          errorCode={errors[`breaks.${index}`]}
          onChange={(changedRange) => setValues(replaceBreak(values, index, changedRange))}
          onRemove={() => setValues(removeBreak(values, index))}
        />
      ))}
      <AddBreakRow
        initialDate={values.breaks.at(-1)?.endDate ?? values.startDate ?? today}
        onAdd={(date) => setValues(addBreak(values, date))}
      />
    </Card>
  );
}
