import { sumBy } from '../arrays';
import type { MonthIndex } from '../calendar/calendar';
import { MAX_AMOUNT } from '../limits';
import { addMoney, fromCents, toCents } from '../money/money';
import { simulateWithoutSearch } from '../plans/computePlan';
import type { PlanInputs } from '../plans/plan';
import { fromPlanMonth, toPlanMonth } from '../plans/planCalendar';
import { createPlanSetup, type PlanSetup, sumRequiredPayments } from '../plans/planSetup';
import type { Simulation } from '../plans/simulate';
import { applyScenario } from '../refinance/closing';

type DebtFreeByResult =
  | { kind: 'cap'; cap: number }
  | { kind: 'loan_cap'; loanName: string }
  | { kind: 'too_soon' | 'lean_months'; earliestMonthIndex: MonthIndex };

function simulateWithCap(setup: PlanSetup, cap: number): Simulation {
  const budgetCents = toCents(cap) - toCents(setup.settings.bufferAmount);
  return simulateWithoutSearch({ ...setup, policy: { ...setup.policy, budgetCents } });
}

/** Returns what keeps even the largest cap from clearing the loans by `targetMonth`. */
function findObstacle(setup: PlanSetup, targetMonth: number): DebtFreeByResult | null {
  const { outcomes, lastMonth } = simulateWithCap(setup, MAX_AMOUNT);
  if (lastMonth <= targetMonth) return null;
  if (targetMonth < 1) {
    return { kind: 'too_soon', earliestMonthIndex: setup.calendar.firstMonthIndex };
  }

  const cappedOutcome = outcomes.find(
    ({ loan, payoffMonth }) => payoffMonth > targetMonth && loan.maximumCents !== Infinity,
  );
  if (cappedOutcome) return { kind: 'loan_cap', loanName: cappedOutcome.loan.source.name };
  return {
    kind: setup.policy.leanMonths.has(1) ? 'lean_months' : 'too_soon',
    earliestMonthIndex: fromPlanMonth(
      setup.calendar,
      lastMonth === Infinity ? targetMonth + 1 : lastMonth,
    ),
  };
}

/** Finds the smallest whole cap at which faster payoff clears every loan by the target month. */
export function findDebtFreeCap(
  inputs: PlanInputs,
  targetMonthIndex: MonthIndex,
): DebtFreeByResult {
  const setup = createPlanSetup(
    applyScenario(inputs),
    { ...inputs.settings, goal: 'faster_payoff' },
    inputs.today,
  );
  const targetMonth = toPlanMonth(setup.calendar, targetMonthIndex);
  const obstacle = findObstacle(setup, targetMonth);
  if (obstacle) return obstacle;

  const isSufficient = (cap: number): boolean =>
    simulateWithCap(setup, cap).lastMonth <= targetMonth;
  let insufficientCap =
    Math.ceil(addMoney(sumRequiredPayments(setup), inputs.settings.bufferAmount)) - 1;
  let sufficientCap =
    insufficientCap + Math.ceil(fromCents(sumBy(setup.loans, (loan) => loan.balanceCents)));
  while (!isSufficient(sufficientCap)) sufficientCap = sufficientCap * 2 + 1;
  while (sufficientCap - insufficientCap > 1) {
    const middleCap = Math.floor((insufficientCap + sufficientCap) / 2);
    if (isSufficient(middleCap)) sufficientCap = middleCap;
    else insufficientCap = middleCap;
  }
  return { kind: 'cap', cap: sufficientCap };
}
