import type { ExtraTarget } from './monthlySteps';
import { getRateInMonth, type PlanLoan } from './planLoan';
import type { PlanSetup } from './planSetup';
import { type ExtraOrder, simulatePayments, type Simulation } from './simulate';

type LoanComparator = (left: PlanLoan, right: PlanLoan, planMonth: number) => number;

/**
 * Ranks the loans with `compareLoans`; ties keep entry order. A ranking may change only in a
 * promotion's last month or the month after, so the other months reuse the previous one.
 */
export function createRankedOrder(
  loans: readonly PlanLoan[],
  compareLoans: LoanComparator,
): ExtraOrder {
  const rankingMonths = new Set(
    loans.flatMap((loan) => [loan.lastPromoMonth, loan.lastPromoMonth + 1]),
  );
  const targetsByMonth: ExtraTarget[][] = [];

  const rankLoans = (planMonth: number): ExtraTarget[] => {
    const previousTargets = targetsByMonth[planMonth - 1];
    if (previousTargets && !rankingMonths.has(planMonth)) return previousTargets;
    return [...loans]
      .sort((left, right) => compareLoans(left, right, planMonth))
      .map((loan) => ({ loanIndex: loan.index, share: 1 }));
  };

  const lastRankingMonth = Math.max(1, ...rankingMonths);
  return (planMonth) => {
    const rankingMonth = Math.min(planMonth, lastRankingMonth);
    targetsByMonth[rankingMonth] ??= rankLoans(rankingMonth);
    return targetsByMonth[rankingMonth];
  };
}

export function createAvalancheOrder(loans: readonly PlanLoan[]): ExtraOrder {
  return createRankedOrder(
    loans,
    (left, right, planMonth) =>
      getRateInMonth(right, planMonth) - getRateInMonth(left, planMonth) ||
      left.balanceCents - right.balanceCents,
  );
}

export function createStandardRateOrder(loans: readonly PlanLoan[]): ExtraOrder {
  return createRankedOrder(
    loans,
    (left, right) =>
      right.standardRate - left.standardRate || left.balanceCents - right.balanceCents,
  );
}

export function createSnowballOrder(loans: readonly PlanLoan[]): ExtraOrder {
  return createRankedOrder(
    loans,
    (left, right) =>
      left.balanceCents - right.balanceCents || right.standardRate - left.standardRate,
  );
}

export function simulateOrder(setup: PlanSetup, getExtraTargets: ExtraOrder): Simulation {
  return simulatePayments(setup.loans, { ...setup.policy, getExtraTargets });
}
