import {
  type Day,
  getDueDate,
  getLatestDay,
  getNextDueMonth,
  shiftDay,
} from '../calendar/calendar';
import { getAprOnDueDate, type Loan } from '../loans/loan';

const INTEREST_CUTOFF_DAYS = 15;

export interface Accrual {
  kind: 'interest';
  date: Day;
  aprPct: number;
}

const cutoffDayCache = new Map<Day, Day>();

/** Returns the day whose closing balance bears the interest of `dueDate`. */
export function getCutoffDay(dueDate: Day): Day {
  const cutoffDay = cutoffDayCache.get(dueDate) ?? shiftDay(dueDate, -INTEREST_CUTOFF_DAYS);
  cutoffDayCache.set(dueDate, cutoffDay);
  return cutoffDay;
}

/** Lists the loan's due dates since tracking began, each under the terms then in force. */
export function listAccruals(loan: Loan, trackedFrom: Day | null, today: Day): Accrual[] {
  if (trackedFrom === null) return [];
  const accruals: Accrual[] = [];
  let periodStart = getLatestDay([trackedFrom, loan.balanceDate]);
  for (const terms of [...loan.pastTerms, { ...loan, until: today }]) {
    const endMonthIndex = getNextDueMonth(terms.until < today ? terms.until : today, terms.dueDay);
    for (
      let monthIndex = getNextDueMonth(periodStart, terms.dueDay);
      monthIndex < endMonthIndex;
      monthIndex += 1
    ) {
      const date = getDueDate(monthIndex, terms.dueDay);
      accruals.push({ kind: 'interest', date, aprPct: getAprOnDueDate(terms, date) });
    }
    periodStart = getLatestDay([periodStart, terms.until]);
  }
  return accruals;
}
