import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Day } from '@/shared/domain/calendar/calendar';
import type { EditTime } from '@/shared/domain/loans/editLoan';

import { readClock } from '../clock';
import {
  type AppData,
  assertWithinLimits,
  COLLECTION_NAMES,
  createEmptyUserData,
  USER_COLLECTION_NAMES,
} from '../storage/appData';
import type { KeyValueStorage } from '../storage/chunkedStorage';
import { createDatabase, type Database } from '../storage/database';

export interface AppState extends AppData {
  isLoaded: boolean;
  today: Day;
  /** The scenario chosen on Optimize. It is not stored. */
  selectedScenarioId: string | null;
}

export interface Transaction {
  time: EditTime;
  /** Persists `changes` atomically, then publishes them. The state is unchanged if it rejects. */
  commit(changes: Partial<AppData>): Promise<void>;
}

export interface AppStore extends StoreApi<AppState> {
  loadProblems: Database['loadProblems'];
  load(): Promise<void>;
  /** Queues `work` behind all earlier writes, so it reads the latest state and runs alone. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** A transaction with one commit. */
  update(getChanges: (state: AppState, time: EditTime) => Partial<AppData>): Promise<void>;
  eraseUserData(): Promise<void>;
}

export function createAppStore(storage: KeyValueStorage, defaultCurrency: string): AppStore {
  const database = createDatabase(storage);
  const store = createStore<AppState>(() => ({
    ...createEmptyUserData(defaultCurrency),
    ledger: [],
    isLoaded: false,
    today: readClock().today,
    selectedScenarioId: null,
  }));
  let queueTail: Promise<unknown> = Promise.resolve();

  async function commit(changes: Partial<AppData>): Promise<void> {
    const modified = { ...changes };
    for (const name of COLLECTION_NAMES) {
      if (modified[name] === store.getState()[name]) delete modified[name];
    }
    if (Object.keys(modified).length === 0) return;
    assertWithinLimits(modified);
    await database.save(modified);
    store.setState(modified);
  }

  function transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      // A read may have failed only once. Retrying keeps a save from replacing intact data.
      const recoveredData = await database.load([...database.loadProblems.keys()]);
      const time = readClock();
      store.setState({ ...recoveredData, today: time.today });
      return work({ time, commit });
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    ...store,
    loadProblems: database.loadProblems,
    transact,
    load: async () =>
      store.setState({ ...(await database.load(COLLECTION_NAMES)), isLoaded: true }),
    update: (getChanges) => transact(({ time }) => commit(getChanges(store.getState(), time))),
    eraseUserData: () =>
      transact(async () => {
        await database.erase(USER_COLLECTION_NAMES);
        store.setState(createEmptyUserData(defaultCurrency));
      }),
  };
}
