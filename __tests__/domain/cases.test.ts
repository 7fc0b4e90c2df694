import {
  calculateAmortizedPayment,
  calculatePayoffMonths,
} from '@/shared/domain/loans/amortization';
import { calculateAprWithFees } from '@/shared/domain/refinance/aprWithFees';

import amountCases from '../fixtures/amounts.json';
import optimumCases from '../fixtures/optimum.json';
import planCases from '../fixtures/plans.json';
import publishedCases from '../fixtures/published.json';
import refinanceCases from '../fixtures/refinance.json';
import ruleCases from '../fixtures/rules.json';
import trackingCases from '../fixtures/tracking.json';
import { runAmountCase, runPlanCase, runRefinanceCase, runTrackingCase } from '../support/cases';

describe.each([
  ['plans', planCases, runPlanCase],
  ['rules', ruleCases, runPlanCase],
  ['refinance', refinanceCases, runRefinanceCase],
  ['amounts', amountCases, runAmountCase],
])('%s', (_, cases, runCase) => {
  test.each(cases)('$name', ({ input, expected }) => {
    expect(runCase(input)).toEqual(expected);
  });
});

describe.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('tracking in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => setTimeZone(timeZone));

  test('the time zone is in force', () => {
    expect(new Date(2027, 0, 7).getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test.each(trackingCases)('$name', ({ input, expected }) => {
    expect(runTrackingCase(input)).toEqual(expected);
  });
});

test.each(optimumCases)(
  'Lowest cost is within a thousandth of the optimum on $name',
  ({ input, optimumInterest }) => {
    expect(Math.abs(runPlanCase(input).totalInterest / optimumInterest - 1)).toBeLessThan(0.001);
  },
);

describe('published figures', () => {
  test.each(publishedCases.payment)(
    'payment on $balance over $months months',
    ({ balance, aprPct, months, published }) => {
      const payment = calculateAmortizedPayment(balance, aprPct, months);
      const calculated = { payment, totalInterest: payment * months - balance };
      for (const [name, expected] of Object.entries(published).filter(
        ([, value]) => value !== null,
      )) {
        expect(calculated[name]).toBeCloseTo(expected, 2);
      }
    },
  );

  test.each(publishedCases.months)(
    'months to clear $balance',
    ({ balance, aprPct, payment, published }) => {
      const months = calculatePayoffMonths(balance, aprPct, payment);
      // A whole published number is a count of payments.
      expect(Number.isInteger(published.months) ? Math.ceil(months) : months).toBeCloseTo(
        published.months,
        4,
      );
    },
  );

  test.each(publishedCases.apr)(
    'APR on $amountFinanced',
    ({ amountFinanced, payment, months, published }) => {
      expect(calculateAprWithFees([{ months, payment }], amountFinanced)).toBeCloseTo(
        published.aprPct,
        2,
      );
    },
  );
});
