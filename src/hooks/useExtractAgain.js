import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useStore } from '../context/StoreContext';
import { countReplaceableEdits } from '../domain/extraction';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * Returns `extractAgain(participantName)`, which asks before replacing edited drafts and then opens
 * Extracting. The optional `participantName` selects a roster's row, and is remembered.
 */
export function useExtractAgain(capture) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const store = useStore();
  const showDialog = useShowDialog();

  function confirmReplacement(editedDraftCount) {
    return showDialog({
      title: t('review.replaceEdits.title'),
      message: t('review.replaceEdits.message', { count: editedDraftCount }),
      actions: [{ value: true, label: t('review.replaceEdits.confirm'), variant: 'destructive' }],
    });
  }

  const [extractAgain] = useExclusiveAction(async (participantName) => {
    const editedDraftCount = countReplaceableEdits(capture);
    if (editedDraftCount > 0 && !(await confirmReplacement(editedDraftCount))) {
      return;
    }
    if (participantName !== undefined) {
      await store.settings.updateSettings({ participantName });
    }
    // Extracting returns to the Review route directly below it.
    const openRoute = route.name === 'Review' ? navigation.navigate : navigation.replace;
    openRoute('Extracting', { captureId: capture.id, participantName });
  });

  return extractAgain;
}
