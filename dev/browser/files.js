import * as database from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../../src/domain/errors';
import { decodeBase64, readBlobAsBase64 } from './blobs';

async function validateImage(file) {
  try {
    const bitmap = await createImageBitmap(file);
    bitmap.close();
  } catch (error) {
    throw new AppError('unsupported_file', `Cannot decode image name=${file.name}`, {
      cause: error,
    });
  }
}

/** Files are object URLs. Sources are also kept in IndexedDB, so that they survive a reload. */
export async function loadBrowserFiles() {
  const filesByUri = new Map();
  const sourceUrisByName = new Map();

  function registerFile(file) {
    const uri = URL.createObjectURL(file);
    filesByUri.set(uri, file);
    return uri;
  }

  function unregisterFile(uri) {
    URL.revokeObjectURL(uri);
    filesByUri.delete(uri);
  }

  function getFile(uri) {
    if (!filesByUri.has(uri)) {
      throw new AppError('source_missing', `No file at uri=${uri}`);
    }
    return filesByUri.get(uri);
  }

  function getSourceUri(fileName) {
    return sourceUrisByName.get(fileName) ?? 'about:blank';
  }

  async function storeSource(uri, extension) {
    const original = getFile(uri);
    const fileName = `${createUuid()}.${extension}`;
    const source = new File([await original.arrayBuffer()], fileName, { type: original.type });
    await database.set(fileName, source);
    sourceUrisByName.set(fileName, registerFile(source));
    return fileName;
  }

  for (const [fileName, source] of await database.entries()) {
    sourceUrisByName.set(fileName, registerFile(source));
  }
  const earlierSourceNames = [...sourceUrisByName.keys()];

  return {
    registerFile,
    getFile,
    addFile({ name, base64 }) {
      return { uri: registerFile(new File([decodeBase64(base64)], name)), name };
    },

    getByteCount: async (uri) => getFile(uri).size,
    readBase64: async (uri) => readBlobAsBase64(getFile(uri)),
    async importImage(uri) {
      await validateImage(getFile(uri));
      return storeSource(uri, 'jpg');
    },
    importPdf: (uri) => storeSource(uri, 'pdf'),
    getSourceUri,
    listEarlierSources: async () => earlierSourceNames,
    async deleteSource(fileName) {
      await database.del(fileName);
      unregisterFile(getSourceUri(fileName));
    },
    async writeCacheFile(fileName, content, encoding) {
      const data = encoding === 'base64' ? decodeBase64(content) : content;
      return registerFile(new File([data], fileName));
    },
    deleteCacheFile: async (uri) => unregisterFile(uri),
    async deleteAllFiles() {
      await database.clear();
      [...filesByUri.keys()].forEach(unregisterFile);
    },
  };
}
