import { z } from 'zod';

import { recoverCreditsAtLaunch } from '@/shared/lib/state/creditActions';
import { addLoan } from '@/shared/lib/state/loanActions';
import { createChunkedStorage, MAX_CHUNK_LENGTH } from '@/shared/lib/storage/chunkedStorage';
import { decodeCollection } from '@/shared/lib/storage/collection';

import { LOAN_A } from '../support/builders';
import { createMemoryStorage, openStore } from '../support/memoryStorage';
import { TWO_LOANS } from '../support/samples';

const CORRUPT_TEXT = '{"version":1,"data":[{"id":';
const NEWER_TEXT = '{"version":2,"data":[]}';

async function openWithText(name, text) {
  const storage = createMemoryStorage(TWO_LOANS);
  storage.values.set(`downslope/${name}`, text);
  return { storage, store: await openStore(storage) };
}

describe('a corrupt collection', () => {
  test('starts empty while the others load', async () => {
    const { store } = await openWithText('loans', CORRUPT_TEXT);
    expect(store.getState()).toMatchObject({ loans: [], settings: { monthlyCap: 500 } });
    expect([...store.loadProblems]).toEqual([['loans', 'unreadable']]);
  });

  test('is not overwritten by the work at launch', async () => {
    const { store, storage } = await openWithText('ledger', CORRUPT_TEXT);
    await recoverCreditsAtLaunch(store, {
      restore: async () => [{ transactionId: 't1', productId: 'downslope.credits.1' }],
    });
    expect(storage.writeCount).toBe(0);
  });

  test('is copied aside when the user saves', async () => {
    const { store, storage } = await openWithText('loans', CORRUPT_TEXT);
    await addLoan(store, LOAN_A);
    expect([...storage.values]).toContainEqual([
      expect.stringContaining('recovered/loans/'),
      CORRUPT_TEXT,
    ]);
  });

  test('has its copy erased by a reset', async () => {
    const { store, storage } = await openWithText('loans', CORRUPT_TEXT);
    await addLoan(store, LOAN_A);
    await store.eraseUserData();
    expect([...storage.values]).toEqual([]);
  });
});

test('data whose read failed once is kept by the next save', async () => {
  const storage = createMemoryStorage(TWO_LOANS);
  storage.shouldFailRead = () => true;
  const store = await openStore(storage);
  storage.shouldFailRead = () => false;
  await addLoan(store, LOAN_A);
  expect(store.getState().loans).toHaveLength(3);
});

test('data that cannot be read, and so cannot be copied, is not overwritten', async () => {
  const storage = createMemoryStorage(TWO_LOANS);
  storage.shouldFailRead = (key) => key === 'downslope/loans';
  await expect(addLoan(await openStore(storage), LOAN_A)).rejects.toThrow(
    'Read of "downslope/loans" failed',
  );
  expect(storage.writeCount).toBe(0);
});

test('data from a newer version is left alone', async () => {
  const { store, storage } = await openWithText('loans', NEWER_TEXT);
  await expect(addLoan(store, LOAN_A)).rejects.toMatchObject({ code: 'newerData' });
  expect(storage.values.get('downslope/loans')).toBe(NEWER_TEXT);
});

test('migrations run in order from the stored version', () => {
  const collection = {
    schema: z.string(),
    migrations: ['b', 'c', 'd'].map((letter) => (text) => text + letter),
  };
  expect(decodeCollection(collection, { version: 2, data: 'ab' })).toEqual({
    status: 'ok',
    data: 'abcd',
  });
});

describe('a long value', () => {
  const LONG_TEXT = '住'.repeat(MAX_CHUNK_LENGTH - 1) + '🏠'.repeat(MAX_CHUNK_LENGTH);
  let storage;
  let chunkedStorage;

  beforeEach(async () => {
    storage = createMemoryStorage();
    chunkedStorage = createChunkedStorage(storage);
    await chunkedStorage.setItem('key', LONG_TEXT);
  });

  test('reads back whole', async () => {
    expect((await chunkedStorage.getItem('key')) === LONG_TEXT).toBe(true);
  });

  test('puts under 1 MB in any key', () => {
    expect(
      Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThan(1e6);
  });

  test('survives an interrupted replacement', async () => {
    storage.shouldFailWrite = (key) => key.endsWith('.2');
    await expect(chunkedStorage.setItem('key', 'x'.repeat(MAX_CHUNK_LENGTH * 2))).rejects.toThrow();
    expect((await chunkedStorage.getItem('key')) === LONG_TEXT).toBe(true);
  });

  test('leaves no chunk behind when it is replaced', async () => {
    await chunkedStorage.setItem('key', 'short');
    expect([...storage.values]).toEqual([['key', 'short']]);
  });
});
