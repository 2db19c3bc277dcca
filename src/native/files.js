import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../domain/errors';
import { encodeUprightImage, selectSaveFormat } from './imageEncoder';
import { runStorageWrite } from './storageErrors';

const namesCreatedSinceLaunch = new Set();

// The path of the document directory changes with each iOS update, so records hold only names.
function getSourcesDirectory() {
  return new Directory(Paths.document, 'sources');
}

function getSourceFile(fileName) {
  return new File(getSourcesDirectory(), fileName);
}

export function getExistingFile(uri) {
  const file = new File(uri);
  if (!file.exists) {
    throw new AppError('source_missing', `No file at uri=${uri}`);
  }
  return file;
}

export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

async function storeSource(extension, writeFile) {
  const destination = getSourceFile(`${randomUUID()}.${extension}`);
  namesCreatedSinceLaunch.add(destination.name);
  try {
    await runStorageWrite(async () => {
      getSourcesDirectory().create({ idempotent: true });
      await writeFile(destination);
    });
  } catch (error) {
    deleteIfExists(destination);
    throw error;
  }
  return destination.name;
}

function clearCacheDirectory() {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      // The cache also holds entries that the system owns or evicts concurrently.
      console.warn(`Cannot delete cache entry name=${entry.name}`, error);
    }
  }
}

export const files = {
  getByteCount: async (uri) => getExistingFile(uri).size,
  readBase64: async (uri) => getExistingFile(uri).base64(),
  getSourceUri: (fileName) => getSourceFile(fileName).uri,
  deleteSource: async (fileName) => deleteIfExists(getSourceFile(fileName)),

  async listEarlierSources() {
    const directory = getSourcesDirectory();
    const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
    return fileNames.filter((fileName) => !namesCreatedSinceLaunch.has(fileName));
  },

  async importImage(uri) {
    const original = getExistingFile(uri);
    const format = selectSaveFormat(original);
    return storeSource(format, async (destination) => {
      const encodedFile = new File(await encodeUprightImage(original.uri, format));
      await encodedFile.move(destination);
    });
  },

  async importPdf(uri) {
    const original = getExistingFile(uri);
    return storeSource('pdf', (destination) => original.copy(destination));
  },

  async writeCacheFile(fileName, content, encoding = 'utf8') {
    const file = new File(Paths.cache, fileName);
    await runStorageWrite(() => file.write(content, { encoding }));
    return file.uri;
  },

  async deleteCacheFile(uri) {
    // A picker's `uri` outside the cache is the user's own file.
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfExists(new File(uri));
    }
  },

  async deleteAllFiles() {
    deleteIfExists(getSourcesDirectory());
    clearCacheDirectory();
  },
};
