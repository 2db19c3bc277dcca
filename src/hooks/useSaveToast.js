import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { assertStepsCompleted } from '../domain/calendar/execution';
import { undoSave } from '../domain/calendar/saving';
import { summarizeSave } from '../domain/calendar/summary';
import { useCalendarOperation } from './useCalendarOperation';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns `showSaveToast(saveResult)`, which reports a completed save and offers Undo. */
export function useSaveToast(captureId) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const runCalendarOperation = useCalendarOperation();

  const [restoreDrafts] = useExclusiveAction(async (previousDrafts) => {
    const result = await runCalendarOperation(captureId, (dependencies) =>
      undoSave(previousDrafts, dependencies),
    );
    assertStepsCompleted(result, 'calendar_undo_failed');
    showToast({ message: t('calendar.result.undone') });
  });

  return function showSaveToast({ previousDrafts, completedDraftIds }) {
    const savedDrafts = previousDrafts.filter((draft) => completedDraftIds.includes(draft.id));
    const summary = summarizeSave(savedDrafts);
    const message = t(`calendar.result.${summary.kind}`, summary);
    if (summary.kind === 'none') {
      showToast({ message });
      return;
    }
    haptics.playSuccess();
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => restoreDrafts(previousDrafts) },
    });
  };
}
