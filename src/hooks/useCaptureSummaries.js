import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../context/queryKeys';
import { useStore } from '../context/StoreContext';
import {
  searchSummaries,
  summarizeCapture,
  summarizeCaptureForSearch,
} from '../domain/captureSummaries';

const RECENT_LIST = { name: 'recent', pageSize: 12, summarize: summarizeCapture };
const SEARCH_LIST = { name: 'search', pageSize: 48, summarize: summarizeCaptureForSearch };

function useSummaryPages({ name, pageSize, summarize }) {
  const store = useStore();
  const isFocused = useIsFocused();

  async function readPage({ pageParam }) {
    const page = await store.captures.listRecords({ cursor: pageParam, minCount: pageSize });
    return { ...page, records: page.records.map(summarize) };
  }

  const query = useInfiniteQuery({
    queryKey: [...queryKeys.captureList, name],
    queryFn: readPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Writes from another screen only mark the list stale; it is read once, on return.
    enabled: isFocused,
  });
  const pages = query.data?.pages ?? [];

  return {
    query,
    summaries: pages.flatMap((page) => page.records),
    unreadableCount: pages.reduce((count, page) => count + page.unreadableCount, 0),
    canReadNextPage: isFocused && query.hasNextPage && !query.isFetching && !query.isError,
  };
}

/** Returns capture `summaries`, newest first. `readNextPage()` appends older ones. */
export function useRecentCaptures() {
  const { canReadNextPage, ...list } = useSummaryPages(RECENT_LIST);

  function readNextPage() {
    if (canReadNextPage) {
      list.query.fetchNextPage();
    }
  }

  return { ...list, readNextPage };
}

/** Reads every page once and filters in memory, so that typing causes no storage read. */
export function useCaptureSearch(searchText) {
  const { query, summaries, canReadNextPage } = useSummaryPages(SEARCH_LIST);
  const { data, fetchNextPage } = query;

  useEffect(() => {
    if (canReadNextPage) {
      fetchNextPage();
    }
  }, [data, canReadNextPage, fetchNextPage]);

  return {
    query,
    summaries: searchSummaries(summaries, searchText),
    isComplete: query.isSuccess && !query.hasNextPage,
  };
}
