import { compareDays, type Day } from '../calendar/calendar';
import { subtractMoney } from '../money/money';
import {
  calculateSaving,
  getDebtFreeDate,
  type Plan,
  STRATEGIES,
  type Strategy,
} from '../plans/plan';
import type { RunResult } from '../runs/run';

/** Null figures mean that a loan never clears at today's payment. */
export interface ComparisonOption {
  key: Strategy | 'as_today';
  payment: number;
  firstPayoffDate: Day | null;
  debtFreeDate: Day | null;
  totalInterest: number | null;
  saving: number | null;
}

function findFirstPayoffDate(loans: readonly { payoffDate: Day | null }[]): Day | null {
  return loans.flatMap((loan) => loan.payoffDate ?? []).sort(compareDays)[0] ?? null;
}

/** Returns the run's plans in a fixed order, whichever is chosen. */
export function listPlans(run: RunResult): Plan[] {
  return STRATEGIES.flatMap((strategy) =>
    [run, ...run.alternatives].filter((plan) => plan.strategy === strategy),
  );
}

/** Returns the cheapest other method, if it saves at least one whole unit on the same budget. */
export function findCheaperMethod(run: RunResult): { strategy: Strategy; saving: number } | null {
  const cheapestPlan = listPlans(run).reduce((cheapest, plan) =>
    plan.totalInterest < cheapest.totalInterest ? plan : cheapest,
  );
  const saving = subtractMoney(run.totalInterest, cheapestPlan.totalInterest);
  return run.strategy !== 'lower_monthly' && saving >= 1
    ? { strategy: cheapestPlan.strategy, saving }
    : null;
}

export function buildComparison(run: RunResult): ComparisonOption[] {
  return [
    {
      key: 'as_today',
      payment: run.previousTotal,
      firstPayoffDate: findFirstPayoffDate(run.asToday.loans),
      debtFreeDate: run.asToday.debtFreeDate,
      totalInterest: run.asToday.totalInterest,
      saving: null,
    },
    ...listPlans(run).map((plan) => ({
      key: plan.strategy,
      payment: plan.totalPayment,
      firstPayoffDate: findFirstPayoffDate(plan.allocations),
      debtFreeDate: getDebtFreeDate(plan),
      totalInterest: plan.totalInterest,
      saving: calculateSaving(run.asToday, plan.totalInterest, run.refinance?.offer.fees ?? 0),
    })),
  ];
}
