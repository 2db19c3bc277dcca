import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';

/**
 * Asks before a button or gesture leaves a screen that `hasUnsavedChanges`. Returns
 * `skipConfirmation()`, to be called before navigating away once the changes are stored.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isSkippedRef = useRef(false);

  function confirmDiscard() {
    return showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      actions: [{ value: true, label: t('common.discard.confirm'), variant: 'destructive' }],
      cancelLabel: t('common.discard.cancel'),
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSkippedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function skipConfirmation() {
    isSkippedRef.current = true;
  };
}
