import { findDebtFreeCap } from '@/shared/domain/budget/debtFreeBy';
import { applyFix } from '@/shared/domain/budget/fixes';
import { findClearByFloor } from '@/shared/domain/budget/ruleConflicts';
import { evaluateWhatIf } from '@/shared/domain/budget/whatIf';
import { toMonth, toMonthIndex } from '@/shared/domain/calendar/calendar';
import { sumMoney } from '@/shared/domain/money/money';
import { getDebtFreeDate } from '@/shared/domain/plans/plan';

import { expandStrategies, findCounterexample, sampleRuns } from '../support/arbitraries';
import { listPlanStretches } from '../support/payments';

const runs = sampleRuns(500, { hasAdditions: true });
const plans = expandStrategies(runs);
const fasterPlans = plans.filter((plan) => plan.strategy !== 'lower_monthly');

/** A last payment may carry a leftover of under 5%. */
const isWithinLimit = ({ payment, isLastPayment }, limit) =>
  payment <= limit || (isLastPayment && payment < limit * 1.05);

test.each(['avalanche', 'snowball', 'lowest_cost', 'lower_monthly'])(
  'the sample covers %s',
  (strategy) => {
    expect(plans.filter((plan) => plan.strategy === strategy).length).toBeGreaterThan(200);
  },
);

test('a floor holds outside lean months and the last payment', () => {
  const isValid = (run) =>
    listPlanStretches(run).every(
      ({ rule, payment, startIndex, isLastPayment }) =>
        payment >= (rule.atLeast ?? 0) ||
        isLastPayment ||
        run.inputsSnapshot.settings.leanMonths.includes(toMonth(startIndex)),
    );
  expect(findCounterexample(plans, isValid)).toBeUndefined();
});

test('a loan cap holds', () => {
  const isValid = (run) =>
    listPlanStretches(run).every((stretch) =>
      isWithinLimit(stretch, stretch.rule.atMost ?? Infinity),
    );
  expect(findCounterexample(plans, isValid)).toBeUndefined();
});

test('a minimum-only loan gets no extra', () => {
  const isValid = (run) =>
    listPlanStretches(run).every(
      (stretch) => !stretch.rule.isMinimumOnly || isWithinLimit(stretch, stretch.loan.minPayment),
    );
  expect(findCounterexample(plans, isValid)).toBeUndefined();
});

test('a lean month without a one-off extra pays only minimums', () => {
  const isValid = (run) => {
    const { leanMonths, extras } = run.inputsSnapshot.settings;
    const leanIndexes = leanMonths
      .filter((month) => !extras.some((extra) => extra.month === month))
      .map(toMonthIndex);
    return listPlanStretches(run)
      .filter(({ startIndex, endIndex }) =>
        leanIndexes.some((index) => startIndex <= index && index < endIndex),
      )
      .every((stretch) => isWithinLimit(stretch, stretch.loan.minPayment));
  };
  expect(findCounterexample(fasterPlans, isValid)).toBeUndefined();
});

test('a clear-by date is met if any floor can meet it, and warned of if it is missed', () => {
  const isValid = ({ inputsSnapshot, allocations, warnings }) =>
    inputsSnapshot.settings.loanRules
      .filter((rule) => rule.clearBy !== null)
      .filter(
        (rule) =>
          toMonthIndex(allocations.find(({ loanId }) => loanId === rule.loanId).payoffDate) >
          toMonthIndex(rule.clearBy),
      )
      .every((rule) => {
        const loan = inputsSnapshot.loans.find(({ id }) => id === rule.loanId);
        const fasterInputs = {
          ...inputsSnapshot,
          settings: { ...inputsSnapshot.settings, goal: 'faster_payoff', extras: [] },
        };
        const isWarned = warnings.some(
          ({ code, loanId }) => code === 'clear_by_missed' && loanId === rule.loanId,
        );
        return isWarned && findClearByFloor(rule, loan, fasterInputs) === null;
      });
  expect(findCounterexample(plans, isValid)).toBeUndefined();
});

test('the what-if equals the paid run', () => {
  const isValid = (run) => {
    const { outcome } = evaluateWhatIf(run.inputsSnapshot);
    return (
      outcome.totalInterest === sumMoney(run.allocations, ({ interest }) => interest) &&
      outcome.debtFreeDate === getDebtFreeDate(run)
    );
  };
  expect(
    findCounterexample(
      runs.filter((run) => run.strategy !== 'lowest_cost'),
      isValid,
    ),
  ).toBeUndefined();
});

test('Lowest cost is never dearer or later than its what-if', () => {
  const isValid = (run) => {
    const { outcome } = evaluateWhatIf(run.inputsSnapshot);
    return (
      run.totalInterest <= outcome.totalInterest &&
      toMonthIndex(getDebtFreeDate(run)) <= toMonthIndex(outcome.debtFreeDate)
    );
  };
  expect(
    findCounterexample(
      runs.filter((run) => run.strategy === 'lowest_cost'),
      isValid,
    ),
  ).toBeUndefined();
});

test('the "debt-free by" cap meets the date and one unit less misses it', () => {
  const targetMonthIndex = toMonthIndex('2033-06');
  const isValid = ({ inputsSnapshot: inputs }) => {
    const meetsDate = (cap) => {
      const settings = applyFix(
        { ...inputs.settings, goal: 'faster_payoff' },
        { kind: 'set_cap', cap },
      );
      const { outcome } = evaluateWhatIf({ ...inputs, settings });
      return outcome !== null && toMonthIndex(outcome.debtFreeDate) <= targetMonthIndex;
    };
    const result = findDebtFreeCap(inputs, targetMonthIndex);
    return result.kind === 'cap'
      ? meetsDate(result.cap) && !meetsDate(result.cap - 1)
      : !meetsDate(1e9);
  };
  expect(findCounterexample(runs, isValid)).toBeUndefined();
});
