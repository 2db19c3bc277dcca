import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../context/queryKeys';
import { useStore } from '../context/StoreContext';
import { useReportedMutation } from './useErrorReporting';

/** The query's `data` is the capture with its drafts, or null once it has been deleted. */
export function useCaptureQuery(captureId) {
  const store = useStore();

  return useQuery({
    queryKey: [...queryKeys.capture, captureId],
    queryFn: () => store.captures.getRecord(captureId),
  });
}

/** Returns a stable `updateCapture((capture) => updatedCapture, { onSuccess })`. */
export function useUpdateCapture(captureId) {
  const store = useStore();
  const { mutate } = useReportedMutation((applyUpdate) =>
    store.captures.updateRecord(captureId, applyUpdate),
  );

  return mutate;
}
