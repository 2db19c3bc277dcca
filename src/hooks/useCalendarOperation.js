import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { AppError } from '../domain/errors';

/**
 * Returns `runCalendarOperation(captureId, operation)`, which resolves to the result of
 * `operation(dependencies)`. All operations in the app share one queue, so they cannot be nested.
 */
export function useCalendarOperation() {
  const { calendar } = useServices();
  const store = useStore();

  async function updateExistingCapture(captureId, applyUpdate) {
    const capture = await store.captures.updateRecord(captureId, applyUpdate);
    if (capture === null) {
      throw new AppError('capture_not_found', `captureId=${captureId} is deleted`);
    }
    return capture;
  }

  const { mutateAsync } = useMutation({
    scope: { id: 'calendar' },
    mutationFn: ({ captureId, operation }) =>
      operation({
        calendar,
        updateCapture: (applyUpdate) => updateExistingCapture(captureId, applyUpdate),
      }),
  });

  return function runCalendarOperation(captureId, operation) {
    return mutateAsync({ captureId, operation });
  };
}
