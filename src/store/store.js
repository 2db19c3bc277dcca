import { createCaptureRepository } from './captureRepository';
import { createDatabase } from './database';
import { findOrphanFiles } from './orphanFiles';
import { createSettingsRepository } from './settingsRepository';
import { createSharedItemRepository } from './sharedItemRepository';

const INSTALL_ID_KEY = 'installId';

/** Creates the repositories over the storage service. `listeners` are told of every write. */
export function createStore({ storage, createUuid }, listeners = {}) {
  const database = createDatabase(storage);
  const captures = createCaptureRepository(database, (id, capture) =>
    listeners.onCaptureChange?.(id, capture),
  );
  const sharedItems = createSharedItemRepository(database, captures, () =>
    listeners.onSharedItemChange?.(),
  );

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
    captures,
    sharedItems,
    settings: createSettingsRepository(database, (settings) =>
      listeners.onSettingsChange?.(settings),
    ),
    getInstallId,
    deleteAllRecords,
    findOrphanFiles: (fileNames) => findOrphanFiles(fileNames, { database, captures, sharedItems }),
  };
}
