import { createFormatter } from '@/shared/lib/i18n/formatter';
import { createAppStore } from '@/shared/lib/state/store';
import { COLLECTION_NAMES } from '@/shared/lib/storage/appData';

import { toStorageEntries } from './samples';

export const FORMATTER = createFormatter('en-US', 'USD');

/** An AsyncStorage whose reads and writes fail when its predicates say so. */
export function createMemoryStorage(data = {}) {
  const values = new Map(toStorageEntries(data));
  const storage = {
    values,
    writeCount: 0,
    shouldFailWrite: (_key, _writeIndex) => false,
    shouldFailRead: (_key) => false,
    async getItem(key) {
      if (storage.shouldFailRead(key)) throw new Error(`Read of "${key}" failed`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      countWrite(key);
      // Native storage holds UTF-8.
      values.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      countWrite(key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };

  function countWrite(key) {
    storage.writeCount += 1;
    if (storage.shouldFailWrite(key, storage.writeCount - 1)) {
      throw new Error(`Write of "${key}" failed`);
    }
  }

  return storage;
}

export async function openStore(storage) {
  const store = createAppStore(storage, 'USD');
  await store.load();
  return store;
}

export function getStoredData(store) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, store.getState()[name]]));
}

export function setToday(day) {
  jest.useFakeTimers({ now: new Date(`${day}T12:00:00`) });
}
