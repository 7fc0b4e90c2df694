import { toMonth } from '@/shared/domain/calendar/calendar';
import { buildAsTodayCurve } from '@/shared/domain/figures/balanceCurves';
import { buildComparison, findCheaperMethod } from '@/shared/domain/figures/comparison';
import { buildRunFigures } from '@/shared/domain/figures/runFigures';
import { previewPlan } from '@/shared/domain/plans/computePlan';
import { previewRefinance } from '@/shared/domain/refinance/preview';
import {
  findRunWithSameInputs,
  haveLoansChanged,
  switchStrategy,
} from '@/shared/domain/runs/runLifecycle';

import {
  buildInputs,
  buildLoan,
  buildLockedRun,
  buildOffer,
  buildRun,
  LOAN_A,
  LOAN_B,
  TODAY,
} from '../support/builders';

describe('figures', () => {
  test('the steps are dated instructions', () => {
    const steps = buildRunFigures(buildRun()).steps.map((step) => [
      toMonth(step.firstMonthIndex),
      toMonth(step.lastMonthIndex),
      ...step.payments.map(({ payment }) => payment),
    ]);
    expect(steps).toEqual([
      ['2027-01', '2028-05', 340, 160],
      ['2028-06', '2028-06', 3.51, 496.49],
      ['2028-07', '2029-04', 500],
      ['2029-05', '2029-05', 432.99],
    ]);
  });

  test('a lead-in over the budget gives the excess', () => {
    const loans = [
      { ...LOAN_A, dueDay: 5 },
      { ...LOAN_B, currentPayment: 600 },
    ];
    expect(buildRunFigures(buildRun(buildInputs({ loans }))).leadIn).toMatchObject({
      total: 600,
      overBudgetBy: 100,
    });
  });

  test('the cap rule reports the highest month', () => {
    const { ruleOutcomes } = buildRunFigures(
      buildRun(buildInputs({ settings: { bufferAmount: 50 } })),
    );
    expect(ruleOutcomes[0]).toMatchObject({ kind: 'cap', limit: 500, highestMonth: 450 });
  });

  test('an extra after the last payment is listed as unused', () => {
    const run = buildRun(buildInputs({ settings: { extras: [{ month: '2040-01', amount: 50 }] } }));
    expect(buildRunFigures(run).ruleOutcomes.at(-1)).toMatchObject({
      kind: 'one_off',
      total: null,
    });
  });

  test('snowball points to a cheaper avalanche', () => {
    const loans = [
      buildLoan({ balance: 1000, aprPct: 5, minPayment: 30 }),
      buildLoan({ id: 'B', balance: 4000, aprPct: 19, minPayment: 100 }),
    ];
    const run = buildRun(buildInputs({ loans, settings: { monthlyCap: 300, method: 'snowball' } }));
    expect(findCheaperMethod(run)).toEqual({ strategy: 'avalanche', saving: 150.86 });
  });

  test('a runaway baseline is cut off so that the plan stays readable', () => {
    const loans = [buildLoan({ aprPct: 30, minPayment: 0 })];
    const curve = buildAsTodayCurve(
      buildRun(buildInputs({ loans, settings: { monthlyCap: 126 } })),
    );
    expect(curve.at(-1).y).toBeLessThan(12_000);
  });

  test('a payment that rises under lower monthly says why', () => {
    const inputs = buildInputs({
      loans: [buildLoan({ minPayment: 0 })],
      settings: { goal: 'lower_monthly' },
    });
    expect(buildRunFigures(buildRun(inputs)).split[0].reason).toEqual({ kind: 'raised' });
  });

  test('Lowest cost is left out of the comparison without a promotion', () => {
    expect(buildComparison(buildRun()).map(({ key }) => key)).toEqual([
      'as_today',
      'avalanche',
      'snowball',
      'lower_monthly',
    ]);
  });
});

describe('Lowest cost', () => {
  test('opens two windows together when neither helps alone', () => {
    const loans = [
      buildLoan({
        id: 'A',
        balance: 3924.76,
        aprPct: 28.09,
        minPayment: 117,
        promo: { aprPct: 0, endsOn: '2027-03-28' },
      }),
      buildLoan({
        id: 'B',
        balance: 12781.53,
        aprPct: 26.87,
        minPayment: 406,
        promo: { aprPct: 3.69, endsOn: '2028-04-28' },
      }),
      buildLoan({
        id: 'C',
        balance: 10835.88,
        aprPct: 24,
        minPayment: 328,
        promo: { aprPct: 0, endsOn: '2028-05-28' },
      }),
      buildLoan({ id: 'D', balance: 9076.09, aprPct: 4.02, minPayment: 98.79 }),
    ];
    const exactOptimum = 702.16;
    const run = buildRun(
      buildInputs({ loans, settings: { monthlyCap: 2020, method: 'lowest_cost' } }),
    );
    expect(run.totalInterest).toBeLessThan(exactOptimum * 1.001);
  });

  test('handles a promotion that ends long after the last plan month', () => {
    const loans = [{ ...LOAN_A, promo: { aprPct: 0, endsOn: '9999-12-31' } }, LOAN_B];
    expect(
      buildRun(buildInputs({ loans, settings: { method: 'lowest_cost' } })).allocations[0].interest,
    ).toBe(0);
  });
});

describe('lifecycle', () => {
  test('switching strategy and back restores the plan', () => {
    const run = buildRun();
    expect(switchStrategy(switchStrategy(run, 'lower_monthly'), 'avalanche').allocations).toEqual(
      run.allocations,
    );
  });

  test('a locked run keeps its strategy', () => {
    expect(switchStrategy(buildLockedRun(), 'snowball').strategy).toBe('avalanche');
  });

  test.each([
    ['a later day before any due date', { today: '2027-01-14' }, true],
    ['another method', { settings: { method: 'snowball' } }, true],
    ['a day after a due date', { today: '2027-01-15' }, false],
    ['another cap', { settings: { monthlyCap: 501 } }, false],
    ['a scenario', { scenario: buildOffer() }, false],
  ])('an earlier run answers %s: %#', (_, overrides, isAnswered) => {
    expect(findRunWithSameInputs([buildRun()], buildInputs(overrides)) !== null).toBe(isAnswered);
  });

  test.each([
    ['a logged payment is not', [{ ...LOAN_A, balance: 4000 }, LOAN_B], false],
    ['an edit that was undone is not', [{ ...LOAN_A, revision: 2 }, LOAN_B], false],
    ['an edit is', [{ ...LOAN_A, balance: 4000, revision: 1 }, LOAN_B], true],
    ['a deletion is', [LOAN_A], true],
  ])('%s a change of loans', (_, loans, expected) => {
    expect(haveLoansChanged(buildRun(), loans)).toBe(expected);
  });
});

describe('refinance', () => {
  const loan = buildLoan({ balance: 10_000, aprPct: 12, termMonths: 36, minPayment: 332.14 });
  const previewOffer = (overrides) =>
    previewRefinance(
      buildOffer({
        loanIds: ['A'],
        amount: 10_000,
        aprPct: 9,
        termMonths: 72,
        fees: 200,
        ...overrides,
      }),
      [loan],
      TODAY,
    );

  test('a lead that is lost again is reported beside the quoted break-even', () => {
    expect(previewOffer()).toMatchObject({
      breakEvenMonth: 13,
      leadLostMonth: 19,
      quotedBreakEvenMonth: 2,
      lifetimeSaving: -1221.11,
    });
  });

  test('fees count towards cash at closing but do not lower the baseline', () => {
    expect(previewOffer({ amount: 7000 })).toMatchObject({
      cashAtClosing: 3200,
      interestBefore: 900.54,
    });
  });

  test('a scenario whose loan is gone cannot be run', () => {
    expect(
      previewPlan(buildInputs({ loans: [LOAN_A], scenario: buildOffer() })).blocks,
    ).toMatchObject([{ source: 'scenario' }]);
  });
});
