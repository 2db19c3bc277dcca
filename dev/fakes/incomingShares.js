import { EMPTY_SHARE_ITEM } from '../../src/native/shareKinds';

export function createFakeIncomingShares(files) {
  const queuedShares = [];
  let activeListener = null;

  // A text stands in for its own hash, and a file's name and length for the file's.
  function createItem({ kind, text, url, ...file }) {
    if (kind === 'text') {
      return { ...EMPTY_SHARE_ITEM, kind, text, contentHash: text };
    }
    if (kind === 'link') {
      return { ...EMPTY_SHARE_ITEM, kind, url, contentHash: url };
    }
    if (kind === 'unsupported') {
      return { ...EMPTY_SHARE_ITEM, kind, name: file.name ?? null, errorCode: 'unsupported_file' };
    }
    const { uri, name } = files.addFile(file);
    return { ...EMPTY_SHARE_ITEM, kind, uri, name, contentHash: `${name}:${file.base64?.length}` };
  }

  return {
    /** A share delivered before the app subscribes is a cold-start share. */
    async deliver(items) {
      const share = { items: items.map(createItem), isColdStart: activeListener === null };
      if (share.isColdStart) {
        queuedShares.push(share);
      } else {
        await activeListener(share);
      }
    },

    subscribe(listener) {
      activeListener = listener;
      queuedShares.splice(0).forEach((share) => listener(share));
      return () => {
        activeListener = null;
      };
    },
  };
}
