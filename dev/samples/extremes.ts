import { createRange } from '@/shared/domain/arrays';
import { getDueDate, toMonthIndex } from '@/shared/domain/calendar/calendar';
import { MAX_ENTRY_COUNT, MAX_LOAN_COUNT, MAX_NAME_LENGTH } from '@/shared/domain/limits';
import type { EditTime } from '@/shared/domain/loans/editLoan';
import { sumCurrentPayments } from '@/shared/domain/loans/totals';
import type { UserData } from '@/shared/lib/storage/appData';

import { createSampleData, createSampleRun, followRun, type SampleLoan } from './sampleData';

/** Returns 30-year loans with scattered balances, rates and due days. */
export function createMortgages(loanCount: number): SampleLoan[] {
  return createRange(1, loanCount).map((number) => ({
    name: `Property ${number}`,
    type: 'mortgage',
    balance: 110_000 + ((number * 79_190) % 290_000),
    aprPct: (300 + ((number * 137) % 600)) / 100,
    termMonths: 360,
    dueDay: 1 + ((number * 11) % 31),
  }));
}

/** Sets the cap to `capRatio` times today's payments. */
export function createPortfolioData(
  loans: SampleLoan[],
  capRatio: number,
  time: EditTime,
): UserData {
  const data = createSampleData({ loans, budget: {} }, time);
  return {
    ...data,
    settings: {
      ...data.settings,
      monthlyCap: Math.ceil(sumCurrentPayments(data.loans) * capRatio),
    },
  };
}

export function createLongNamesData(time: EditTime): UserData {
  const fillers = [
    'Second mortgage on the lakeside warehouse',
    'W',
    '住宅ローン',
    'Кредит на квартиру ',
  ];
  const loans = createMortgages(30).map((loan, index) => ({
    ...loan,
    name: `${index + 1} `.padEnd(MAX_NAME_LENGTH, fillers[index % fillers.length]).trim(),
    balance: loan.balance * 2_345,
  }));
  return createPortfolioData(loans, 1.1, time);
}

export function createLimitsData({ today, timestamp }: EditTime): UserData {
  const monthCount = MAX_ENTRY_COUNT / MAX_LOAN_COUNT + 2;
  const startTime = { today: getDueDate(toMonthIndex(today) - monthCount, 1), timestamp };
  const data = createPortfolioData(createMortgages(MAX_LOAN_COUNT), 1.02, startTime);
  const trackedData = followRun(data, createSampleRun(data, startTime), today);
  const oldestFirst = trackedData.entries.sort((left, right) =>
    left.date.localeCompare(right.date),
  );
  return { ...trackedData, entries: oldestFirst.slice(0, MAX_ENTRY_COUNT) };
}
