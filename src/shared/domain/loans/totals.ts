import { sumBy } from '../arrays';
import { getActivePromo, isOpenLoan, type LoanDetails } from './loan';
import type { Day } from '../calendar/calendar';
import { sumMoney } from '../money/money';

export function sumBalances(loans: readonly LoanDetails[]): number {
  return sumMoney(loans, (loan) => loan.balance);
}

export function sumCurrentPayments(loans: readonly LoanDetails[]): number {
  return sumMoney(loans.filter(isOpenLoan), (loan) => loan.currentPayment);
}

/** Averages the APR in force on each loan's next due date, weighted by balance. */
export function calculateAverageApr(loans: readonly LoanDetails[], today: Day): number {
  const totalBalance = sumBalances(loans);
  if (totalBalance === 0) return 0;
  return (
    sumBy(loans, (loan) => loan.balance * (getActivePromo(loan, today) ?? loan).aprPct) /
    totalBalance
  );
}
