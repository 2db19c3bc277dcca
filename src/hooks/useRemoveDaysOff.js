import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { listSavedDaysOff } from '../domain/schedule/slots';
import { useRemoveFromCalendar } from './useRemoveFromCalendar';

/**
 * Returns `async removeDaysOff(capture)`, which asks before removing the saved events whose code now
 * means "not working". They are deselected, so no save would update them.
 */
export function useRemoveDaysOff() {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const removeFromCalendar = useRemoveFromCalendar();

  function confirmRemoval(count) {
    return showDialog({
      title: t('calendar.saved.confirmTitle', { count }),
      message: t('calendar.saved.daysOff', { count }),
      actions: [{ value: true, label: t('calendar.saved.remove'), variant: 'destructive' }],
      cancelLabel: t('calendar.saved.keep'),
    });
  }

  return async function removeDaysOff(capture) {
    const draftIds = listSavedDaysOff(capture).map((draft) => draft.id);
    if (draftIds.length > 0 && (await confirmRemoval(draftIds.length))) {
      await removeFromCalendar(capture.id, draftIds);
    }
  };
}
