import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { AppError } from '../domain/errors';
import { runStorageWrite } from './storageErrors';

// Android stores a larger value, but cannot read it back through its 2 MiB CursorWindow.
const MAX_ANDROID_BYTE_COUNT = 2_000_000;

async function setItem(key, value) {
  if (
    Platform.OS === 'android' &&
    new TextEncoder().encode(value).length > MAX_ANDROID_BYTE_COUNT
  ) {
    const message = `The value of key=${key} exceeds MAX_ANDROID_BYTE_COUNT=${MAX_ANDROID_BYTE_COUNT}`;
    throw new AppError('record_too_large', message);
  }
  await runStorageWrite(() => AsyncStorage.setItem(key, value));
}

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem,
  removeItem: (key) => runStorageWrite(() => AsyncStorage.removeItem(key)),
  clear: () => AsyncStorage.clear(),
};
