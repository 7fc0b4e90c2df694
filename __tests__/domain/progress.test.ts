import { createRange } from '@/shared/domain/arrays';
import { getDueDate, shiftDay, toMonthIndex } from '@/shared/domain/calendar/calendar';
import { editTrackedLoan } from '@/shared/domain/loans/editLoan';
import { findOwedBeforePayment } from '@/shared/domain/progress/editEntries';
import { getActualCents, getProjectedCents } from '@/shared/domain/progress/followedLoans';
import { buildProgress } from '@/shared/domain/progress/progress';
import { buildProgressCurves } from '@/shared/domain/progress/progressCurves';
import { trackLoan, trackLoans } from '@/shared/domain/progress/trackLoan';

import {
  buildEntry,
  buildOffer,
  buildStoredLoan,
  LOAN_A,
  TIMESTAMP,
  TODAY,
} from '../support/builders';
import { addLockedRun, FAMILY, TWO_LOANS } from '../support/samples';

const LOCKED = addLockedRun(TWO_LOANS);

function getProgress({ runs, loans, entries, settings }, today) {
  return buildProgress(
    runs[0],
    trackLoans(loans, entries, settings.trackedFrom, today),
    entries,
    today,
  );
}

function payVisa(overrides) {
  return { ...LOCKED, entries: [buildEntry({ loanId: 'loan-1', amount: 340, ...overrides })] };
}

describe('a household over 24 months', () => {
  const onTime = addLockedRun(FAMILY, { paidUntil: '2028-12-31' });

  test('paying a few days early or late matches the projection ten days after each due date', () => {
    const entries = onTime.entries.map((entry, index) => ({
      ...entry,
      date: shiftDay(entry.date, (index % 9) - 4),
      dueDate: null,
    }));
    for (const { id, dueDay } of FAMILY.loans) {
      for (const monthIndex of createRange(toMonthIndex('2027-01'), toMonthIndex('2028-12'))) {
        const today = shiftDay(getDueDate(monthIndex, dueDay), 10);
        const loan = getProgress({ ...onTime, entries }, today).followedLoans.find(
          ({ current }) => current.id === id,
        );
        expect(getActualCents(loan, today) - getProjectedCents(loan, today)).toBe(0);
      }
    }
  });

  test('one that stops paying reads behind', () => {
    expect(getProgress(onTime, '2029-02-10').pace).toBe('behind');
  });
});

describe('the badge', () => {
  test.each([
    ['2027-01-15', { pace: 'on_track', gap: 0 }],
    ['2027-01-16', { pace: 'behind', gap: 500 }],
  ])('with nothing logged for the 15th, on %s', (today, expected) => {
    expect(getProgress(LOCKED, today)).toMatchObject(expected);
  });

  test('counts a due date once its payment is logged', () => {
    expect(getProgress(payVisa({ date: '2027-01-15' }), '2027-01-15').gap).toBe(0);
  });

  test.each([
    [130, 'on_track'],
    [130.01, 'ahead'],
  ])('%d under a projection of 13,000 is %s', (amount, pace) => {
    expect(getProgress(payVisa({ amount }), TODAY).pace).toBe(pace);
  });
});

describe('due payments', () => {
  test('a late payment counts for the due date before it', () => {
    const { missed } = getProgress(payVisa({ date: '2027-01-25' }), '2027-01-26');
    expect(missed.map(({ loan }) => loan.name)).toEqual(['Car']);
  });

  test('a part payment leaves the rest outstanding', () => {
    expect(getProgress(payVisa({ amount: 100 }), TODAY).thisMonth[0]).toMatchObject({
      logged: 100,
      outstanding: 240,
    });
  });

  test('a payment is no more than what a loan that is ahead still owes', () => {
    const { thisMonth } = getProgress(payVisa({ kind: 'statement', amount: 60 }), TODAY);
    expect(thisMonth[0].outstanding).toBe(61.01);
  });

  test('a statement covers the due dates before it', () => {
    const { missed } = getProgress(
      payVisa({ kind: 'statement', amount: 4700, date: '2027-01-20' }),
      '2027-01-20',
    );
    expect(missed.map(({ loan }) => loan.name)).toEqual(['Car']);
  });

  test('the old loans are listed until a refinance is taken', () => {
    const data = addLockedRun(TWO_LOANS, {
      scenario: buildOffer({ loanIds: ['loan-1', 'loan-2'] }),
    });
    expect(getProgress(data, TODAY).thisMonth.map(({ planned }) => planned)).toEqual([150, 160]);
  });
});

describe('a tracked loan', () => {
  const loan = buildStoredLoan({ ...LOAN_A, balance: 1000, aprPct: 12 });

  test('stays as typed until a plan is locked', () => {
    expect(trackLoan(loan, [], null, '2028-01-01').current).toMatchObject({
      balance: 1000,
      termMonths: 60,
    });
  });

  test('counts its term down to no less than 1', () => {
    expect(trackLoan(loan, [], TODAY, '2040-01-01').current.termMonths).toBe(1);
  });

  test('takes an edited rate from that day on', () => {
    const edited = editTrackedLoan(
      loan,
      { ...loan, aprPct: 24, termMonths: 59 },
      { today: '2027-01-20', timestamp: TIMESTAMP },
    );
    expect(trackLoan(edited, [], TODAY, '2027-02-20').current).toMatchObject({
      balance: 1030.2,
      termMonths: 58,
    });
  });

  test('owes that day’s interest to a payment on its due date', () => {
    expect(findOwedBeforePayment(loan, [], buildEntry({ date: '2027-01-15' }), TODAY)).toBe(1010);
  });
});

test('the first chart of a long plan spans only its first months', () => {
  const { projected } = buildProgressCurves(
    getProgress(addLockedRun(FAMILY), TODAY),
    'so_far',
    TODAY,
  );
  expect(projected.at(-1).x - projected[0].x).toBeCloseTo(3);
});
