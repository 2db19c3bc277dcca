import { Directory, Paths } from 'expo-file-system';

import { deleteIfExists } from './files';
import { observeShareIntents } from './shareIntentObserver';
import { createShareItems, deletePayloadFiles } from './sharePayload';

async function deliverShare({ payload, isColdStart }, listener) {
  const stagingDirectory = new Directory(Paths.cache, 'incoming-share');
  try {
    const items = await createShareItems(payload, stagingDirectory);
    await listener({ items, isColdStart });
  } finally {
    deleteIfExists(stagingDirectory);
    deletePayloadFiles(payload);
  }
}

export function createIncomingShares() {
  const queuedShares = [];
  let activeListener = null;
  let isObserving = false;
  let isDelivering = false;

  async function drainQueue() {
    if (isDelivering) {
      return;
    }
    isDelivering = true;
    while (activeListener !== null && queuedShares.length > 0) {
      try {
        await deliverShare(queuedShares.shift(), activeListener);
      } catch (error) {
        console.error('Delivery of an incoming share failed', error);
      }
    }
    isDelivering = false;
  }

  function enqueueShare(payload, { isColdStart }) {
    queuedShares.push({ payload, isColdStart });
    drainQueue();
  }

  return {
    subscribe(listener) {
      activeListener = listener;
      // Observation outlives the subscription, so a remount neither loses nor repeats a share.
      if (!isObserving) {
        isObserving = true;
        observeShareIntents(enqueueShare);
      }
      drainQueue();
      return () => {
        activeListener = null;
      };
    },
  };
}
