import { createRange, groupBy } from '../arrays';
import { getCutoffDay } from './accruals';
import type { EntryInput } from './entry';
import type { FollowedLoan } from './followedLoans';
import {
  compareDays,
  type Day,
  getDueDate,
  getNextDueMonth,
  type MonthIndex,
  toMonthIndex,
} from '../calendar/calendar';
import { calculateMonthlyInterest } from '../loans/amortization';
import { isOpenLoan, type LoanSnapshot } from '../loans/loan';
import { addMoney, fromCents, subtractMoney, sumMoney } from '../money/money';

export interface DuePayment {
  loan: LoanSnapshot;
  dueDate: Day;
  planned: number;
  logged: number;
  /** The part of `planned` that is not logged yet. */
  outstanding: number;
}

/** A payment logged without a due date counts for the one whose cutoff day it follows. */
function getAttributedMonth(payment: EntryInput, dueDay: number): MonthIndex {
  if (payment.dueDate !== null) return toMonthIndex(payment.dueDate);
  const nextDueMonth = getNextDueMonth(payment.date, dueDay);
  return payment.date > getCutoffDay(getDueDate(nextDueMonth, dueDay))
    ? nextDueMonth
    : nextDueMonth - 1;
}

/** The most that the next due date can ask. The extra cent covers the rounding of the balance. */
function estimatePayoffAmount(loan: LoanSnapshot): number {
  return isOpenLoan(loan)
    ? addMoney(loan.balance + 0.01, calculateMonthlyInterest(loan.balance, loan.aprPct))
    : 0;
}

function listLoanDuePayments(
  followedLoan: FollowedLoan,
  payments: readonly EntryInput[],
  lastMonthIndex: MonthIndex,
): DuePayment[] {
  const { current: loan, schedule, balanceDate, lastTypedDate } = followedLoan;
  const { dueDay } = schedule.loan;
  const payoffAmount = estimatePayoffAmount(loan);
  const paymentsByMonth = groupBy(payments, (payment) => getAttributedMonth(payment, dueDay));
  return createRange(schedule.firstMonthIndex, lastMonthIndex)
    .map((monthIndex, index) => {
      const dueDate = getDueDate(monthIndex, dueDay);
      const logged = sumMoney(paymentsByMonth.get(monthIndex) ?? [], (payment) => payment.amount);
      const payable = addMoney(logged, dueDate < lastTypedDate ? 0 : payoffAmount);
      const planned = Math.min(fromCents(schedule.paymentCents[index] ?? 0), payable);
      return {
        loan,
        dueDate,
        planned,
        logged,
        outstanding: Math.max(0, subtractMoney(planned, logged)),
      };
    })
    .filter((due) => due.dueDate > balanceDate && due.planned > 0);
}

/** Lists the plan's payments up to the end of next month, oldest first. */
export function listDuePayments(
  loans: readonly FollowedLoan[],
  entries: readonly EntryInput[],
  today: Day,
): DuePayment[] {
  const paymentsByLoanId = groupBy(
    entries.filter((entry) => entry.kind === 'payment'),
    (entry) => entry.loanId,
  );
  return loans
    .flatMap((loan) =>
      listLoanDuePayments(
        loan,
        paymentsByLoanId.get(loan.current.id) ?? [],
        toMonthIndex(today) + 1,
      ),
    )
    .sort((left, right) => compareDays(left.dueDate, right.dueDate));
}

/** Returns the entry that logs a due payment: on its due date, or today if that is earlier. */
export function createDueEntry(
  { loan, dueDate, outstanding }: DuePayment,
  id: string,
  today: Day,
): EntryInput {
  return {
    id,
    loanId: loan.id,
    kind: 'payment',
    date: dueDate < today ? dueDate : today,
    amount: outstanding,
    dueDate,
  };
}
