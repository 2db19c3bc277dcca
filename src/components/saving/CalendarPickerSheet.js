import { useTranslation } from 'react-i18next';

import { useCalendarSave } from '../../hooks/useCalendarSave';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePresentedSheet } from '../../hooks/usePresentedSheet';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';
import { CalendarList } from './CalendarList';
import { ConfirmSaveButton } from './ConfirmSaveButton';
import { ConflictNotice } from './ConflictNotice';
import { ExportButtons } from './ExportButtons';
import { SaveFailureNotice } from './SaveFailureNotice';
import { UnboundedSeriesNotice } from './UnboundedSeriesNotice';

// Below a longer list, the notices would be scrolled out of view.
const MAX_CALENDAR_COUNT_ABOVE_NOTICES = 4;

/** Opens when mounted. `onClose` gets the export destination that was chosen instead, or null. */
export function CalendarPickerSheet({ capture, onClose }) {
  const { t } = useTranslation();
  const { sheetProps, closeSheet } = usePresentedSheet(onClose);
  const save = useCalendarSave(capture, closeSheet);
  const { accessQuery, calendar, result } = save;
  const error = result.error ?? save.conflictsQuery.error;
  const isListLong = accessQuery.data?.calendars.length > MAX_CALENDAR_COUNT_ABOVE_NOTICES;
  const areNoticesFirst = useIsCompactHeight() || isListLong;

  const notices = calendar && (
    <>
      {save.conflictGroups.map((group) => (
        <ConflictNotice key={group.kind} {...group} calendarTitle={calendar.title} />
      ))}
      <UnboundedSeriesNotice capture={capture} onBeforeNavigate={closeSheet} />
    </>
  );
  const alternatives = (
    <>
      <Text variant="secondary" color="secondaryText" align="center">
        {t('calendar.picker.alternatives')}
      </Text>
      <ExportButtons onSelect={closeSheet} />
    </>
  );

  return (
    <Sheet {...sheetProps} isDismissible={!save.isSaving}>
      <SheetContent
        title={t('calendar.picker.title')}
        footer={calendar ? <ConfirmSaveButton capture={capture} save={save} /> : alternatives}
      >
        {error && (
          <SaveFailureNotice
            error={error}
            failedCount={result.failedCount}
            savedCount={result.completedDraftIds.length}
          />
        )}
        {areNoticesFirst && notices}
        <CalendarList
          accessQuery={accessQuery}
          selectedId={calendar?.id}
          onSelect={save.selectCalendar}
        />
        {!areNoticesFirst && notices}
      </SheetContent>
    </Sheet>
  );
}
