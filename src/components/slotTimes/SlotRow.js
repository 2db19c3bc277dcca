import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShowDialog } from '../../context/DialogContext';
import { getSlotKind } from '../../domain/schedule/slots';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { spacing } from '../../theme/metrics';
import { FormRow } from '../form/FormRow';
import { RowButton } from '../form/RowButton';
import { DateTimeField } from '../ui/DateTimeField';
import { TextButton } from '../ui/TextButton';

const INITIAL_START_TIME = '08:00';

function formatSubtitle({ status, times }, t) {
  if (status === 'estimated') {
    return t('captureOptions.slots.estimated');
  }
  const endsNextDay = times !== null && times.endTime <= times.startTime;
  return endsNextDay ? t('captureOptions.slots.endsNextDay') : null;
}

/** `onChange` receives the times, or null for "not working". `clearAction` is a dialog action. */
export function SlotRow({ slot, errorCode, clearAction, onStartChange, onChange, onClear }) {
  const { t } = useTranslation();
  const { formatSlots } = useEventFormatters();
  const showDialog = useShowDialog();
  const { code, status, times } = slot;
  const name = formatSlots([code]);
  const notWorkingLabel = t(`captureOptions.slots.${getSlotKind([code])}.notWorking`);

  const [openMenu] = useExclusiveAction(async () => {
    const actions = [
      status !== 'not_working' && {
        value: 'not_working',
        label: notWorkingLabel,
        variant: 'tinted',
      },
      status !== 'estimated' && { value: 'clear', ...clearAction },
    ];
    const choice = await showDialog({ title: name, actions: actions.filter(Boolean) });
    if (choice === 'not_working') {
      onChange(null);
    } else if (choice === 'clear') {
      onClear();
    }
  });

  return (
    <FormRow title={name} subtitle={formatSubtitle(slot, t)} errorCode={errorCode}>
      <DateTimeField
        mode="time"
        label={t('captureOptions.slots.start', { name })}
        value={times?.startTime}
        initialValue={INITIAL_START_TIME}
        placeholder={status === 'unknown' ? t('editEvent.setTime') : notWorkingLabel}
        hasError={Boolean(errorCode)}
        onChange={onStartChange}
      />
      {times !== null && (
        <DateTimeField
          mode="time"
          label={t('captureOptions.slots.end', { name })}
          value={times.endTime}
          onChange={(endTime) => onChange({ ...times, endTime })}
        />
      )}
      {status === 'unknown' ? (
        <TextButton
          style={styles.notWorkingButton}
          label={notWorkingLabel}
          aria-label={t('common.labelledValue', { label: name, value: notWorkingLabel })}
          onPress={() => onChange(null)}
        />
      ) : (
        <RowButton
          icon={Ellipsis}
          label={t('captureOptions.slots.options', { name })}
          onPress={openMenu}
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  notWorkingButton: { marginRight: -spacing.md },
});
