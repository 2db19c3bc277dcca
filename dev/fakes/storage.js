import { AppError } from '../../src/domain/errors';
import { createFaultInjector } from './faultInjector';

export function createFakeStorage() {
  const valuesByKey = new Map();
  const writeFaults = createFaultInjector(
    () => new AppError('storage_full', 'Injected setItem failure'),
  );

  function getValue(key) {
    return valuesByKey.get(key) ?? null;
  }

  return {
    failNthWrite: writeFaults.scheduleFailure,

    getItem: async (key) => getValue(key),
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    async setItem(key, value) {
      writeFaults.countCall();
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
    async clear() {
      valuesByKey.clear();
    },
  };
}
