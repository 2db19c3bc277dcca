import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetFrame } from '../ui/SheetFrame';
import { SeriesDateList } from './SeriesDateList';

/** Skips or restores each date of a series. Its virtualised list must not be in a ScrollView. */
export function SkippedDatesSheet({ ref, capture, form }) {
  const { t } = useTranslation();
  const doneButton = <Button label={t('common.done')} onPress={() => ref.current.dismiss()} />;

  return (
    <Sheet ref={ref}>
      <SheetFrame title={t('editEvent.skippedDates.title')} footer={doneButton}>
        <SeriesDateList capture={capture} form={form} />
      </SheetFrame>
    </Sheet>
  );
}
