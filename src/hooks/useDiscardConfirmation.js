import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * Asks before a button or gesture leaves a screen that `hasUnsavedChanges`. Returns
 * `skipConfirmation()`, to be called before navigating away once the changes are stored.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isSkippedRef = useRef(false);

  // Android's Back reaches the navigator until the dialog has finished opening.
  const [confirmDiscard] = useExclusiveAction(async (action) => {
    const isConfirmed = await showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      actions: [{ value: true, label: t('common.discard.confirm'), variant: 'destructive' }],
      cancelLabel: t('common.discard.cancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSkippedRef.current) {
      navigation.dispatch(data.action);
    } else {
      confirmDiscard(data.action);
    }
  });

  return function skipConfirmation() {
    isSkippedRef.current = true;
  };
}
