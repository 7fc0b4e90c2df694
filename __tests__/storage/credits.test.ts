import * as fc from 'fast-check';

import { computeRun } from '@/shared/domain/runs/computeRun';
import { rejectOnTimeout } from '@/shared/lib/async';
import {
  buyPack,
  recoverCreditsAtLaunch,
  restorePurchases,
} from '@/shared/lib/state/creditActions';
import { deleteRun, runOptimization } from '@/shared/lib/state/runActions';
import { selectCreditBalance } from '@/shared/lib/state/selectors';

import { SEED } from '../support/arbitraries';
import { TODAY } from '../support/builders';
import { createMemoryStorage, FORMATTER, openStore, setToday } from '../support/memoryStorage';
import { addCredits, changeSettings, TWO_LOANS } from '../support/samples';

jest.mock('@/shared/domain/runs/computeRun', () => {
  const actual = jest.requireActual('@/shared/domain/runs/computeRun');
  return { ...actual, computeRun: jest.fn(actual.computeRun) };
});

const SINGLE_CREDIT = 'downslope.credits.1';

beforeEach(() => setToday(TODAY));

test('a run that throws is refunded with its runId', async () => {
  const store = await openStore(createMemoryStorage(addCredits(TWO_LOANS, 1)));
  computeRun.mockImplementationOnce(() => {
    throw new Error('Engine failure');
  });
  await expect(runOptimization(store, FORMATTER)).rejects.toMatchObject({ code: 'runRefunded' });
  const [, spend, refund] = store.getState().ledger;
  expect([spend, refund]).toMatchObject([
    { kind: 'spend', delta: -1 },
    { kind: 'spend', delta: 1, runId: spend.runId },
  ]);
});

test('a blocked run writes nothing', async () => {
  const storage = createMemoryStorage(
    addCredits(changeSettings(TWO_LOANS, { monthlyCap: 300 }), 1),
  );
  await expect(runOptimization(await openStore(storage), FORMATTER)).rejects.toMatchObject({
    code: 'runBlocked',
  });
  expect(storage.writeCount).toBe(0);
});

test.each([
  ['deleting the run', deleteRun],
  ['a reset', (store) => store.eraseUserData()],
])('%s triggers no refund', async (_, removeRun) => {
  const storage = createMemoryStorage(addCredits(TWO_LOANS, 2));
  const store = await openStore(storage);
  await removeRun(store, await runOptimization(store, FORMATTER));
  const restartedStore = await openStore(storage);
  await recoverCreditsAtLaunch(restartedStore, undefined);
  expect(selectCreditBalance(restartedStore.getState())).toBe(1);
});

/** A phone whose operations overlap, and a store that confirms purchases only when told to. */
async function createSimulatedPhone() {
  const confirmedPurchases = [];
  const openPaymentSheets = [];
  const billing = {
    purchase: () => new Promise((resolve) => openPaymentSheets.push(resolve)),
    restore: async () => [...confirmedPurchases],
  };
  let storage = createMemoryStorage(TWO_LOANS);
  let store = await openStore(storage);
  const startOperation = (operation) => void operation.catch(() => undefined);

  return {
    startPurchase: () =>
      startOperation(rejectOnTimeout(buyPack(store, billing, SINGLE_CREDIT), 15_000)),
    startRestore: () => startOperation(restorePurchases(store, billing)),
    startRun: () => startOperation(runOptimization(store, FORMATTER)),
    expireTimeouts: () => jest.advanceTimersByTime(15_000),
    confirmPurchase() {
      if (openPaymentSheets.length === 0) return;
      confirmedPurchases.push({
        transactionId: `t${confirmedPurchases.length}`,
        productId: SINGLE_CREDIT,
      });
      openPaymentSheets.shift()(confirmedPurchases.at(-1));
    },
    failNextWrite() {
      const failingIndex = storage.writeCount;
      storage.shouldFailWrite = (_key, writeIndex) => writeIndex === failingIndex;
    },
    async restartApp() {
      // The killed app keeps the old storage object, so its later writes are lost.
      const persistedValues = storage.values;
      storage = createMemoryStorage();
      persistedValues.forEach((value, key) => storage.values.set(key, value));
      store = await openStore(storage);
      await recoverCreditsAtLaunch(store, billing);
    },
    getTotals: () => ({
      paidFor: confirmedPurchases.length,
      held: store.getState().ledger.reduce((sum, row) => sum + row.delta, 0),
      runCount: store.getState().runs.length,
    }),
  };
}

test('no interleaving loses, doubles or invents a credit', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'startPurchase',
      'confirmPurchase',
      'startRestore',
      'startRun',
      'expireTimeouts',
      'failNextWrite',
      'restartApp',
    ),
    microtaskCount: fc.nat(60),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      const phone = await createSimulatedPhone();
      for (const { action, microtaskCount } of steps) {
        await phone[action]();
        for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      }
      await phone.restartApp();
      const { paidFor, held, runCount } = phone.getTotals();
      expect(held).toBeGreaterThanOrEqual(0);
      expect(held + runCount).toBe(paidFor);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});
