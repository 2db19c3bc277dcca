/** Converts the raw payload of expo-share-intent to the share items of docs/services.md. */

import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { getErrorCode } from '../domain/errors';
import { deleteIfExists, getExistingFile } from './files';
import { classifySharedText, EMPTY_SHARE_ITEM, getSharedFileKind } from './shareKinds';
import { runStorageWrite } from './storageErrors';

function createUnsupportedItem(name, errorCode = 'unsupported_file') {
  return { ...EMPTY_SHARE_ITEM, kind: 'unsupported', name, errorCode };
}

async function createTextItem(sharedText) {
  const text = sharedText?.trim();
  if (!text) {
    return createUnsupportedItem(null);
  }
  const contentHash = await digestStringAsync(CryptoDigestAlgorithm.MD5, text);
  return { ...EMPTY_SHARE_ITEM, ...classifySharedText(text), contentHash };
}

// For a Safari page, `url` is document.baseURI, which a <base> element changes. app.json makes
// the extension add `pageUrl`.
function getPageUrl({ url, meta }) {
  return meta ? JSON.parse(meta).pageUrl : url;
}

async function createFileItem(sharedFile, stagingDirectory) {
  const name = sharedFile.fileName ?? null;
  const kind = getSharedFileKind(sharedFile);
  if (kind === 'unsupported') {
    return createUnsupportedItem(name);
  }
  try {
    // Android's `filePath` can be unreadable, or overwritten by another file of the same name.
    const original = getExistingFile(sharedFile.contentUri ?? sharedFile.path);
    const copy = new File(stagingDirectory, randomUUID());
    await runStorageWrite(async () => {
      stagingDirectory.create({ idempotent: true });
      await original.copy(copy);
    });
    return { ...EMPTY_SHARE_ITEM, kind, uri: copy.uri, name, contentHash: copy.md5 };
  } catch (error) {
    return createUnsupportedItem(name, getErrorCode(error));
  }
}

// Android appends an element that is not a file to a single-file array.
function listSharedFiles({ files = [] }) {
  return files.filter((file) => file?.contentUri || file?.path);
}

/** Copies each supported file of `payload` into `stagingDirectory`. */
export async function createShareItems(payload, stagingDirectory) {
  const sharedFiles = listSharedFiles(payload);
  if (sharedFiles.length > 0) {
    return Promise.all(sharedFiles.map((file) => createFileItem(file, stagingDirectory)));
  }
  const texts = payload.weburls?.map(getPageUrl) ?? [payload.text];
  return Promise.all(texts.map(createTextItem));
}

/** Deletes the copies that expo-share-intent made in the iOS App Group or the Android cache. */
export function deletePayloadFiles(payload) {
  for (const { path, filePath } of listSharedFiles(payload)) {
    if (path) {
      deleteIfExists(new File(path));
    } else if (`file://${filePath}`.startsWith(Paths.cache.uri)) {
      // Any other `filePath` is the user's own file.
      deleteIfExists(new File(Paths.cache, filePath.split('/').pop()));
    }
  }
}
