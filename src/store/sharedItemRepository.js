import { sharedItemSchema } from '../domain/records';
import { closeSharedItem, isPendingItem } from '../domain/sharedItems';
import { createCollection } from './collection';

/**
 * An import is two writes: a capture with the item's id, then the closed item. The first one
 * decides, so an import that is interrupted between them is neither lost nor repeated.
 */
export function createSharedItemRepository(database, captures, onChange) {
  const { addRecord, updateRecord, deleteRecord, listRecords } = createCollection({
    database,
    name: 'sharedItem',
    schema: sharedItemSchema,
    timestampField: 'receivedAt',
    onChange,
  });

  function closeItem(id, state) {
    return updateRecord(id, (item) => closeSharedItem(item, state));
  }

  /** Call it once the capture is stored. It never rejects: `listItems` repeats a failed write. */
  function finishImport(id) {
    return closeItem(id, 'imported').catch(onChange);
  }

  async function recoverInterruptedImport(item, captureIds) {
    if (!isPendingItem(item) || !captureIds.includes(item.id)) {
      return item;
    }
    // The list must stay readable while storage is full.
    await Promise.allSettled([closeItem(item.id, 'imported')]);
    return closeSharedItem(item, 'imported');
  }

  /** Resolves to the readable `items` in every state, newest first, and the `unreadableCount`. */
  async function listItems() {
    const { records, unreadableCount } = await listRecords();
    const captureIds = await captures.listIds();
    const items = await Promise.all(
      records.map((item) => recoverInterruptedImport(item, captureIds)),
    );
    return { items, unreadableCount };
  }

  return { addRecord, deleteRecord, listRecords, closeItem, finishImport, listItems };
}
