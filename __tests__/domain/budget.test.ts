import { pruneBudgetSettings } from '@/shared/domain/budget/budget';
import { findDebtFreeCap } from '@/shared/domain/budget/debtFreeBy';
import { applyFix, findFixes } from '@/shared/domain/budget/fixes';
import {
  findClearByFloor,
  findLeanMonthConflict,
  findRuleConflict,
} from '@/shared/domain/budget/ruleConflicts';
import { buildBudgetFit, evaluateWhatIf } from '@/shared/domain/budget/whatIf';
import { toMonthIndex } from '@/shared/domain/calendar/calendar';
import { previewPlan } from '@/shared/domain/plans/computePlan';

import { buildInputs, buildLoan, buildRule, buildRun, LOAN_A, LOAN_B } from '../support/builders';

const INTEREST_FREE_LOAN = buildLoan({ balance: 1200, aprPct: 0, minPayment: 20 });
const INTEREST_ONLY_LOAN = buildLoan({ balance: 6000, aprPct: 24, minPayment: 120 });

test.each([
  [500, { spare: 190, shortfall: 0, alertAmount: 450 }],
  [300, { spare: 0, shortfall: 10, alertAmount: 270 }],
])('the fit of minimums of 310 under a cap of %d', (monthlyCap, expected) => {
  const inputs = buildInputs({ settings: { monthlyCap } });
  expect(buildBudgetFit(evaluateWhatIf(inputs), inputs.settings)).toMatchObject(expected);
});

test.each([
  ['cap_required', { settings: { monthlyCap: null } }],
  [
    'minimums_exceed_budget',
    { settings: { bufferAmount: 100, loanRules: [buildRule('B', { atLeast: 300 })] } },
  ],
  ['below_minimum', { settings: { loanRules: [buildRule('A', { atMost: 100 })] } }],
  ['never_pays_off', { loans: [INTEREST_ONLY_LOAN], settings: { monthlyCap: 120 } }],
  [
    'never_pays_off',
    {
      loans: [INTEREST_ONLY_LOAN],
      settings: { loanRules: [buildRule('A', { isMinimumOnly: true })] },
    },
  ],
  ['near_cap', {}],
  ['near_cap', { settings: { extras: [{ month: '2027-01', amount: 75 }] } }],
  ['past_term', { loans: [LOAN_A, { ...LOAN_B, termMonths: 28 }] }],
  ['balance_grows', { loans: [LOAN_A, { ...LOAN_B, minPayment: 0 }] }],
])('every fix for %s removes that alert (%#)', (code, overrides) => {
  const inputs = buildInputs(overrides);
  const findAlert = (settings) =>
    evaluateWhatIf({ ...inputs, settings }).alerts.find((alert) => alert.code === code);
  const fixes = findFixes(findAlert(inputs.settings), inputs);
  expect(fixes).not.toHaveLength(0);
  expect(fixes.filter((fix) => findAlert(applyFix(inputs.settings, fix)))).toEqual([]);
});

describe('clear by', () => {
  const rule = buildRule('A', { clearBy: '2027-12' });
  const findFloor = (overrides) =>
    findClearByFloor(
      rule,
      INTEREST_FREE_LOAN,
      buildInputs({ loans: [INTEREST_FREE_LOAN], ...overrides }),
    );

  test('spreads the balance over the months left', () => {
    expect(findFloor()).toBe(100);
  });

  test('rises to make up for lean months', () => {
    expect(findFloor({ settings: { leanMonths: ['2027-03', '2027-12'] } })).toBe(116);
  });

  test('is worked out afresh on a later day', () => {
    expect(findFloor({ today: '2027-07-01' })).toBe(200);
  });

  test('can follow the end of the promotion', () => {
    const loans = [
      LOAN_A,
      { ...LOAN_B, balance: 3000, promo: { aprPct: 0, endsOn: '2027-10-31' } },
    ];
    const run = buildRun(
      buildInputs({ loans, settings: { loanRules: [buildRule('B', { clearBy: 'promo_end' })] } }),
    );
    expect(run.allocations[1]).toMatchObject({
      payment: 300,
      payoffDate: '2027-10-15',
      interest: 0,
    });
  });

  test('warns when the date has passed', () => {
    const { alerts } = evaluateWhatIf(
      buildInputs({ today: '2028-02-01', settings: { loanRules: [rule] } }),
    );
    expect(alerts).toContainEqual(
      expect.objectContaining({ code: 'clear_by_missed', targetMonth: '2027-12' }),
    );
  });

  test('refuses a lean month that leaves it no month', () => {
    const inputs = buildInputs({
      settings: { loanRules: [buildRule('A', { clearBy: '2027-01' })] },
    });
    expect(findLeanMonthConflict('2027-01', inputs)).toBe(LOAN_A);
  });
});

test.each([
  [{ atMost: 149.99 }, 'under_minimum'],
  [{ atLeast: 300, atMost: 200 }, 'under_floor'],
  [{ clearBy: '2027-06', atMost: 200 }, 'under_clear_by'],
  [{ clearBy: '2026-12' }, 'unreachable'],
  [{ atLeast: 200, atMost: 200 }, undefined],
])('the rule %j has the conflict %s', (fields, reason) => {
  expect(findRuleConflict(buildRule('A', fields), LOAN_A, buildInputs())?.reason).toBe(reason);
});

test.each([
  [
    { loanRules: [buildRule('B', { isMinimumOnly: true })] },
    '2028-01',
    { kind: 'loan_cap', loanName: 'Car' },
  ],
  [
    { leanMonths: ['2027-01', '2027-02'] },
    '2027-02',
    { kind: 'lean_months', earliestMonthIndex: toMonthIndex('2027-03') },
  ],
  [{}, '2026-12', { kind: 'too_soon', earliestMonthIndex: toMonthIndex('2027-01') }],
])('"debt-free by" names the obstacle in %j', (settings, month, expected) => {
  expect(findDebtFreeCap(buildInputs({ settings }), toMonthIndex(month))).toEqual(expected);
});

test.each([
  { aprPct: 120 },
  { termMonths: 0 },
  { dueDay: 32 },
  { balance: -1 },
  { minPayment: NaN },
  { aprPct: null },
])('a loan with %p is blocked as invalid', (fields) => {
  const { blocks } = previewPlan(buildInputs({ loans: [buildLoan(fields)] }));
  expect(blocks).toEqual([{ code: 'field_invalid', loanId: 'A', source: 'loan' }]);
});

test('past months drop away', () => {
  const { settings } = buildInputs({
    settings: { leanMonths: ['2026-12', '2027-01'], extras: [{ month: '2026-12', amount: 5 }] },
  });
  expect(pruneBudgetSettings(settings, [], '2027-01-31')).toMatchObject({
    leanMonths: ['2027-01'],
    extras: [],
  });
});
