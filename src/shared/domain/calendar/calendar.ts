import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day, `YYYY-MM-DD`. String order is date order. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Months since January of year 0, so that month arithmetic is integer arithmetic. */
export type MonthIndex = number;

const SHORTEST_MONTH_DAYS = 28;

export function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function toDate(day: Day): Date {
  return parseISO(day);
}

export function toMonthIndex(dayOrMonth: Day | Month): MonthIndex {
  return Number(dayOrMonth.slice(0, 4)) * 12 + Number(dayOrMonth.slice(5, 7)) - 1;
}

export function getYear(monthIndex: MonthIndex): number {
  return Math.floor(monthIndex / 12);
}

export function toMonth(monthIndex: MonthIndex): Month {
  return `${getYear(monthIndex)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(toDate(day), dayCount));
}

export function compareDays(left: Day, right: Day): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function getLatestDay(days: readonly Day[]): Day {
  return days.reduce((latest, day) => (day > latest ? day : latest));
}

/** A `dueDay` of 29 to 31 falls on the last day of a shorter month. */
export function getDueDate(monthIndex: MonthIndex, dueDay: number): Day {
  const dayOfMonth =
    dueDay <= SHORTEST_MONTH_DAYS
      ? dueDay
      : Math.min(dueDay, getDaysInMonth(new Date(getYear(monthIndex), monthIndex % 12)));
  return `${toMonth(monthIndex)}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Returns the month of the first due date strictly after `day`. */
export function getNextDueMonth(day: Day, dueDay: number): MonthIndex {
  const monthIndex = toMonthIndex(day);
  return getDueDate(monthIndex, dueDay) > day ? monthIndex : monthIndex + 1;
}

export function getNextDueDate(day: Day, dueDay: number): Day {
  return getDueDate(getNextDueMonth(day, dueDay), dueDay);
}
