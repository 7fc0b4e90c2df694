import { sumBy } from '../arrays';
import { MAX_TERM_MONTHS } from '../limits';
import type { LoanOutcome } from './monthlySteps';
import type { PlanLoan } from './planLoan';
import type { PlanSetup } from './planSetup';
import { NO_BUDGET_POLICY, simulatePayments, type Simulation } from './simulate';
import { calculateLevelPayment } from '../loans/amortization';
import { toCents } from '../money/money';

function calculateLevelCents({ source }: PlanLoan, termMonths: number): number {
  return toCents(calculateLevelPayment(source.balance, source.aprPct, termMonths));
}

function calculateLoweredCents({ loan, payoffMonth }: LoanOutcome): number {
  const levelCents = calculateLevelCents(loan, loan.source.termMonths);
  const ceilingCents = payoffMonth === Infinity ? Infinity : loan.currentCents;
  return Math.max(loan.requiredCents, Math.min(levelCents, ceilingCents, loan.maximumCents));
}

/** Lowers `regularCents` in place, lowest APR first, until the total is within `budgetCents`. */
function trimPayments(
  loans: PlanLoan[],
  budgetCents: number,
  getLimitCents: (loan: PlanLoan) => number,
): void {
  let excessCents = sumBy(loans, (loan) => loan.regularCents) - budgetCents;
  for (const loan of [...loans].sort((left, right) => left.standardRate - right.standardRate)) {
    if (excessCents <= 0) return;
    const trimCents = Math.min(excessCents, Math.max(0, loan.regularCents - getLimitCents(loan)));
    loan.regularCents -= trimCents;
    excessCents -= trimCents;
  }
}

export function simulateLowerMonthly({ loans, policy }: PlanSetup): Simulation {
  const asToday = simulatePayments(
    loans.map((loan) => ({ ...loan, regularCents: loan.currentCents })),
    NO_BUDGET_POLICY,
  );
  const loweredLoans = asToday.outcomes.map((outcome) => ({
    ...outcome.loan,
    regularCents: calculateLoweredCents(outcome),
  }));
  trimPayments(loweredLoans, policy.budgetCents, (loan) =>
    Math.max(loan.requiredCents, calculateLevelCents(loan, MAX_TERM_MONTHS)),
  );
  trimPayments(loweredLoans, policy.budgetCents, (loan) => loan.requiredCents);
  return simulatePayments(loweredLoans, policy);
}
