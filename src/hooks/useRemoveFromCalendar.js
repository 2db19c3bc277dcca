import { assertStepsCompleted } from '../domain/calendar/execution';
import { removeFromCalendar } from '../domain/calendar/saving';
import { useCalendarOperation } from './useCalendarOperation';

/**
 * Returns `async removeFromCalendar(captureId, draftIds)`, which deletes the device events of those
 * drafts, or of all without `draftIds`. It rejects with an AppError if any of them remains.
 */
export function useRemoveFromCalendar() {
  const runCalendarOperation = useCalendarOperation();

  return async function removeCaptureEvents(captureId, draftIds) {
    const result = await runCalendarOperation(captureId, (dependencies) =>
      removeFromCalendar(draftIds, dependencies),
    );
    assertStepsCompleted(result, 'calendar_removal_failed');
  };
}
