import { sharedItemSchema } from '../domain/records';
import { createCaptureRepository } from './captureRepository';
import { createCollection } from './collection';
import { createDatabase } from './database';
import { createSettingsRepository } from './settingsRepository';

const INSTALL_ID_KEY = 'installId';

/** Creates the repositories over the storage service. `listeners` are told of every write. */
export function createStore({ storage, createUuid }, listeners = {}) {
  const database = createDatabase(storage);

  function getInstallId() {
    return database.runOperation(async () => {
      const storedInstallId = await storage.getItem(INSTALL_ID_KEY);
      if (storedInstallId) {
        return storedInstallId;
      }
      const installId = createUuid();
      await storage.setItem(INSTALL_ID_KEY, installId);
      return installId;
    });
  }

  async function deleteAllRecords() {
    await database.clearStorage();
    listeners.onClear?.();
  }

  return {
    captures: createCaptureRepository(database, (id, capture) =>
      listeners.onCaptureChange?.(id, capture),
    ),
    sharedItems: createCollection({
      database,
      name: 'sharedItem',
      schema: sharedItemSchema,
      timestampField: 'receivedAt',
      onChange: () => listeners.onSharedItemChange?.(),
    }),
    settings: createSettingsRepository(database, (settings) =>
      listeners.onSettingsChange?.(settings),
    ),
    getInstallId,
    deleteAllRecords,
  };
}
