import { z } from 'zod';

import type { KeyValueStorage } from './chunkedStorage';
import { parseJson } from './json';

const JOURNAL_KEY = 'downslope/journal';

const writeBatchSchema = z.record(z.string(), z.string().nullable());
/** New values by key. Null removes the key. */
export type WriteBatch = z.infer<typeof writeBatchSchema>;

interface JournaledStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  /** Applies all of `batch` or, if it rejects, none of it. */
  commit(batch: WriteBatch): Promise<void>;
}

/** Makes multi-key writes atomic with a write-ahead journal; `multiSet` is not atomic on iOS. */
export function createJournaledStorage(storage: KeyValueStorage): JournaledStorage {
  let journal: WriteBatch | null = null;

  async function readJournal(): Promise<WriteBatch> {
    journal ??= writeBatchSchema
      .catch({})
      .parse(parseJson((await storage.getItem(JOURNAL_KEY)) ?? '{}'));
    return journal;
  }

  async function applyBatch(batch: WriteBatch): Promise<void> {
    for (const [key, value] of Object.entries(batch)) {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    }
  }

  async function flushJournal(): Promise<void> {
    const batch = await readJournal();
    if (Object.keys(batch).length === 0) return;
    await applyBatch(batch);
    await storage.removeItem(JOURNAL_KEY);
    journal = {};
  }

  return {
    async getItem(key) {
      const journaledValue = (await readJournal())[key];
      return journaledValue === undefined ? storage.getItem(key) : journaledValue;
    },

    async getAllKeys() {
      return [...(await storage.getAllKeys()), ...Object.keys(await readJournal())];
    },

    async commit(batch) {
      await flushJournal();
      if (Object.keys(batch).length <= 1) return applyBatch(batch);
      await storage.setItem(JOURNAL_KEY, JSON.stringify(batch));
      journal = batch;
      // The batch is committed. Reads see it through the journal until a later flush succeeds.
      await flushJournal().catch(() => undefined);
    },
  };
}
