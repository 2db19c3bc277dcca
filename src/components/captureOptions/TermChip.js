import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { hasWeekNumberDrafts } from '../../domain/schedule/term';
import { OptionChip } from './OptionChip';

export function TermChip({ capture }) {
  const { t } = useTranslation();
  const { formatDateRange, formatShortDate } = useLocale();
  const navigation = useNavigation();
  const variant = hasWeekNumberDrafts(capture) ? 'weekNumbers' : 'weekly';

  function formatTerm({ startDate, endDate }) {
    return endDate === null
      ? t(`captureOptions.term.${variant}.openEnded`, { date: formatShortDate(startDate) })
      : formatDateRange(startDate, endDate);
  }

  return (
    <OptionChip
      icon={CalendarRange}
      name={t('captureOptions.term.title')}
      value={capture.term && formatTerm(capture.term)}
      prompt={t(`captureOptions.term.${variant}.prompt`)}
      onPress={() => navigation.navigate('Term', { captureId: capture.id })}
    />
  );
}
