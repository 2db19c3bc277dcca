import { useQuery } from '@tanstack/react-query';

import { useStore } from '../context/StoreContext';
import { canReviseEarlierCapture, findEarlierCapture } from '../domain/revisions/earlierCapture';

const PAGE_SIZE = 12;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

// One storage operation a page, so that rendering and writes run between pages.
async function searchStoredCaptures(capture, store, signal) {
  let cursor = null;
  do {
    await yieldToEventLoop();
    const page = await store.captures.listRecords({ cursor, minCount: PAGE_SIZE });
    const earlierCapture = findEarlierCapture(capture, page.records);
    if (earlierCapture !== null) {
      return earlierCapture;
    }
    cursor = page.nextCursor;
  } while (cursor !== null && !signal.aborted);
  return null;
}

/** Returns the capture that `capture` may be a new version of, or null while none is known. */
export function useEarlierCapture(capture) {
  const store = useStore();
  const isEnabled = canReviseEarlierCapture(capture);

  const { data = null } = useQuery({
    // The key omits the drafts, so that selecting or editing one starts no search.
    queryKey: ['earlierCapture', capture.id, capture.term, capture.extractedEvents],
    queryFn: ({ signal }) => searchStoredCaptures(capture, store, signal),
    enabled: isEnabled,
    gcTime: 0,
  });

  return isEnabled ? data : null;
}
