import { calculateLevelPayment, calculatePayoffMonths } from './amortization';
import type { LoanSnapshot } from './loan';
import { type Day, getNextDueMonth, toMonthIndex } from '../calendar/calendar';
import { subtractMoney } from '../money/money';
import { projectAsToday } from '../plans/asToday';

// Escrow typically adds 15% or more, which ends a mortgage well before its term.
const ESCROW_PAYMENT_RATIO = 1.15;
const ESCROW_MONTHS_EARLY = 12;

interface Payoff {
  date: Day;
  paymentCount: number;
}

/** Returns when the current payment clears the loan, or null if it never does. */
export function findPayoff(loan: LoanSnapshot, today: Day): Payoff | null {
  const date = projectAsToday([loan], today).debtFreeDate;
  if (date === null) return null;
  return { date, paymentCount: toMonthIndex(date) - getNextDueMonth(today, loan.dueDay) + 1 };
}

/** Returns the excess of a mortgage payment that is too large to be principal and interest. */
export function findLikelyEscrow(loan: LoanSnapshot): number | null {
  if (loan.type !== 'mortgage') return null;
  const { balance, aprPct, termMonths, currentPayment } = loan;
  const payoffMonths = calculatePayoffMonths(balance, aprPct, currentPayment) ?? Infinity;
  const levelPayment = calculateLevelPayment(balance, aprPct, termMonths);
  const isLikely =
    currentPayment >= levelPayment * ESCROW_PAYMENT_RATIO &&
    payoffMonths <= termMonths - ESCROW_MONTHS_EARLY;
  return isLikely ? subtractMoney(currentPayment, levelPayment) : null;
}
