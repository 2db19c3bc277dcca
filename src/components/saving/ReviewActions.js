import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { listExportBlockers, listSaveBlockers } from '../../domain/blockers';
import { isSavedAndUnchanged } from '../../domain/calendar/planning';
import { summarizeSave } from '../../domain/calendar/summary';
import { listSelectedDrafts } from '../../domain/drafts/selection';
import { listUnsupportedExcludedDates } from '../../domain/export/googleCalendar';
import { useBlockerDialog } from '../../hooks/useBlockerDialog';
import { useRequestCalendarAccess } from '../../hooks/useCalendarAccess';
import { useEventExport } from '../../hooks/useEventExport';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { Button } from '../ui/Button';
import { CalendarPickerSheet } from './CalendarPickerSheet';
import { CompactActionRow } from './CompactActionRow';
import { ExportButtons } from './ExportButtons';
import { GoogleCalendarSheet } from './GoogleCalendarSheet';

function canOpenGoogleDirectly(drafts) {
  return drafts.length === 1 && listUnsupportedExcludedDates(drafts[0]).length === 0;
}

/** Review's footer. It sends the selection to a destination: `calendar`, `ics` or `google`. */
export function ReviewActions({ capture }) {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const { shareIcsFile, openInGoogleCalendar } = useEventExport(capture);
  const explainBlocker = useBlockerDialog(capture.id);
  const requestCalendarAccess = useRequestCalendarAccess();
  const isCompactHeight = useIsCompactHeight();
  const [openSheetName, setOpenSheetName] = useState(null);

  const drafts = listSelectedDrafts(capture);
  const summary = summarizeSave(drafts.filter((draft) => !isSavedAndUnchanged(draft)));
  const isSelectionSaved = drafts.length > 0 && summary.kind === 'none';

  const [sendSelection] = useExclusiveAction(async (destination) => {
    const [blocker] =
      destination === 'calendar'
        ? listSaveBlockers(capture, calendar)
        : listExportBlockers(capture);
    if (blocker) {
      await explainBlocker(blocker);
    } else if (destination === 'calendar') {
      await requestCalendarAccess();
      setOpenSheetName('calendar');
    } else if (destination === 'ics') {
      await shareIcsFile();
    } else if (canOpenGoogleDirectly(drafts)) {
      await openInGoogleCalendar(drafts[0]);
    } else {
      setOpenSheetName('google');
    }
  });

  function handleSheetClose(nextDestination) {
    setOpenSheetName(null);
    if (nextDestination !== null) {
      sendSelection(nextDestination);
    }
  }

  const saveAction = {
    icon: CalendarPlus,
    variant: isSelectionSaved ? 'tinted' : 'primary',
    label: t(`calendar.actions.${isSelectionSaved ? 'again' : summary.kind}`, summary),
    disabled: drafts.length === 0,
    onPress: () => sendSelection('calendar'),
  };

  return (
    <>
      {isCompactHeight ? (
        <CompactActionRow saveAction={saveAction} onExport={sendSelection} />
      ) : (
        <>
          <Button {...saveAction} />
          <ExportButtons disabled={saveAction.disabled} onSelect={sendSelection} />
        </>
      )}
      {openSheetName === 'calendar' && (
        <CalendarPickerSheet capture={capture} onClose={handleSheetClose} />
      )}
      {openSheetName === 'google' && (
        <GoogleCalendarSheet capture={capture} onClose={handleSheetClose} />
      )}
    </>
  );
}
