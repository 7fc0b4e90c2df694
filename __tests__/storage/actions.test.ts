import { saveEntry } from '@/shared/lib/state/entryActions';
import { addLoan, deleteLoan, editLoan } from '@/shared/lib/state/loanActions';
import { deleteRun, lockRun, runOptimization } from '@/shared/lib/state/runActions';
import { saveScenario, takeRefinance } from '@/shared/lib/state/scenarioActions';
import { selectCurrentLoans } from '@/shared/lib/state/selectors';

import { createLimitsData } from '../../dev/samples/extremes';
import { buildEntry, buildOffer, buildRule, LOAN_A } from '../support/builders';
import { createMemoryStorage, FORMATTER, openStore, setToday } from '../support/memoryStorage';
import {
  addCredits,
  addDraftRun,
  addLockedRun,
  changeSettings,
  FAMILY,
  SQUEEZED,
  TIME,
  TWO_LOANS,
} from '../support/samples';

const TRACKED = addCredits(addLockedRun(TWO_LOANS, { paidUntil: '2028-01-07' }), 1);

const openData = (data) => openStore(createMemoryStorage(data));
const getLoans = (store) => selectCurrentLoans(store.getState());
const getStatuses = (store) => store.getState().runs.map((run) => run.status);
const editFirstLoan = (store, changes) =>
  editLoan(store, 'loan-1', { ...getLoans(store)[0], ...changes });

beforeEach(() => setToday('2028-01-07'));

test.each([
  ['adding a loan', 'stale', (store) => addLoan(store, LOAN_A)],
  ['changing a loan', 'stale', (store) => editFirstLoan(store, { aprPct: 19 })],
  ['deleting a loan', 'stale', (store) => deleteLoan(store, 'loan-1')],
  ['saving a loan unchanged', 'locked', (store) => editFirstLoan(store, {})],
  ['logging a payment', 'locked', (store) => saveEntry(store, buildEntry({ loanId: 'loan-1' }))],
])('%s leaves the plan %s', async (_, status, runAction) => {
  const store = await openData(TRACKED);
  await runAction(store);
  expect(getStatuses(store)).toEqual([status]);
});

test.each([
  [
    'locking a new plan a year later',
    async (store) => lockRun(store, await runOptimization(store, FORMATTER)),
  ],
  ['deleting the locked run', (store) => deleteRun(store, 'run-1')],
  ['changing a rate', (store) => editFirstLoan(store, { aprPct: 5 })],
])('%s leaves every balance and term as it was', async (_, runAction) => {
  const store = await openData(TRACKED);
  const before = getLoans(store).map(({ balance, termMonths }) => ({ balance, termMonths }));
  await runAction(store);
  expect(getLoans(store)).toMatchObject(before);
});

test('balances stay tracked when the settings were lost', async () => {
  const store = await openData({ ...TRACKED, settings: 'corrupt' });
  expect(getLoans(store)[0].balance).toBe(1621.38);
});

test('locking supersedes the earlier plan', async () => {
  const store = await openData(TRACKED);
  await lockRun(store, await runOptimization(store, FORMATTER));
  expect(getStatuses(store)).toEqual(['superseded', 'locked']);
});

test('a new run starts from the tracked balance and the counted-down term', async () => {
  const store = await openData(TRACKED);
  await runOptimization(store, FORMATTER);
  expect(store.getState().runs[1].inputsSnapshot.loans[0]).toMatchObject({
    balance: 1621.38,
    termMonths: 48,
  });
});

test('a draft whose loans changed cannot be locked', async () => {
  const store = await openData(addDraftRun(TWO_LOANS));
  await editFirstLoan(store, { balance: 1 });
  await expect(lockRun(store, 'run-1')).rejects.toMatchObject({ code: 'loansChanged' });
});

test('a balance typed between two payments of one day keeps its order', async () => {
  const store = await openData(TRACKED);
  await saveEntry(store, buildEntry({ id: 'first', loanId: 'loan-1', date: '2028-01-07' }));
  await editFirstLoan(store, { balance: 1000 });
  await saveEntry(
    store,
    buildEntry({ id: 'second', loanId: 'loan-1', date: '2028-01-07', amount: 100 }),
  );
  expect(getLoans(store)[0].balance).toBe(900);
});

test('deleting a loan removes its entries and rules', async () => {
  const store = await openData(
    changeSettings(TRACKED, { loanRules: [buildRule('loan-1', { atLeast: 200 })] }),
  );
  await deleteLoan(store, 'loan-1');
  const { entries, settings } = store.getState();
  expect([...entries, ...settings.loanRules].filter(({ loanId }) => loanId === 'loan-1')).toEqual(
    [],
  );
});

test('taking a refinance closes the old loans, adds the new one and keeps the plan locked', async () => {
  setToday('2027-01-08');
  const store = await openData(addLockedRun(SQUEEZED, { scenario: SQUEEZED.scenarios[0] }));
  await takeRefinance(store, 'run-1');
  expect(getLoans(store).map((loan) => loan.balance)).toEqual([0, 0, 0, 12_900, 22_600]);
  expect(getStatuses(store)).toEqual(['locked']);
});

test('concurrent saves are all kept', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  await Promise.all(['A', 'B', 'C'].map((name) => addLoan(store, { ...LOAN_A, name })));
  expect(getLoans(await openStore(storage)).map((loan) => loan.name)).toEqual(['A', 'B', 'C']);
});

test('a household’s run, with every strategy, is under 10 kB', async () => {
  const storage = createMemoryStorage(addCredits(FAMILY, 1));
  setToday('2027-01-07');
  await runOptimization(await openStore(storage), FORMATTER);
  expect(storage.values.get('downslope/runs').length).toBeLessThan(10_000);
});

describe('at the limits', () => {
  const scenarios = Array.from({ length: 50 }, (_, index) => ({
    ...SQUEEZED.scenarios[0],
    id: `offer-${index}`,
  }));
  const data = { ...createLimitsData(TIME), scenarios };

  test.each([
    ['loanLimit', (store) => addLoan(store, LOAN_A)],
    ['scenarioLimit', (store) => saveScenario(store, buildOffer({ loanIds: ['loan-1'] }))],
    ['entryLimit', (store) => saveEntry(store, buildEntry({ loanId: 'loan-1' }))],
  ])('one more record is refused with %s', async (code, runAction) => {
    await expect(runAction(await openData(data))).rejects.toMatchObject({ code });
  });
});
