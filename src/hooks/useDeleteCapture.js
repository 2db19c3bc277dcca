import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { isInDeviceCalendar } from '../domain/drafts/updates';
import { getErrorCode } from '../domain/errors';
import { isFileKind } from '../domain/sources';
import { formatCaptureTitle } from './useCaptureTitle';
import { useRemoveFromCalendar } from './useRemoveFromCalendar';

function buildDialogContent(capture, t) {
  const title = formatCaptureTitle(capture, t);
  const savedCount = capture.drafts.filter(isInDeviceCalendar).length;
  if (savedCount === 0) {
    return {
      message: t('home.delete.message', { title }),
      actions: [{ value: 'captureOnly', label: t('common.delete'), variant: 'destructive' }],
    };
  }
  return {
    message: t('home.delete.savedMessage', { title, count: savedCount }),
    actions: [
      { value: 'captureOnly', label: t('home.delete.keepEvents'), variant: 'tinted' },
      { value: 'withEvents', label: t('home.delete.removeEvents'), variant: 'destructive' },
    ],
  };
}

// The events are deleted even then, and a capture that is deleted next needs no record of it.
function ignoreFullStorage(error) {
  if (getErrorCode(error) !== 'storage_full') {
    throw error;
  }
}

/**
 * Returns `deleteCapture(capture)`, which asks, deletes the capture with its source file, and
 * resolves to whether it did. Only `capture.id` is read. It rejects if a step fails.
 */
export function useDeleteCapture() {
  const { t } = useTranslation();
  const { files } = useServices();
  const store = useStore();
  const showDialog = useShowDialog();
  const removeFromCalendar = useRemoveFromCalendar();

  return async function deleteCapture({ id }) {
    const capture = await store.captures.getRecord(id);
    const choice = await showDialog({
      title: t('home.delete.title'),
      ...buildDialogContent(capture, t),
    });
    if (choice === null) {
      return false;
    }
    if (choice === 'withEvents') {
      await removeFromCalendar(id).catch(ignoreFullStorage);
    }
    if (isFileKind(capture.sourceKind)) {
      await files.deleteSource(capture.sourceUri);
    }
    // The record goes last, so that an interrupted deletion can be repeated.
    await store.captures.deleteRecord(id);
    return true;
  };
}
