import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Clock8 from 'lucide-react-native/icons/clock-8';
import Globe from 'lucide-react-native/icons/globe';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { setFormAllDay, setFormStart, setFormStartTime } from '../../domain/drafts/form';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { useFormatTimeZone } from '../../hooks/useFormatTimeZone';
import { FormRow } from '../form/FormRow';
import { Card } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { SwitchRow } from '../ui/SwitchRow';

function StartRow({ form }) {
  const { t } = useTranslation();
  const { formatEventTime } = useEventFormatters();
  const { values, originalDraft, setValues } = form;
  const { allDay, hasUntimedSlots } = values;

  return (
    <FormRow
      icon={Clock}
      title={t('editEvent.fields.starts')}
      hint={hasUntimedSlots && formatEventTime(originalDraft)}
    >
      <DateTimeField
        mode="date"
        label={t('editEvent.fields.startDate')}
        value={values.startDate}
        onChange={(startDate) => setValues(setFormStart(values, { startDate }))}
      />
      {(!allDay || hasUntimedSlots) && (
        <DateTimeField
          mode="time"
          label={t('editEvent.fields.startTime')}
          value={hasUntimedSlots ? null : values.startTime}
          initialValue={values.startTime}
          placeholder={t('editEvent.setTime')}
          onChange={(startTime) => setValues(setFormStartTime(values, startTime))}
        />
      )}
    </FormRow>
  );
}

function EndRow({ form }) {
  const { t } = useTranslation();
  const { formatWarning } = useEventFormatters();
  const { values, errors, editedDraft, setField } = form;
  const hasDateError = values.endDate < values.startDate;
  const isDefaulted = editedDraft.warnings.includes('end_time_defaulted');

  return (
    <FormRow
      icon={Clock8}
      title={t('editEvent.fields.ends')}
      errorCode={errors.end}
      hint={isDefaulted && formatWarning('end_time_defaulted')}
    >
      <DateTimeField
        mode="date"
        label={t('editEvent.fields.endDate')}
        value={values.endDate}
        hasError={hasDateError}
        onChange={(endDate) => setField('endDate', endDate)}
      />
      {!values.allDay && (
        <DateTimeField
          mode="time"
          label={t('editEvent.fields.endTime')}
          value={values.endTime}
          hasError={Boolean(errors.end) && !hasDateError}
          onChange={(endTime) => setField('endTime', endTime)}
        />
      )}
    </FormRow>
  );
}

export function TimesCard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeZone = useFormatTimeZone();
  const { values, errors, setValues } = form;

  return (
    <Card>
      <SwitchRow
        icon={Sun}
        title={t('editEvent.fields.allDay')}
        value={values.allDay && !values.hasUntimedSlots}
        onChange={(allDay) => setValues(setFormAllDay(values, allDay))}
      />
      <StartRow form={form} />
      {!values.hasUntimedSlots && <EndRow form={form} />}
      {(!values.allDay || errors.timeZone) && (
        <FormRow
          icon={Globe}
          title={t('editEvent.timeZone.title')}
          value={formatTimeZone(values.timeZone)}
          errorCode={errors.timeZone}
          onPress={() => navigation.navigate('EventTimeZone', { timeZone: values.timeZone })}
        />
      )}
    </Card>
  );
}
