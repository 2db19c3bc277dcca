import AsyncStorage from '@react-native-async-storage/async-storage';

import { runStorageWrite } from './storageErrors';

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => runStorageWrite(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => runStorageWrite(() => AsyncStorage.removeItem(key)),
  clear: () => AsyncStorage.clear(),
};
