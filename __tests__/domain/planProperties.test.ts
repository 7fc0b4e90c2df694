import * as fc from 'fast-check';

import { getBudget } from '@/shared/domain/budget/budget';
import { buildRunFigures } from '@/shared/domain/figures/runFigures';
import { buildSteps } from '@/shared/domain/figures/steps';
import { MAX_AMOUNT } from '@/shared/domain/limits';
import { sumBalances } from '@/shared/domain/loans/totals';
import { addMoney, sumMoney } from '@/shared/domain/money/money';
import { previewPlan } from '@/shared/domain/plans/computePlan';
import {
  buildPlanSchedules,
  buildScheduleRows,
  groupRowsByYear,
  sumScheduleRows,
} from '@/shared/domain/plans/schedule';
import { runSchema } from '@/shared/domain/runs/run';

import { expandStrategies, findCounterexample, sampleRuns, SEED } from '../support/arbitraries';
import { buildInputs, buildLoan, buildOffer, buildRun } from '../support/builders';
import { listMonthTotals, listPlanStretches } from '../support/payments';

const plainRuns = sampleRuns(2000, { hasAdditions: false });
const runs = [...plainRuns, ...sampleRuns(300, { hasAdditions: true })];
const plans = expandStrategies(runs);

const getTotalPaid = (run) => addMoney(sumBalances(run.inputsSnapshot.loans), run.totalInterest);
const buildRows = (run) =>
  buildScheduleRows(buildPlanSchedules(run, run.inputsSnapshot.loans, run.inputsSnapshot.today));

test('the split sums to the total', () => {
  const isValid = (run) =>
    sumMoney(buildRunFigures(run).split, (line) => line.minimum + line.extra) === run.totalPayment;
  expect(findCounterexample(runs, isValid)).toBeUndefined();
});

test('no month passes the budget, one-off extras aside', () => {
  const isValid = (run) => {
    const budget = getBudget(run.inputsSnapshot.settings);
    return listMonthTotals(run).every(({ cents }) => cents / 100 <= budget);
  };
  expect(findCounterexample(plans, isValid)).toBeUndefined();
});

test('no loan gets under its minimum but in its last payment', () => {
  const isValid = (run) =>
    listPlanStretches(run).every(
      ({ loan, payment, isLastPayment }) => isLastPayment || payment >= loan.minPayment,
    );
  expect(findCounterexample(plans, isValid)).toBeUndefined();
});

test('the steps pay exactly the balances and the interest', () => {
  const isValid = (run) =>
    sumMoney(
      buildSteps(run),
      (step) => step.total * (step.lastMonthIndex - step.firstMonthIndex + 1),
    ) === getTotalPaid(run);
  expect(findCounterexample(runs, isValid)).toBeUndefined();
});

test('the yearly schedule adds up to the summary and ends at zero', () => {
  const isValid = (run) => {
    const totals = sumScheduleRows(groupRowsByYear(buildRows(run)));
    return (
      totals.payment === getTotalPaid(run) &&
      totals.interest === run.totalInterest &&
      totals.balance === 0
    );
  };
  expect(findCounterexample(runs, isValid)).toBeUndefined();
});

test('each monthly payment is its principal plus its interest, neither negative', () => {
  const isValid = (run) =>
    buildRows(run).every(
      ({ payment, principal, interest }) =>
        principal >= 0 && interest >= 0 && addMoney(principal, interest) === payment,
    );
  expect(findCounterexample(runs, isValid)).toBeUndefined();
});

test('at fixed rates avalanche never costs more than snowball, beyond a cent a loan', () => {
  const isValid = (run) => {
    const getInterest = (strategy) =>
      expandStrategies([run]).find((plan) => plan.strategy === strategy)?.totalInterest ?? Infinity;
    return getInterest('avalanche') <= getInterest('snowball') + 0.01 * run.allocations.length;
  };
  expect(findCounterexample(plainRuns, isValid)).toBeUndefined();
});

test('extreme inputs give a block or a storable run without negative figures', () => {
  const amount = fc.constantFrom(0, 0.01, 1, 999.99, 1e9, MAX_AMOUNT);
  const terms = {
    aprPct: fc.constantFrom(0, 0.001, 12, 99.99),
    termMonths: fc.constantFrom(1, 2, 480),
  };
  const loan = fc.record({
    ...terms,
    balance: amount,
    minPayment: amount,
    dueDay: fc.constantFrom(1, 7, 31),
    promo: fc.constantFrom(null, { aprPct: 0, endsOn: '2027-03-31' }),
  });
  const scenario = fc.option(fc.record({ ...terms, amount, fees: amount }), { freq: 2 });
  const settings = fc.record({
    monthlyCap: fc.constantFrom(null, 1000, MAX_AMOUNT),
    goal: fc.constantFrom('faster_payoff', 'lower_monthly'),
  });

  const property = fc.property(
    fc.array(loan, { minLength: 1, maxLength: 3 }),
    scenario,
    settings,
    (loans, offer, budget) => {
      const inputs = buildInputs({
        loans: loans.map((fields, index) => buildLoan({ ...fields, id: `L${index}` })),
        scenario: offer && buildOffer({ ...offer, loanIds: ['L0'] }),
        settings: budget,
      });
      fc.pre(previewPlan(inputs).plan !== null);
      const run = buildRun(inputs);
      expect(runSchema.parse(JSON.parse(JSON.stringify(run)))).toEqual(run);
      expect(
        Math.min(...run.allocations.flatMap(({ payment, interest }) => [payment, interest])),
      ).toBeGreaterThanOrEqual(0);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
