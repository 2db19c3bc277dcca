import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

/** The platform's picker, which is open while it is mounted. */
export function ThemedDateTimePicker({ mode, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const { uses24HourClock } = useLocale();

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      uses24HourClock={uses24HourClock}
      accentColor={colors.accent}
      backgroundColor={colors.card}
      colorScheme={colorScheme}
      doneLabel={t('common.done')}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
