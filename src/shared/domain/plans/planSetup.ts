import { sumBy } from '../arrays';
import { applyLoanRule } from './loanRules';
import { createPlanCalendar, type PlanCalendar, toPlanMonth } from './planCalendar';
import { createPlanLoan, type PlanLoan } from './planLoan';
import { NO_BUDGET_POLICY, type PaymentPolicy } from './simulate';
import { type BudgetSettings, getBudget, getLoanRule } from '../budget/budget';
import { type Day, type Month, toMonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { fromCents, toCents } from '../money/money';

/** The loans and rules of one goal, in the simulation's units. */
export interface PlanSetup {
  settings: BudgetSettings;
  calendar: PlanCalendar;
  loans: PlanLoan[];
  policy: PaymentPolicy;
}

function createPolicy(settings: BudgetSettings, calendar: PlanCalendar): PaymentPolicy {
  const policy = { ...NO_BUDGET_POLICY, budgetCents: toCents(getBudget(settings)) };
  if (settings.goal === 'lower_monthly') return policy;

  const getPlanMonth = (month: Month): number => toPlanMonth(calendar, toMonthIndex(month));
  const oneOffCentsByMonth = new Map<number, number>();
  for (const extra of settings.extras) {
    const planMonth = getPlanMonth(extra.month);
    oneOffCentsByMonth.set(
      planMonth,
      (oneOffCentsByMonth.get(planMonth) ?? 0) + toCents(extra.amount),
    );
  }
  return {
    ...policy,
    oneOffCentsByMonth,
    leanMonths: new Set(settings.leanMonths.map(getPlanMonth)),
  };
}

export function createPlanSetup(
  sourceLoans: readonly LoanSnapshot[],
  settings: BudgetSettings,
  today: Day,
): PlanSetup {
  const calendar = createPlanCalendar(sourceLoans, today);
  const policy = createPolicy(settings, calendar);
  const loans = sourceLoans.map((source, index) => {
    const rule = getLoanRule(settings.loanRules, source.id);
    return applyLoanRule(
      createPlanLoan(source, index, calendar),
      rule,
      calendar,
      policy.leanMonths,
    );
  });
  return { settings, calendar, loans, policy };
}

/** Sums the lenders' minimums, each raised to its loan floor. */
export function sumRequiredPayments(setup: PlanSetup): number {
  return fromCents(sumBy(setup.loans, (loan) => loan.requiredCents));
}
