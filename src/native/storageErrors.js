import { Paths } from 'expo-file-system';

import { AppError } from '../domain/errors';
import { MAX_PDF_BYTE_COUNT } from '../domain/limits';

const STORAGE_FULL_MESSAGE_PATTERN = /ENOSPC|No space left|SQLITE_FULL|disk is full/i;

// iOS localises its messages, so free space below the largest source also counts as full.
function isStorageFull(error) {
  return (
    STORAGE_FULL_MESSAGE_PATTERN.test(error.message) ||
    Paths.availableDiskSpace < MAX_PDF_BYTE_COUNT
  );
}

/** Runs `write`, and reports a full disk or database as `storage_full`. */
export async function runStorageWrite(write) {
  try {
    return await write();
  } catch (error) {
    if (isStorageFull(error)) {
      throw new AppError('storage_full', `Write failed: ${error.message}`, { cause: error });
    }
    throw error;
  }
}
