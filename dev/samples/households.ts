import { getDueDate, toMonthIndex } from '@/shared/domain/calendar/calendar';
import type { EditTime } from '@/shared/domain/loans/editLoan';
import type { UserData } from '@/shared/lib/storage/appData';

import { createSampleData, type SampleLoan } from './sampleData';

export function createFamilyData(time: EditTime): UserData {
  const promo = { aprPct: 0, endsOn: getDueDate(toMonthIndex(time.today) + 11, 31) };
  const loans: SampleLoan[] = [
    {
      name: 'Mortgage',
      type: 'mortgage',
      balance: 248_600,
      aprPct: 6.125,
      termMonths: 324,
      dueDay: 1,
    },
    { name: 'Car', type: 'auto', balance: 17_450, aprPct: 7.4, termMonths: 44, dueDay: 12 },
    {
      name: 'Visa',
      type: 'card',
      balance: 6_820,
      aprPct: 23.99,
      termMonths: 60,
      dueDay: 18,
      minPayment: 205,
      currentPayment: 250,
    },
    {
      name: 'Store card',
      type: 'card',
      balance: 1_340,
      aprPct: 19.99,
      termMonths: 48,
      dueDay: 25,
      minPayment: 48,
    },
    {
      name: 'Balance transfer',
      type: 'card',
      balance: 4_900,
      aprPct: 26.24,
      termMonths: 84,
      dueDay: 5,
      minPayment: 98,
      currentPayment: 120,
      promo,
    },
  ];
  return createSampleData({ loans, budget: { monthlyCap: 3_100, bufferAmount: 200 } }, time);
}

export function createGraduateData(time: EditTime): UserData {
  const loans = [3.73, 4.99, 5.5, 6.53, 6.39].flatMap((aprPct, index): SampleLoan[] => [
    {
      name: `Subsidized, year ${index + 1}`,
      type: 'student',
      balance: 3_320 + index * 540,
      aprPct,
      termMonths: 112,
      dueDay: 21,
    },
    {
      name: `Unsubsidized, year ${index + 1}`,
      type: 'student',
      balance: 2_280 + index * 315,
      aprPct,
      termMonths: 112,
      dueDay: 21,
    },
  ]);
  loans.push({
    name: 'Graduate loan (deferred)',
    type: 'student',
    balance: 18_900,
    aprPct: 6.1,
    termMonths: 120,
    dueDay: 21,
    minPayment: 0,
  });
  return createSampleData({ loans, budget: { monthlyCap: 950, bufferAmount: 100 } }, time);
}

export function createSqueezedData(time: EditTime): UserData {
  const loans: SampleLoan[] = [
    {
      name: 'Rewards card',
      type: 'card',
      balance: 9_400,
      aprPct: 26.99,
      termMonths: 60,
      dueDay: 9,
      minPayment: 305,
    },
    {
      name: 'Airline card',
      type: 'card',
      balance: 5_750,
      aprPct: 22.49,
      termMonths: 60,
      dueDay: 16,
      minPayment: 168,
    },
    {
      name: 'Personal loan',
      type: 'personal',
      balance: 7_200,
      aprPct: 15.9,
      termMonths: 28,
      dueDay: 22,
    },
    { name: 'Truck', type: 'auto', balance: 12_900, aprPct: 8.9, termMonths: 39, dueDay: 28 },
  ];
  const loanIds = ['loan-1', 'loan-2', 'loan-3'];
  const offers = [
    {
      id: 'offer-1',
      name: 'Credit union',
      loanIds,
      amount: 22_600,
      aprPct: 12.5,
      termMonths: 48,
      fees: 250,
    },
    {
      id: 'offer-2',
      name: 'Online lender',
      loanIds,
      amount: 23_690,
      aprPct: 15.99,
      termMonths: 84,
      fees: 1_340,
    },
  ];
  return createSampleData(
    { loans, offers, budget: { monthlyCap: 1_050, goal: 'lower_monthly' } },
    time,
  );
}
