import { buildOffer, buildRule } from './builders';
import {
  addCredits,
  addDraftRun,
  addLockedRun,
  buildData,
  changeSettings,
  EMPTY_DATA,
  FAMILY,
  GRADUATE,
  LONG_NAMES,
  SQUEEZED,
} from './samples';

const PLANNED = addCredits(addDraftRun(FAMILY), 4);
const TRACKED = { data: addLockedRun(FAMILY, { paidUntil: '2027-06-10' }), today: '2027-06-10' };
const RULED = changeSettings(FAMILY, {
  loanRules: [
    buildRule('loan-1', { isMinimumOnly: true }),
    buildRule('loan-5', { clearBy: 'promo_end' }),
  ],
  extras: [{ month: '2027-04', amount: 2400 }],
  leanMonths: ['2027-08'],
});
const LONG_OFFER = buildOffer({
  name: 'W'.repeat(40),
  loanIds: ['loan-1', 'loan-2'],
  amount: 987_654_321,
  fees: 1_234_567,
  termMonths: 360,
});
const LONG = {
  data: addLockedRun(buildData(LONG_NAMES.loans, LONG_NAMES.settings, [LONG_OFFER]), {
    paidUntil: '2027-01-31',
  }),
  today: '2027-02-03',
};
const RESULT = '/optimize/run-1';

const openTab = (name) => (app) => app.openTab(name);
const pressButtons =
  (...names) =>
  async (app) => {
    for (const name of names) await app.pressButton(name);
  };

/** The states that the screenshots show and the accessibility tests check. */
export const SCREEN_STATES = [
  { name: 'welcome' },
  { name: 'dashboard-empty', data: EMPTY_DATA },
  { name: 'dashboard', data: FAMILY },
  { name: 'dashboard-locked', ...TRACKED },
  { name: 'dashboard-long-names', ...LONG },
  { name: 'loan-errors', data: EMPTY_DATA, path: '/loans/new', prepare: pressButtons('Save loan') },
  { name: 'loan-promotion', data: FAMILY, path: '/loans/loan-5' },
  { name: 'loan-delete', ...LONG, path: '/loans/loan-2', prepare: pressButtons('Delete loan') },
  {
    name: 'budget',
    data: FAMILY,
    path: '/budget',
    prepare: (app) => app.fillFields({ 'Monthly cap': '3200' }),
  },
  { name: 'budget-blocked', data: SQUEEZED, path: '/budget' },
  {
    name: 'budget-rules',
    data: RULED,
    path: '/budget',
    prepare: pressButtons(/^Rules for each loan/, /^Extras and lean/, /^Debt-free by/),
  },
  {
    name: 'budget-rule-sheet',
    data: RULED,
    path: '/budget',
    prepare: pressButtons(/^Rules for each loan/, /^Balance transfer/),
  },
  { name: 'optimize-empty', data: EMPTY_DATA, path: '/optimize' },
  { name: 'optimize', data: PLANNED, path: '/optimize' },
  { name: 'optimize-blocked', data: SQUEEZED, path: '/optimize' },
  { name: 'result-summary', data: PLANNED, path: RESULT },
  { name: 'result-steps', data: PLANNED, path: RESULT, prepare: openTab('Steps') },
  { name: 'result-compare', data: PLANNED, path: RESULT, prepare: openTab('Compare') },
  { name: 'result-deferred', data: addDraftRun(GRADUATE), path: RESULT },
  { name: 'result-refinance', data: addDraftRun(SQUEEZED, SQUEEZED.scenarios[1]), path: RESULT },
  {
    name: 'result-schedule',
    data: addDraftRun(SQUEEZED, SQUEEZED.scenarios[0]),
    path: RESULT,
    prepare: openTab('Steps'),
  },
  { name: 'result-long-names', ...LONG, path: RESULT },
  {
    name: 'result-long-schedule',
    data: addDraftRun(buildData(LONG_NAMES.loans.slice(1, 2), { goal: 'lower_monthly' })),
    path: RESULT,
    prepare: openTab('Steps'),
  },
  { name: 'result-long-compare', ...LONG, path: RESULT, prepare: openTab('Compare') },
  { name: 'refinance-empty', data: FAMILY, path: '/refinance' },
  { name: 'refinance', data: SQUEEZED, path: '/refinance' },
  { name: 'refinance-offer', data: SQUEEZED, path: '/scenarios/offer-2' },
  { name: 'refinance-long-names', ...LONG, path: '/refinance' },
  { name: 'progress-empty', data: FAMILY, path: '/progress' },
  { name: 'progress', ...TRACKED, path: '/progress' },
  { name: 'progress-behind', ...TRACKED, today: '2027-09-14', path: '/progress' },
  { name: 'progress-long-names', ...LONG, path: '/progress' },
  { name: 'history', ...TRACKED, path: '/progress/history' },
  { name: 'history-long-names', ...LONG, path: '/progress/history' },
  { name: 'log-payment', ...TRACKED, path: '/entries/new' },
  { name: 'report', data: PLANNED, path: '/report/run-1' },
  {
    name: 'report-options',
    data: addDraftRun(SQUEEZED, SQUEEZED.scenarios[0]),
    path: '/report/run-1',
    prepare: pressButtons('Options'),
  },
  { name: 'credits', data: PLANNED, path: '/credits' },
  { name: 'settings', data: FAMILY, path: '/settings' },
  { name: 'not-found', data: FAMILY, path: '/loans/deleted' },
];

const SETTLE_MS = 500;

export async function openScreenState(app, page, state) {
  await app.launch(state);
  await state.prepare?.(app);
  // Charts, lists and modals draw after layout, and give no event when they finish.
  await page.waitForTimeout(SETTLE_MS);
}
