import * as fc from 'fast-check';

import { getDueDate, shiftDay, toMonth, toMonthIndex } from '@/shared/domain/calendar/calendar';
import { calculateLevelPayment } from '@/shared/domain/loans/amortization';
import { fromCents, sumMoney } from '@/shared/domain/money/money';
import { previewPlan } from '@/shared/domain/plans/computePlan';

import { buildInputs, buildLoan, buildRule, buildRun } from './builders';

export const SEED = 20270107;

const FIRST_MONTH_INDEX = toMonthIndex('2027-01');
const createInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const createOccasional = (arbitrary) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });
const monthIndexArbitrary = createInteger(FIRST_MONTH_INDEX, FIRST_MONTH_INDEX + 24);

const loanSeedArbitrary = fc.record({
  balance: fc.oneof(createInteger(1, 300_000), createInteger(1, 40_000_000)).map(fromCents),
  aprPct: fc.integer({ min: 0, max: 36_000 }).map((thousandths) => thousandths / 1000),
  termMonths: fc.oneof(createInteger(1, 72), createInteger(1, 480)),
  dueDay: createInteger(1, 31),
  minimumPct: fc.constantFrom(0, 60, 100, 100, 100, 115),
  currentPct: fc.constantFrom(100, 100, 140),
  promoMonthIndex: createOccasional(monthIndexArbitrary),
  ruleKind: fc.constantFrom(null, null, null, 'atLeast', 'atMost', 'isMinimumOnly', 'clearBy'),
  rulePct: createInteger(100, 150),
});

function createLoanFromSeed(
  { balance, aprPct, termMonths, dueDay, minimumPct, currentPct, promoMonthIndex },
  index,
  hasAdditions,
) {
  const minPayment = fromCents(calculateLevelPayment(balance, aprPct, termMonths) * minimumPct);
  const promo =
    hasAdditions && promoMonthIndex ? { aprPct: 0, endsOn: getDueDate(promoMonthIndex, 20) } : null;
  return buildLoan({
    id: `L${index}`,
    balance,
    aprPct,
    termMonths,
    dueDay,
    minPayment,
    currentPayment: fromCents(minPayment * currentPct),
    promo,
  });
}

function createRuleFromSeed({ ruleKind, rulePct }, loan) {
  const amount = fromCents(loan.minPayment * rulePct);
  const clearBy = toMonth(FIRST_MONTH_INDEX + 4 + Math.round((loan.termMonths * 100) / rulePct));
  const valueByKind = { atLeast: amount, atMost: amount, isMinimumOnly: true, clearBy };
  return ruleKind ? [buildRule(loan.id, { [ruleKind]: valueByKind[ruleKind] })] : [];
}

/** With `hasAdditions`, the inputs have promotions, loan rules, extras and lean months. */
export function createInputsArbitrary({ hasAdditions }) {
  return fc
    .record({
      dayOffset: createInteger(0, 58),
      seeds: fc.array(loanSeedArbitrary, { minLength: 1, maxLength: 8 }),
      capPct: createInteger(100, 250),
      bufferAmount: fc.constantFrom(0, 25.5),
      goal: fc.constantFrom('faster_payoff', 'faster_payoff', 'lower_monthly'),
      method: fc.constantFrom('avalanche', 'snowball', 'lowest_cost'),
      extras: fc.array(
        fc.record({
          month: monthIndexArbitrary.map(toMonth),
          amount: createInteger(1, 500_000).map(fromCents),
        }),
        { maxLength: 2 },
      ),
      leanMonths: fc.uniqueArray(monthIndexArbitrary.map(toMonth), { maxLength: 3 }),
    })
    .map(({ dayOffset, seeds, capPct, extras, leanMonths, ...settings }) => {
      const loans = seeds.map((seed, index) => createLoanFromSeed(seed, index, hasAdditions));
      const loanRules = seeds.flatMap((seed, index) => createRuleFromSeed(seed, loans[index]));
      const monthlyCap = fromCents(
        sumMoney(loans, (loan) => loan.minPayment) * capPct + settings.bufferAmount * 100,
      );
      const additions = hasAdditions ? { extras, leanMonths, loanRules } : {};
      return buildInputs({
        today: shiftDay('2027-01-01', dayOffset),
        loans,
        settings: { ...settings, ...additions, monthlyCap },
      });
    });
}

/** Returns seeded runs. Properties share them, because a run costs far more than a check. */
export function sampleRuns(runCount, options) {
  const unblockedInputs = createInputsArbitrary(options).filter(
    (inputs) => previewPlan(inputs).plan !== null,
  );
  return fc
    .sample(unblockedInputs, { seed: SEED, numRuns: runCount })
    .map((inputs) => buildRun(inputs));
}

/** Returns each run once for each of its strategies. */
export function expandStrategies(runs) {
  return runs.flatMap((run) => [run, ...run.alternatives.map((plan) => ({ ...run, ...plan }))]);
}

/** Returns the inputs and strategy of the first run that fails `isValid`, or undefined. */
export function findCounterexample(runs, isValid) {
  const run = runs.find((candidate) => !isValid(candidate));
  return run && JSON.stringify({ strategy: run.strategy, ...run.inputsSnapshot });
}
