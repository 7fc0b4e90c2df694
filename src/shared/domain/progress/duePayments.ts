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
import { isOpenLoan, type LoanSnapshot } from '../loans/loan';
import { fromCents, subtractMoney, sumMoney } from '../money/money';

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

function listLoanDuePayments(
  followedLoan: FollowedLoan,
  payments: readonly EntryInput[],
  lastMonthIndex: MonthIndex,
): DuePayment[] {
  const { current: loan, schedule, balanceDate } = followedLoan;
  const { dueDay } = schedule.loan;
  const paymentsByMonth = groupBy(payments, (payment) => getAttributedMonth(payment, dueDay));
  return createRange(schedule.firstMonthIndex, lastMonthIndex)
    .map((monthIndex, index) => {
      const planned = fromCents(schedule.paymentCents[index] ?? 0);
      const logged = sumMoney(paymentsByMonth.get(monthIndex) ?? [], (payment) => payment.amount);
      const outstanding = isOpenLoan(loan) ? Math.max(0, subtractMoney(planned, logged)) : 0;
      return { loan, dueDate: getDueDate(monthIndex, dueDay), planned, logged, outstanding };
    })
    .filter(
      (due) => due.dueDate > balanceDate && due.planned > 0 && due.logged + due.outstanding > 0,
    );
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
