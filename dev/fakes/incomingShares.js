const EMPTY_ITEM = { uri: null, name: null, text: null, url: null };

export function createFakeIncomingShares(files) {
  const queuedShares = [];
  let activeListener = null;

  // The content stands in for its own hash: equal content gives an equal `contentHash`.
  function createItem({ kind, text, url, ...file }) {
    if (kind === 'text') {
      return { ...EMPTY_ITEM, kind, text, contentHash: text };
    }
    if (kind === 'link') {
      return { ...EMPTY_ITEM, kind, url, contentHash: url };
    }
    if (kind === 'unsupported') {
      return { ...EMPTY_ITEM, kind, name: file.name ?? null, contentHash: null };
    }
    const { uri, name } = files.addFile(file);
    return { ...EMPTY_ITEM, kind, uri, name, contentHash: files.getFile(uri).content };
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
