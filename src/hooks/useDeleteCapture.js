import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { isFileKind } from '../domain/sources';
import { formatCaptureTitle } from './useCaptureTitle';

/**
 * Returns `deleteCapture(capture)`, which asks, deletes the capture with its source file, and
 * resolves to whether it did. Only `capture.id` is read. It rejects if a step fails.
 */
export function useDeleteCapture() {
  const { t } = useTranslation();
  const { files } = useServices();
  const store = useStore();
  const showDialog = useShowDialog();

  return async function deleteCapture({ id }) {
    const capture = await store.captures.getRecord(id);
    const isConfirmed = await showDialog({
      title: t('home.delete.title'),
      message: t('home.delete.message', { title: formatCaptureTitle(capture, t) }),
      actions: [{ value: true, label: t('common.delete'), variant: 'destructive' }],
    });
    if (!isConfirmed) {
      return false;
    }
    if (isFileKind(capture.sourceKind)) {
      await files.deleteSource(capture.sourceUri);
    }
    await store.captures.deleteRecord(id);
    return true;
  };
}
