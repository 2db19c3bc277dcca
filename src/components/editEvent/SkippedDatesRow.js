import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetFrame } from '../ui/SheetFrame';
import { SeriesDateList } from './SeriesDateList';

/** Summarises the dates that a series leaves out, and opens a sheet to skip or restore each. */
export function SkippedDatesRow({ capture, form }) {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const sheetRef = useRef(null);
  const { excludedDates } = form.editedDraft;
  const title = t('editEvent.skippedDates.title');
  const summary =
    excludedDates.length === 1
      ? formatShortDate(excludedDates[0])
      : t('editEvent.skippedDates.count', { count: excludedDates.length });

  const doneButton = <Button label={t('common.done')} onPress={() => sheetRef.current.dismiss()} />;

  return (
    <>
      <ListRow
        icon={CalendarMinus}
        title={title}
        value={summary}
        onPress={() => sheetRef.current.present()}
      />
      <Sheet ref={sheetRef}>
        <SheetFrame title={title} footer={doneButton}>
          <SeriesDateList capture={capture} form={form} />
        </SheetFrame>
      </Sheet>
    </>
  );
}
