import { sumBy } from '../arrays';
import { createRankedOrder } from './extraOrder';
import { getRateInMonth, hasPromoInPlan, type PlanLoan } from './planLoan';
import type { ExtraOrder } from './simulate';

/** The plan months t, `start < t <= end`, in which a loan is first in line for extra money. */
export interface PriorityWindow {
  loan: PlanLoan;
  start: number;
  end: number;
}

export function createInitialWindows(loans: readonly PlanLoan[]): PriorityWindow[] {
  const latestEnd = Math.max(0, ...loans.map((loan) => loan.lastPromoMonth));
  return loans.map((loan) =>
    hasPromoInPlan(loan)
      ? { loan, start: loan.lastPromoMonth - 1, end: loan.lastPromoMonth }
      : { loan, start: latestEnd, end: latestEnd },
  );
}

/** Lays the windows back to back, so that each promotion is about cleared as it ends. */
export function createDeadlineWindows(
  loans: readonly PlanLoan[],
  budgetCents: number,
): PriorityWindow[] {
  const spareCents = Math.max(1, budgetCents - sumBy(loans, (loan) => loan.regularCents));
  const latestFirst = loans
    .filter(hasPromoInPlan)
    .sort((left, right) => right.lastPromoMonth - left.lastPromoMonth);
  let windows = createInitialWindows(loans);
  let start = Infinity;
  for (const loan of latestFirst) {
    const uncoveredCents = Math.max(0, loan.balanceCents - loan.regularCents * loan.lastPromoMonth);
    start = Math.min(start, loan.lastPromoMonth) - Math.round(uncoveredCents / spareCents);
    windows = setWindowStart(windows, loan, start);
  }
  return windows;
}

export function setWindowStart(
  windows: readonly PriorityWindow[],
  loan: PlanLoan,
  start: number,
): PriorityWindow[] {
  return windows.map((window) =>
    window.loan === loan ? { ...window, start: Math.min(window.end, Math.max(0, start)) } : window,
  );
}

/** An extra payment lowers next month's interest, so this order ranks by next month's rate. */
export function createNextMonthRateOrder(loans: readonly PlanLoan[]): ExtraOrder {
  return createRankedOrder(
    loans,
    (left, right, planMonth) =>
      getRateInMonth(right, planMonth + 1) - getRateInMonth(left, planMonth + 1) ||
      left.lastPromoMonth - right.lastPromoMonth ||
      left.balanceCents - right.balanceCents,
  );
}

export function createWindowOrder(
  windows: readonly PriorityWindow[],
  getFallbackTargets: ExtraOrder,
): ExtraOrder {
  const openWindows = windows
    .filter(({ start, end }) => start < end)
    .sort(
      (left, right) => right.start - left.start || right.loan.standardRate - left.loan.standardRate,
    );
  const latestEnd = Math.max(...openWindows.map(({ end }) => end));

  return (planMonth) => {
    const fallbackTargets = getFallbackTargets(planMonth);
    if (planMonth > latestEnd) return fallbackTargets;
    return openWindows
      .filter(({ start, end }) => start < planMonth && planMonth <= end)
      .map(({ loan, start }) => ({ loanIndex: loan.index, share: Math.min(1, planMonth - start) }))
      .concat(fallbackTargets);
  };
}
