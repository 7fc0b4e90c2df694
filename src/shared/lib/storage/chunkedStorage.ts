import { createRange } from '@/shared/domain/arrays';

import { createId } from '../ids';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

// Android cannot read back a value over about 2 MB; a UTF-16 unit takes up to 3 bytes.
export const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_SEPARATOR = '#';
const MANIFEST_PATTERN = /^chunks:(\w+):(\d{1,4})$/;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    if (HIGH_SURROGATE.test(text.charAt(endIndex - 1))) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function listChunkKeys(key: string, storedValue: string | null): string[] {
  const [, generation, chunkCount = '0'] = MANIFEST_PATTERN.exec(storedValue ?? '') ?? [];
  return createRange(1, Number(chunkCount)).map(
    (index) => `${key}${CHUNK_SEPARATOR}${generation}.${index}`,
  );
}

/** Stores a long value as chunks. Its key gets the manifest last, so each write stays atomic. */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  async function removeUnusedChunks(key: string, usedKeys: readonly string[]): Promise<void> {
    for (const storedKey of await storage.getAllKeys()) {
      if (storedKey.startsWith(key + CHUNK_SEPARATOR) && !usedKeys.includes(storedKey)) {
        await storage.removeItem(storedKey);
      }
    }
  }

  return {
    async getItem(key) {
      const storedValue = await storage.getItem(key);
      const chunkKeys = listChunkKeys(key, storedValue);
      if (chunkKeys.length === 0) return storedValue;
      let text = '';
      for (const chunkKey of chunkKeys) {
        // NUL is invalid anywhere in JSON, so a lost chunk cannot pass as shorter data.
        text += (await storage.getItem(chunkKey)) ?? '\0';
      }
      return text;
    },

    async setItem(key, value) {
      const chunks = splitText(value);
      const storedValue = chunks.length > 1 ? `chunks:${createId()}:${chunks.length}` : value;
      const chunkKeys = listChunkKeys(key, storedValue);
      for (const [index, chunkKey] of chunkKeys.entries()) {
        await storage.setItem(chunkKey, chunks[index] ?? '');
      }
      await storage.setItem(key, storedValue);
      // The value is saved by now; the next write retries a failed cleanup.
      await removeUnusedChunks(key, chunkKeys).catch(() => undefined);
    },

    async removeItem(key) {
      await storage.removeItem(key);
      await removeUnusedChunks(key, []);
    },

    async getAllKeys() {
      return (await storage.getAllKeys()).filter((key) => !key.includes(CHUNK_SEPARATOR));
    },
  };
}
