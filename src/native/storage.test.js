import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');
});

it('reads stored values', async () => {
  expect(await storage.getItem('first')).toBe('1');
  expect(await storage.multiGet(['second'])).toEqual([['second', '2']]);
});

it('removes one key', async () => {
  await storage.removeItem('first');
  expect(await storage.getAllKeys()).toEqual(['second']);
});

it('clears every key', async () => {
  await storage.clear();
  expect(await storage.getAllKeys()).toEqual([]);
});

it('rejects with storage_full when the Android database is full', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full (code 13)'));
  await expect(storage.setItem('third', '3')).rejects.toMatchObject({ code: 'storage_full' });
});

it('rejects with storage_full for a localised error when the disk has no free space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(4096);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('宗卷空间不足'));
  await expect(storage.setItem('third', '3')).rejects.toMatchObject({ code: 'storage_full' });
});

it('keeps the stored value on Android in place of one that is too large to read back', async () => {
  const [result] = await Promise.allSettled([storage.setItem('first', '课'.repeat(700_000))]);

  expect([result.reason?.code, (await storage.getItem('first')).length]).toEqual(
    Platform.select({ android: ['record_too_large', 1], ios: [undefined, 700_000] }),
  );
});

it('rethrows any other error', async () => {
  const error = new Error('database is locked');
  AsyncStorage.setItem.mockRejectedValueOnce(error);
  await expect(storage.setItem('third', '3')).rejects.toBe(error);
});
