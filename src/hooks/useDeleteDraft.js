import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useStore } from '../context/StoreContext';
import { deleteDraft } from '../domain/drafts/editing';
import { isInDeviceCalendar } from '../domain/drafts/updates';
import { useEventFormatters } from './useEventFormatters';
import { useExclusiveAction } from './useExclusiveAction';
import { useRemoveFromCalendar } from './useRemoveFromCalendar';

function listDeleteActions(isSaved, t) {
  if (!isSaved) {
    return [{ value: 'draftOnly', label: t('common.delete'), variant: 'destructive' }];
  }
  return [
    { value: 'draftOnly', label: t('home.delete.keepEvents'), variant: 'tinted' },
    { value: 'withEvents', label: t('home.delete.removeEvents'), variant: 'destructive' },
  ];
}

/** Returns `requestDeletion()`, which asks, deletes `draft`, and then calls `onDeleted`. */
export function useDeleteDraft(draft, onDeleted) {
  const { t } = useTranslation();
  const { formatEventTitle } = useEventFormatters();
  const store = useStore();
  const showDialog = useShowDialog();
  const removeFromCalendar = useRemoveFromCalendar();

  const [requestDeletion] = useExclusiveAction(async () => {
    const isSaved = isInDeviceCalendar(draft);
    const messageKey = isSaved ? 'editEvent.delete.savedMessage' : 'home.delete.message';
    const scope = await showDialog({
      title: draft.repeatRule ? t('editEvent.delete.seriesTitle') : t('editEvent.delete.title'),
      message: t(messageKey, { title: formatEventTitle(draft) }),
      actions: listDeleteActions(isSaved, t),
    });
    if (scope === null) {
      return;
    }
    if (scope === 'withEvents') {
      await removeFromCalendar(draft.captureId, [draft.id]);
    }
    await store.captures.updateRecord(draft.captureId, (stored) => deleteDraft(stored, draft.id));
    onDeleted();
  });

  return requestDeletion;
}
