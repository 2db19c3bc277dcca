import { AppError } from '../domain/errors';

const FORMAT_VERSION_KEY = 'formatVersion';

// The function at index i takes the storage service and converts format i + 1 to format i + 2.
// It runs again if the app is killed part-way, so it must be idempotent.
const MIGRATIONS = [];

export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const storedValue = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedValue === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }

  const storedVersion = Number(storedValue);
  if (storedVersion > currentVersion) {
    throw new AppError(
      'storage_version_unsupported',
      `storedVersion=${storedVersion} exceeds currentVersion=${currentVersion}`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](storage);
    await storage.setItem(FORMAT_VERSION_KEY, String(version + 1));
  }
}
