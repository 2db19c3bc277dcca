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

  function createDependencies(captureId) {
    function requireCapture(capture) {
      if (capture === null) {
        throw new AppError('capture_not_found', `captureId=${captureId} is deleted`);
      }
      return capture;
    }

    return {
      calendar,
      readCapture: () => store.captures.getRecord(captureId).then(requireCapture),
      updateCapture: (update) =>
        store.captures.updateRecord(captureId, update).then(requireCapture),
    };
  }

  const { mutateAsync } = useMutation({
    scope: { id: 'calendar' },
    mutationFn: ({ captureId, operation }) => operation(createDependencies(captureId)),
  });

  return function runCalendarOperation(captureId, operation) {
    return mutateAsync({ captureId, operation });
  };
}
