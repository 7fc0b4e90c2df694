import { createRange, getById, groupBy } from '../arrays';
import type { AsToday } from './asToday';
import type { Plan } from './plan';
import { createPlanLoan, getRateInMonth } from './planLoan';
import type { Stretch } from './repayment';
import { type Day, getNextDueMonth, getYear, type MonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { fromCents, sumMoney, toCents } from '../money/money';

/** Parallel arrays with one element for each due date, from `firstMonthIndex`. */
export interface LoanSchedule {
  loan: LoanSnapshot;
  firstMonthIndex: MonthIndex;
  paymentCents: number[];
  /** The interest charged, at full precision. */
  accruedCents: number[];
  /** The closing balance, in whole cents. */
  balanceCents: number[];
}

export const SCHEDULE_COLUMNS = ['payment', 'interest', 'principal', 'balance'] as const;
export type ScheduleAmounts = Record<(typeof SCHEDULE_COLUMNS)[number], number>;

export interface ScheduleRow extends ScheduleAmounts {
  monthIndex: MonthIndex;
}

export interface ScheduleYear extends ScheduleAmounts {
  year: number;
  rows: ScheduleRow[];
}

/** Replays recorded payments. It makes no payment decision, so a stored run cannot change. */
function buildLoanSchedule(
  loan: LoanSnapshot,
  stretches: readonly Stretch[],
  today: Day,
): LoanSchedule {
  const firstMonthIndex = getNextDueMonth(today, loan.dueDay);
  const planLoan = createPlanLoan(loan, 0, { today, firstMonthIndex });
  const paymentCents: number[] = [];
  const accruedCents: number[] = [];
  const balanceCents: number[] = [];
  let exactBalanceCents = planLoan.balanceCents;
  let index = 0;
  for (const stretch of stretches) {
    const stretchCents = toCents(stretch.payment);
    for (const endIndex = index + stretch.months; index < endIndex; index += 1) {
      const interestCents = exactBalanceCents * getRateInMonth(planLoan, index + 1);
      exactBalanceCents = exactBalanceCents + interestCents - stretchCents;
      paymentCents[index] = stretchCents;
      accruedCents[index] = interestCents;
      balanceCents[index] = Math.round(exactBalanceCents);
    }
  }
  return { loan, firstMonthIndex, paymentCents, accruedCents, balanceCents };
}

export function buildPlanSchedules(
  plan: Plan,
  loans: readonly LoanSnapshot[],
  today: Day,
): LoanSchedule[] {
  return plan.allocations.map(({ loanId, stretches }) =>
    buildLoanSchedule(getById(loans, loanId), stretches, today),
  );
}

export function buildAsTodaySchedules(
  asToday: AsToday,
  loans: readonly LoanSnapshot[],
  today: Day,
): LoanSchedule[] {
  return asToday.loans.map(({ loanId, balance, stretches }) =>
    buildLoanSchedule({ ...getById(loans, loanId), balance }, stretches, today),
  );
}

export function getLastMonthIndex(schedule: LoanSchedule): MonthIndex {
  return schedule.firstMonthIndex + schedule.paymentCents.length - 1;
}

export function getClosingBalanceCents(schedule: LoanSchedule, monthIndex: MonthIndex): number {
  if (monthIndex < schedule.firstMonthIndex) return toCents(schedule.loan.balance);
  return schedule.balanceCents[monthIndex - schedule.firstMonthIndex] ?? 0;
}

/**
 * Sums the schedules by calendar month. A payment covers unpaid interest before principal, so
 * neither part is negative, and the parts add up to the loan's interest and starting balance.
 */
export function buildScheduleRows(schedules: readonly LoanSchedule[]): ScheduleRow[] {
  const firstMonthIndex = Math.min(...schedules.map((schedule) => schedule.firstMonthIndex));
  const lastMonthIndex = Math.max(...schedules.map(getLastMonthIndex));
  const monthTotals = createRange(firstMonthIndex, lastMonthIndex).map((monthIndex) => ({
    monthIndex,
    paymentCents: 0,
    principalCents: 0,
    balanceCents: 0,
  }));

  for (const schedule of schedules) {
    const { paymentCents, balanceCents } = schedule;
    const offset = schedule.firstMonthIndex - firstMonthIndex;
    let unpaidPrincipalCents = toCents(schedule.loan.balance);
    monthTotals.slice(0, offset + paymentCents.length).forEach((totals, rowIndex) => {
      const closingCents = balanceCents[rowIndex - offset] ?? unpaidPrincipalCents;
      totals.paymentCents += paymentCents[rowIndex - offset] ?? 0;
      totals.balanceCents += closingCents;
      if (closingCents < unpaidPrincipalCents) {
        totals.principalCents += unpaidPrincipalCents - closingCents;
        unpaidPrincipalCents = closingCents;
      }
    });
  }

  return monthTotals.map((totals) => ({
    monthIndex: totals.monthIndex,
    payment: fromCents(totals.paymentCents),
    interest: fromCents(totals.paymentCents - totals.principalCents),
    principal: fromCents(totals.principalCents),
    balance: fromCents(totals.balanceCents),
  }));
}

export function sumScheduleRows(rows: readonly ScheduleAmounts[]): ScheduleAmounts {
  return {
    payment: sumMoney(rows, (row) => row.payment),
    interest: sumMoney(rows, (row) => row.interest),
    principal: sumMoney(rows, (row) => row.principal),
    balance: rows.at(-1)?.balance ?? 0,
  };
}

export function groupRowsByYear(rows: readonly ScheduleRow[]): ScheduleYear[] {
  return [...groupBy(rows, (row) => getYear(row.monthIndex))].map(([year, yearRows]) => ({
    year,
    rows: yearRows,
    ...sumScheduleRows(yearRows),
  }));
}
