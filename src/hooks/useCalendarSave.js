import { useState } from 'react';

import { saveToCalendar } from '../domain/calendar/saving';
import { EMPTY_SAVE_RESULT, mergeSaveResults } from '../domain/calendar/summary';
import { useCalendarOperation } from './useCalendarOperation';
import { useExclusiveAction } from './useExclusiveAction';
import { useSaveChoices } from './useSaveChoices';
import { useSaveToast } from './useSaveToast';
import { useTrackEvent } from './useTrackEvent';

/**
 * Adds `saveSelection()` to useSaveChoices. A failed attempt and its retries count as one save,
 * whose state so far is `result`. `onComplete` is awaited before the toast is shown.
 */
export function useCalendarSave(capture, onComplete) {
  const [result, setResult] = useState(EMPTY_SAVE_RESULT);
  const [progress, setProgress] = useState(null);
  const saveChoices = useSaveChoices(capture, result.completedDraftIds);
  const runCalendarOperation = useCalendarOperation();
  const showSaveToast = useSaveToast(capture.id);
  const trackEvent = useTrackEvent();

  async function attemptSave() {
    try {
      return await runCalendarOperation(capture.id, (dependencies) =>
        saveToCalendar(saveChoices.choices, dependencies, setProgress),
      );
    } catch (error) {
      return { ...EMPTY_SAVE_RESULT, error };
    }
  }

  const [saveSelection, isSaving] = useExclusiveAction(async () => {
    const nextResult = mergeSaveResults(result, await attemptSave());
    if (result.completedDraftIds.length === 0 && nextResult.completedDraftIds.length > 0) {
      trackEvent('events_saved');
    }
    if (nextResult.error !== null) {
      setResult(nextResult);
      setProgress(null);
      // The cause can be a revoked permission or a deleted calendar.
      await Promise.all([saveChoices.accessQuery.refetch(), saveChoices.conflictsQuery.refetch()]);
      return;
    }
    await onComplete();
    showSaveToast(nextResult);
  });

  return { ...saveChoices, result, progress, saveSelection, isSaving };
}
