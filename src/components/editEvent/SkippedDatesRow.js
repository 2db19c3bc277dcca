import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { ListRow } from '../ui/ListRow';

export function SkippedDatesRow({ excludedDates, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const summary =
    excludedDates.length === 1
      ? formatShortDate(excludedDates[0])
      : t('editEvent.skippedDates.count', { count: excludedDates.length });

  return (
    <ListRow
      icon={CalendarMinus}
      title={t('editEvent.skippedDates.title')}
      value={summary}
      onPress={onPress}
    />
  );
}
