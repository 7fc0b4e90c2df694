import {
  type Day,
  getDayOfMonth,
  getYear,
  type MonthIndex,
  toMonthIndex,
} from '@/shared/domain/calendar/calendar';
import { getDecimalMark } from '@/shared/domain/money/parseNumber';

import { t } from './index';

export interface Formatter {
  locale: string;
  currency: string;
  currencySign: string;
  formatMoney(amount: number): string;
  /** Money without its currency sign, for tables. */
  formatAmount(amount: number): string;
  /** A short figure for a chart axis, such as 250k. */
  formatCompact(amount: number): string;
  formatNumber(value: number): string;
  formatPercent(percent: number): string;
  /** Text for a field, which `parseNumber` reads back as the same value. */
  formatInput(value: number | null | undefined, kind: 'money' | 'rate'): string;
  formatDay(day: Day): string;
  formatDayWithoutYear(day: Day): string;
  formatMonth(month: MonthIndex | Day): string;
  formatMonthName(monthIndex: MonthIndex, width: 'short' | 'long'): string;
}

const COMPACT_UNITS = [
  { size: 1e12, key: 'common.trillions' },
  { size: 1e9, key: 'common.billions' },
  { size: 1e6, key: 'common.millions' },
  { size: 1e3, key: 'common.thousands' },
] as const;

function createDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (monthIndex: MonthIndex, dayOfMonth?: number) => string {
  // UTC on both sides keeps a cached formatter right after the phone changes time zone.
  const dateFormat = new Intl.DateTimeFormat(locale, {
    ...options,
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return (monthIndex, dayOfMonth = 1) =>
    dateFormat.format(Date.UTC(getYear(monthIndex), monthIndex % 12, dayOfMonth));
}

export function createFormatter(locale: string, currency: string): Formatter {
  const cents = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency, ...cents });
  const amountFormat = new Intl.NumberFormat(locale, cents);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const formatFullDate = createDateFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const formatMonthAndDay = createDateFormat(locale, { month: 'short', day: 'numeric' });
  const formatMonthAndYear = createDateFormat(locale, { year: 'numeric', month: 'short' });
  const monthNameFormats = {
    short: createDateFormat(locale, { month: 'short' }),
    long: createDateFormat(locale, { month: 'long' }),
  };

  return {
    locale,
    currency,
    currencySign: moneyFormat
      .format(0)
      .replace(/\p{Nd}.\p{Nd}+/u, '')
      .trim(),
    formatMoney: (amount) => moneyFormat.format(amount),
    formatAmount: (amount) => amountFormat.format(amount),
    formatCompact(amount) {
      const unit = COMPACT_UNITS.find(({ size }) => amount >= size);
      return unit
        ? t(unit.key, { value: numberFormat.format(amount / unit.size) })
        : numberFormat.format(amount);
    },
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => `${numberFormat.format(percent)}%`,
    formatInput(value, kind) {
      if (typeof value !== 'number') return '';
      const text = kind === 'money' && !Number.isInteger(value) ? value.toFixed(2) : String(value);
      return text.replace('.', getDecimalMark(locale));
    },
    formatDay: (day) => formatFullDate(toMonthIndex(day), getDayOfMonth(day)),
    formatDayWithoutYear: (day) => formatMonthAndDay(toMonthIndex(day), getDayOfMonth(day)),
    formatMonth: (month) =>
      formatMonthAndYear(typeof month === 'string' ? toMonthIndex(month) : month),
    formatMonthName: (monthIndex, width) => monthNameFormats[width](monthIndex),
  };
}

export function formatDuration(monthCount: number): string {
  if (monthCount < 24) return t('common.months', { count: monthCount });
  const years = t('common.years', { count: Math.floor(monthCount / 12) });
  return monthCount % 12 === 0
    ? years
    : `${years} ${t('common.months', { count: monthCount % 12 })}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
