import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../context/queryKeys';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { AppError } from '../domain/errors';
import { isPendingItem } from '../domain/sharedItems';
import { importSourceFile } from '../domain/sourceFiles';
import { isFileKind } from '../domain/sources';
import { useReportedMutation } from './useErrorReporting';

/** Returns the `items` that wait in the Inbox, newest first, the `unreadableCount` and the `query`. */
export function usePendingItems() {
  const store = useStore();
  const query = useQuery({ queryKey: queryKeys.sharedItems, queryFn: store.sharedItems.listItems });
  const { items = [], unreadableCount = 0 } = query.data ?? {};

  return { query, items: items.filter(isPendingItem), unreadableCount };
}

/** Returns `addSharedItem(incomingItem)`, for an item of the `incomingShares` service. */
export function useAddSharedItem() {
  const { files, createUuid } = useServices();
  const store = useStore();

  return async function addSharedItem({ kind, uri, name, text, url, contentHash, errorCode }) {
    if (kind === 'unsupported') {
      throw new AppError(errorCode, `Incoming item has errorCode=${errorCode}`);
    }
    const item = { id: createUuid(), receivedAt: new Date().toISOString(), kind, contentHash };
    if (!isFileKind(kind)) {
      return store.sharedItems.addRecord({ ...item, text, url });
    }
    return importSourceFile({ kind, uri }, files, ({ fileName, pageCount }) =>
      store.sharedItems.addRecord({ ...item, fileUri: fileName, fileName: name, pageCount }),
    );
  };
}

/** Returns a stable `deleteSharedItem(item)`. */
export function useDeleteSharedItem() {
  const { files } = useServices();
  const store = useStore();

  const { mutate } = useReportedMutation(async (item) => {
    // Deleting the file first frees the space that the write may need.
    if (isFileKind(item.kind)) {
      await files.deleteSource(item.fileUri);
    }
    await store.sharedItems.closeItem(item.id, 'deleted');
  });

  return mutate;
}
