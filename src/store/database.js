import { createSerialQueue } from '../domain/serialQueue';
import { migrateStorage } from './migrations';

/**
 * Serialises access to `storage`, so that concurrent read-modify-write operations lose no update
 * and none runs before the migrations have succeeded.
 */
export function createDatabase(storage) {
  const enqueueOperation = createSerialQueue();
  let isMigrated = false;

  function runOperation(operation) {
    return enqueueOperation(async () => {
      if (!isMigrated) {
        await migrateStorage(storage);
        isMigrated = true;
      }
      return operation(storage);
    });
  }

  function clearStorage() {
    return enqueueOperation(async () => {
      await storage.clear();
      isMigrated = false;
    });
  }

  return { runOperation, clearStorage };
}
