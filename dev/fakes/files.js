import { AppError } from '../../src/domain/errors';
import { createFaultInjector } from './faultInjector';

function getSourceUri(fileName) {
  return `file:///sources/${fileName}`;
}

export function createFakeFiles() {
  const filesByUri = new Map();
  const writeFaults = createFaultInjector(
    () => new AppError('storage_full', 'Injected file write failure'),
  );
  let importCount = 0;

  function getFile(uri) {
    if (!filesByUri.has(uri)) {
      throw new AppError('source_missing', `No file at uri=${uri}`);
    }
    return filesByUri.get(uri);
  }

  function putCacheFile(file) {
    const uri = `file:///cache/${encodeURIComponent(file.name)}`;
    filesByUri.set(uri, file);
    return uri;
  }

  async function importFile(uri, extension) {
    const file = getFile(uri);
    writeFaults.countCall();
    importCount += 1;
    const name = `source-${importCount}.${extension}`;
    filesByUri.set(getSourceUri(name), { ...file, name });
    return name;
  }

  return {
    /** `byteCount` simulates a large file without its content. */
    addFile({ name, base64 = btoa(encodeURIComponent(name)), byteCount }) {
      return { uri: putCacheFile({ name, content: base64, byteCount }), name };
    },
    getFile,
    listUris: () => [...filesByUri.keys()],
    failNthWrite: writeFaults.scheduleFailure,

    async getByteCount(uri) {
      const { byteCount, content } = getFile(uri);
      return byteCount ?? atob(content).length;
    },
    readBase64: async (uri) => getFile(uri).content,
    importImage: (uri) => importFile(uri, 'jpg'),
    importPdf: (uri) => importFile(uri, 'pdf'),
    getSourceUri,
    async listEarlierSources() {
      const fileNames = [...filesByUri.values()].map((file) => file.name);
      return fileNames.filter((fileName) => filesByUri.has(getSourceUri(fileName)));
    },
    async deleteSource(fileName) {
      filesByUri.delete(getSourceUri(fileName));
    },
    async writeCacheFile(fileName, content) {
      writeFaults.countCall();
      return putCacheFile({ name: fileName, content });
    },
    async deleteCacheFile(uri) {
      filesByUri.delete(uri);
    },
    async deleteAllFiles() {
      filesByUri.clear();
    },
  };
}
