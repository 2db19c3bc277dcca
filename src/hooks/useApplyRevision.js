import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { isInDeviceCalendar } from '../domain/drafts/updates';
import { applyRevision, replaceSource } from '../domain/revisions/applying';
import { isFileKind } from '../domain/sources';
import { useCalendarOperation } from './useCalendarOperation';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * Returns `[applyChanges(changes), isApplying]`. `earlier` takes the changes and the source of
 * `revised`, which is then deleted, and Review opens on `earlier`.
 */
export function useApplyRevision({ earlier, revised, today }) {
  const { t } = useTranslation();
  const { createUuid, files, haptics } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useShowToast();
  const runCalendarOperation = useCalendarOperation();

  function showResult(changeCount, { failedCount, blockedCount, duplicateCount }) {
    const count = failedCount + blockedCount + duplicateCount;
    if (count > 0) {
      const causeName = count === duplicateCount ? 'duplicate' : 'unsaved';
      showToast({ message: t(`revision.result.${causeName}`, { count }), isError: true });
      return;
    }
    const changedResultName = earlier.drafts.some(isInDeviceCalendar) ? 'saved' : 'exported';
    const resultName = changeCount === 0 ? 'merged' : changedResultName;
    haptics.playSuccess();
    showToast({ message: t(`revision.result.${resultName}`, { count: changeCount }) });
  }

  const [applyChanges, isApplying] = useExclusiveAction(async (changes) => {
    const result = await runCalendarOperation(earlier.id, (dependencies) =>
      applyRevision(earlier, { revised, changes, today, createUuid }, dependencies),
    );
    await store.captures.updateRecord(earlier.id, (stored) => replaceSource(stored, revised));
    navigation.popTo('Review', { captureId: earlier.id });
    await store.captures.deleteRecord(revised.id);
    if (isFileKind(earlier.sourceKind) && earlier.sourceUri !== revised.sourceUri) {
      await files.deleteSource(earlier.sourceUri);
    }
    showResult(changes.length, result);
  });

  // Back is blocked while applying, because popTo would replace whichever screen was on top.
  usePreventRemove(isApplying, ({ data }) => {
    if (data.action.type === 'POP_TO') {
      navigation.dispatch(data.action);
    }
  });

  return [applyChanges, isApplying];
}
