import { AppError } from '../errors';
import { createId } from '../ids';
import { type AppData, type CollectionName, COLLECTION_NAMES, COLLECTIONS } from './appData';
import { createChunkedStorage, type KeyValueStorage } from './chunkedStorage';
import { decodeCollection, encodeCollection } from './collection';
import { createJournaledStorage, type WriteBatch } from './journaledStorage';
import { parseJson } from './json';

type LoadProblem = 'unreadable' | 'newer';

export interface Database {
  readonly loadProblems: ReadonlyMap<CollectionName, LoadProblem>;
  /** Returns the collections that are stored and valid. Never writes and never rejects. */
  load(names: readonly CollectionName[]): Promise<Partial<AppData>>;
  /** Writes every collection in `changes`, or none. */
  save(changes: Partial<AppData>): Promise<void>;
  /** Removes the collections and their recovery copies. */
  erase(names: readonly CollectionName[]): Promise<void>;
}

function getStorageKey(name: CollectionName): string {
  return `downslope/${name}`;
}

function getRecoveryPrefix(name: CollectionName): string {
  return `downslope/recovered/${name}/`;
}

function serializeCollection<Name extends CollectionName>(name: Name, data: AppData[Name]): string {
  return JSON.stringify(encodeCollection(COLLECTIONS[name], data));
}

export function createDatabase(keyValueStorage: KeyValueStorage): Database {
  const storage = createJournaledStorage(createChunkedStorage(keyValueStorage));
  const loadProblems = new Map<CollectionName, LoadProblem>();

  async function loadCollection<Name extends CollectionName>(
    name: Name,
    target: Partial<AppData>,
  ): Promise<void> {
    const text = await storage.getItem(getStorageKey(name));
    loadProblems.delete(name);
    if (text === null) return;
    const result = decodeCollection(COLLECTIONS[name], parseJson(text));
    if (result.status === 'ok') target[name] = result.data;
    else loadProblems.set(name, result.status);
  }

  function assertWritable(name: CollectionName): void {
    if (loadProblems.get(name) === 'newer') throw new AppError('newerData', `collection "${name}"`);
  }

  async function commitBatch(batch: WriteBatch): Promise<void> {
    await storage.commit(batch);
    COLLECTION_NAMES.filter((name) => getStorageKey(name) in batch).forEach((name) =>
      loadProblems.delete(name),
    );
  }

  return {
    loadProblems,

    async load(names) {
      const data: Partial<AppData> = {};
      for (const name of names) {
        await loadCollection(name, data).catch(() => loadProblems.set(name, 'unreadable'));
      }
      return data;
    },

    async save(changes) {
      const batch: WriteBatch = {};
      for (const name of COLLECTION_NAMES) {
        const data = changes[name];
        if (data === undefined) continue;
        assertWritable(name);
        if (loadProblems.has(name)) {
          batch[getRecoveryPrefix(name) + createId()] = await storage.getItem(getStorageKey(name));
        }
        batch[getStorageKey(name)] = serializeCollection(name, data);
      }
      await commitBatch(batch);
    },

    async erase(names) {
      names.forEach(assertWritable);
      const recoveryKeys = (await storage.getAllKeys()).filter((key) =>
        names.some((name) => key.startsWith(getRecoveryPrefix(name))),
      );
      await commitBatch(
        Object.fromEntries(
          [...names.map(getStorageKey), ...recoveryKeys].map((key) => [key, null]),
        ),
      );
    },
  };
}
