import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns an action that asks for confirmation, then deletes every record and file. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const { files } = useServices();
  const store = useStore();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  const [deleteAllData] = useExclusiveAction(async () => {
    const isConfirmed = await showDialog({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      actions: [{ value: true, label: t('settings.deleteAll.confirm'), variant: 'destructive' }],
    });
    if (isConfirmed) {
      await store.deleteAllRecords();
      await files.deleteAllFiles();
      showToast({ message: t('settings.deleteAll.done') });
    }
  });

  return deleteAllData;
}
