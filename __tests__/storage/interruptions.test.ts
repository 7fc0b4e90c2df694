import { createRange } from '@/shared/domain/arrays';
import { getCreditBalance } from '@/shared/domain/credits/ledger';
import { recoverCreditsAtLaunch } from '@/shared/lib/state/creditActions';
import { addLoan, deleteLoan, editLoan } from '@/shared/lib/state/loanActions';
import { lockRun, runOptimization } from '@/shared/lib/state/runActions';
import { takeRefinance } from '@/shared/lib/state/scenarioActions';
import { replaceUserData } from '@/shared/lib/state/settingsActions';

import {
  createMemoryStorage,
  FORMATTER,
  getStoredData,
  openStore,
  setToday,
} from '../support/memoryStorage';
import { addCredits, addDraftRun, addLockedRun, FAMILY, SQUEEZED } from '../support/samples';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'fixed' }));

const TRACKED = addCredits(addLockedRun(FAMILY, { paidUntil: '2027-03-01' }), 2);
const { id, ...mortgageDetails } = FAMILY.loans[0];

const ACTIONS = [
  ['adding a loan', TRACKED, (store) => addLoan(store, mortgageDetails)],
  [
    'editing a balance',
    TRACKED,
    (store) => editLoan(store, id, { ...mortgageDetails, balance: 1000 }),
  ],
  ['deleting a loan', TRACKED, (store) => deleteLoan(store, id)],
  ['running', TRACKED, (store) => runOptimization(store, FORMATTER)],
  ['locking', addDraftRun(FAMILY), (store) => lockRun(store, 'run-1')],
  [
    'taking a refinance',
    addLockedRun(SQUEEZED, { scenario: SQUEEZED.scenarios[0] }),
    (store) => takeRefinance(store, 'run-1'),
  ],
  ['restoring a backup', TRACKED, (store) => replaceUserData(store, SQUEEZED)],
  ['resetting', TRACKED, (store) => store.eraseUserData()],
];

/** A charge and its refund leave rows behind, so the ledger is compared by its balance. */
async function readAfterRestart(storage) {
  storage.shouldFailWrite = () => false;
  const store = await openStore(storage);
  await recoverCreditsAtLaunch(store, undefined);
  return { ...getStoredData(store), ledger: getCreditBalance(store.getState().ledger) };
}

beforeEach(() => setToday('2027-03-01'));

describe.each([
  ['one write fails', (writeIndex, failingIndex) => writeIndex === failingIndex],
  ['the app is killed at a write', (writeIndex, failingIndex) => writeIndex >= failingIndex],
])('when %s', (_, isFailing) => {
  test.each(ACTIONS)(
    '%s is applied whole if it resolves, and not at all if it rejects',
    async (_name, data, runAction) => {
      const before = await readAfterRestart(createMemoryStorage(data));
      const healthyStorage = createMemoryStorage(data);
      await runAction(await openStore(healthyStorage));
      const after = await readAfterRestart(healthyStorage);
      expect(after).not.toEqual(before);

      for (const failingIndex of createRange(0, healthyStorage.writeCount - 1)) {
        const storage = createMemoryStorage(data);
        storage.shouldFailWrite = (_key, writeIndex) => isFailing(writeIndex, failingIndex);
        const [{ status }] = await Promise.allSettled([runAction(await openStore(storage))]);
        expect(await readAfterRestart(storage)).toEqual(status === 'fulfilled' ? after : before);
      }
    },
  );
});

test('a save after an interrupted action is not undone by its journal', async () => {
  const storage = createMemoryStorage(TRACKED);
  storage.shouldFailWrite = (key) => key === 'downslope/entries';
  await deleteLoan(await openStore(storage), id);
  storage.shouldFailWrite = () => false;
  await addLoan(await openStore(storage), { ...mortgageDetails, name: 'Added later' });

  const { loans, entries } = await readAfterRestart(storage);
  expect(loans.at(-1).name).toBe('Added later');
  expect(entries.filter((entry) => entry.loanId === id)).toEqual([]);
});
