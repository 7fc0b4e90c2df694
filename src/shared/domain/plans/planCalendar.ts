import { type Day, getNextDueMonth, type MonthIndex, toMonthIndex } from '../calendar/calendar';
import type { InterestTerms } from '../loans/loan';

/** The plan month before month 1, in which loans still due are paid as they are today. */
export const LEAD_IN_MONTH = 0;

export interface PlanCalendar {
  today: Day;
  /** The calendar month that is plan month 1. */
  firstMonthIndex: MonthIndex;
}

export function createPlanCalendar(loans: readonly InterestTerms[], today: Day): PlanCalendar {
  const nextDueMonths = loans.map((loan) => getNextDueMonth(today, loan.dueDay));
  return { today, firstMonthIndex: Math.max(toMonthIndex(today), ...nextDueMonths) };
}

export function toPlanMonth(calendar: PlanCalendar, monthIndex: MonthIndex): number {
  return monthIndex - calendar.firstMonthIndex + 1;
}

export function fromPlanMonth(calendar: PlanCalendar, planMonth: number): MonthIndex {
  return calendar.firstMonthIndex + planMonth - 1;
}
