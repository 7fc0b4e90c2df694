import { getById } from '../arrays';
import { getFirstPlanMonth } from './steps';
import { getLoanRule } from '../budget/budget';
import { type Day, getNextDueMonth, type MonthIndex, toMonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { subtractMoney } from '../money/money';
import type { Allocation } from '../plans/plan';
import { getPlannedLoans, type RunResult } from '../runs/run';

/** Why a loan gets its month 1 payment. */
export type SplitReason =
  | { kind: 'waiting'; extraFromMonthIndex: MonthIndex }
  | {
      kind:
        | 'cleared_in_lead_in'
        | 'cleared_now'
        | 'floor'
        | 'loan_cap'
        | 'minimum_only'
        | 'avalanche'
        | 'snowball'
        | 'lowest_cost'
        | 'minimum_until_cleared'
        | 'raised'
        | 'at_minimum'
        | 'unchanged'
        | 'trimmed'
        | 'level';
    };

export interface SplitLine {
  loan: LoanSnapshot;
  /** For a refinance's new loan, today's payments on the loans that it replaces. */
  previousPayment: number;
  payment: number;
  minimum: number;
  extra: number;
  payoffDate: Day;
  interest: number;
  reason: SplitReason;
}

function findFirstExtraMonth(
  allocation: Allocation,
  firstDueMonth: MonthIndex,
  firstPlanMonth: MonthIndex,
): MonthIndex | null {
  let monthIndex = firstDueMonth;
  for (const { months, payment } of allocation.stretches) {
    if (monthIndex > firstPlanMonth && payment > allocation.payment) return monthIndex;
    monthIndex += months;
  }
  return null;
}

function findLowerMonthlyReason(
  loan: LoanSnapshot,
  payment: number,
  paymentCount: number,
): SplitReason {
  if (payment > loan.currentPayment) return { kind: 'raised' };
  if (payment === loan.minPayment) return { kind: 'at_minimum' };
  if (payment === loan.currentPayment) return { kind: 'unchanged' };
  return { kind: paymentCount > loan.termMonths ? 'trimmed' : 'level' };
}

function findReason(
  run: RunResult,
  loan: LoanSnapshot,
  allocation: Allocation,
  firstPlanMonth: MonthIndex,
): SplitReason {
  const { payment, required } = allocation;
  const rule = getLoanRule(run.inputsSnapshot.settings.loanRules, loan.id);
  const firstDueMonth = getNextDueMonth(run.inputsSnapshot.today, loan.dueDay);
  const payoffMonth = toMonthIndex(allocation.payoffDate);

  if (payoffMonth < firstPlanMonth) return { kind: 'cleared_in_lead_in' };
  if (payoffMonth === firstPlanMonth) return { kind: 'cleared_now' };
  if (rule.isMinimumOnly) return { kind: 'minimum_only' };
  if (payment === rule.atMost) return { kind: 'loan_cap' };
  if (payment === required && required > loan.minPayment) return { kind: 'floor' };
  if (run.strategy === 'lower_monthly') {
    return findLowerMonthlyReason(loan, payment, payoffMonth - firstDueMonth + 1);
  }
  if (payment > loan.minPayment) return { kind: run.strategy };

  const extraFromMonthIndex = findFirstExtraMonth(allocation, firstDueMonth, firstPlanMonth);
  return extraFromMonthIndex === null
    ? { kind: 'minimum_until_cleared' }
    : { kind: 'waiting', extraFromMonthIndex };
}

/** Returns the loans that get extra first, largest extra first, then the rest in entry order. */
export function buildSplit(run: RunResult): SplitLine[] {
  const plannedLoans = getPlannedLoans(run);
  const firstPlanMonth = getFirstPlanMonth(run);
  const lines = run.allocations.map((allocation) => {
    const loan = getById(plannedLoans, allocation.loanId);
    const minimum = Math.min(allocation.payment, loan.minPayment);
    return {
      loan,
      previousPayment:
        loan.id === run.refinance?.newLoan.id ? run.refinance.previousPayment : loan.currentPayment,
      payment: allocation.payment,
      minimum,
      extra: subtractMoney(allocation.payment, minimum),
      payoffDate: allocation.payoffDate,
      interest: allocation.interest,
      reason: findReason(run, loan, allocation, firstPlanMonth),
    };
  });
  return lines.sort((left, right) => right.extra - left.extra);
}
