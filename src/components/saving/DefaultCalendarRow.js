import Calendar from 'lucide-react-native/icons/calendar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { findPreferredCalendar } from '../../domain/calendar/access';
import { useCalendarAccessQuery } from '../../hooks/useCalendarAccess';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';
import { CalendarList } from './CalendarList';

export function DefaultCalendarRow() {
  const { t } = useTranslation();
  const { defaultCalendarId } = useSettings();
  const updateSettings = useUpdateSettings();
  const accessQuery = useCalendarAccessQuery();
  const sheetRef = useRef(null);
  const calendar = findPreferredCalendar(accessQuery.data?.calendars ?? [], [defaultCalendarId]);

  async function selectCalendar(calendarId) {
    updateSettings({ defaultCalendarId: calendarId });
    await sheetRef.current.dismiss();
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={t('calendar.default.title')}
        value={calendar?.title ?? t('calendar.default.notSet')}
        onPress={() => sheetRef.current.present()}
      />
      <Sheet ref={sheetRef}>
        <SheetContent
          title={t('calendar.default.title')}
          message={calendar && t('calendar.default.message')}
        >
          <CalendarList
            accessQuery={accessQuery}
            selectedId={calendar?.id}
            onSelect={selectCalendar}
          />
        </SheetContent>
      </Sheet>
    </>
  );
}
