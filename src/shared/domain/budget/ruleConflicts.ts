import { createEmptyRule, getLoanRule, type LoanRule } from './budget';
import type { Month, MonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { createAvalancheOrder, simulateOrder } from '../plans/extraOrder';
import { getClearByMonth } from '../plans/loanRules';
import type { PlanInputs } from '../plans/plan';
import { createPlanCalendar, toPlanMonth } from '../plans/planCalendar';
import { createPlanSetup, sumRequiredPayments } from '../plans/planSetup';
import { applyScenario, getKeptLoans } from '../refinance/closing';

type RuleConflict =
  | { field: 'atMost'; reason: 'under_minimum' | 'under_floor' | 'under_clear_by'; amount: number }
  | { field: 'clearBy'; reason: 'unreachable' };

/** Returns the monthly floor that `rule.clearBy` needs, or null if no floor can meet that date. */
export function findClearByFloor(
  rule: LoanRule,
  loan: LoanSnapshot,
  inputs: PlanInputs,
): number | null {
  const clearByMonth = getClearByMonth(rule, loan);
  if (clearByMonth === null) return null;

  const settings = {
    ...inputs.settings,
    monthlyCap: null,
    loanRules: [{ ...createEmptyRule(loan.id), clearBy: rule.clearBy }],
  };
  const setup = createPlanSetup(applyScenario(inputs), settings, inputs.today);
  const outcome = simulateOrder(setup, createAvalancheOrder(setup.loans)).outcomes.find(
    (candidate) => candidate.loan.source.id === loan.id,
  );
  if (!outcome || outcome.payoffMonth > toPlanMonth(setup.calendar, clearByMonth)) return null;
  return sumRequiredPayments({ ...setup, loans: [outcome.loan] });
}

/** Returns month 1, the first month to which a rule can apply. */
export function getFirstRuleMonth(inputs: PlanInputs): MonthIndex {
  return createPlanCalendar(applyScenario(inputs), inputs.today).firstMonthIndex;
}

/** Returns a loan whose clear-by date would become unreachable if `month` were lean. */
export function findLeanMonthConflict(month: Month, inputs: PlanInputs): LoanSnapshot | undefined {
  const { settings } = inputs;
  const leanInputs = {
    ...inputs,
    settings: { ...settings, leanMonths: [...settings.leanMonths, month] },
  };
  return getKeptLoans(inputs).find((loan) => {
    const rule = getLoanRule(settings.loanRules, loan.id);
    return (
      findClearByFloor(rule, loan, inputs) !== null &&
      findClearByFloor(rule, loan, leanInputs) === null
    );
  });
}

export function findRuleConflict(
  rule: LoanRule,
  loan: LoanSnapshot,
  inputs: PlanInputs,
): RuleConflict | null {
  const clearByFloor = findClearByFloor(rule, loan, inputs);
  if (rule.clearBy !== null && clearByFloor === null) {
    return { field: 'clearBy', reason: 'unreachable' };
  }

  const lowerBounds = [
    { reason: 'under_minimum', amount: loan.minPayment },
    { reason: 'under_floor', amount: rule.atLeast ?? 0 },
    { reason: 'under_clear_by', amount: clearByFloor ?? 0 },
  ] as const;
  const violatedBound = lowerBounds.find(({ amount }) => amount > (rule.atMost ?? Infinity));
  return violatedBound ? { field: 'atMost', ...violatedBound } : null;
}
