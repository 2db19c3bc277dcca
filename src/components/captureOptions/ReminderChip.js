import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { setReminder } from '../../domain/captures';
import { MINUTES_PER_DAY } from '../../domain/dates';
import { useUpdateCapture } from '../../hooks/useCapture';
import { OptionSheet } from '../ui/OptionSheet';
import { OptionChip } from './OptionChip';

const REMINDER_OPTIONS_MINUTES = [null, 0, 5, 10, 15, 30, 60, 120, MINUTES_PER_DAY];

export function ReminderChip({ capture }) {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const updateCapture = useUpdateCapture(capture.id);
  const sheetRef = useRef(null);
  const hasReminder = capture.reminderMinutes !== null;

  function formatReminder(minutes) {
    switch (minutes) {
      case null:
        return t('captureOptions.reminder.none');
      case 0:
        return t('captureOptions.reminder.atStart');
      case MINUTES_PER_DAY:
        return t('captureOptions.reminder.oneDay');
      default:
        return formatDuration(minutes);
    }
  }

  const options = REMINDER_OPTIONS_MINUTES.map((minutes) => {
    const time = formatReminder(minutes);
    return {
      value: minutes,
      label: minutes ? t('captureOptions.reminder.before', { time }) : time,
    };
  });

  return (
    <View>
      <OptionChip
        icon={hasReminder ? Bell : BellOff}
        name={t('captureOptions.reminder.title')}
        value={formatReminder(capture.reminderMinutes)}
        label={hasReminder ? undefined : t('captureOptions.reminder.title')}
        onPress={() => sheetRef.current.present()}
      />
      <OptionSheet
        ref={sheetRef}
        title={t('captureOptions.reminder.title')}
        message={t('captureOptions.reminder.message')}
        options={options}
        value={capture.reminderMinutes}
        onChange={(minutes) => updateCapture((stored) => setReminder(stored, minutes))}
      />
    </View>
  );
}
