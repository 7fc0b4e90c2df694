import * as fc from 'fast-check';

import { getNextDueDate } from '@/shared/domain/calendar/calendar';
import { calculateLevelPayment } from '@/shared/domain/loans/amortization';
import { findLikelyEscrow, findPayoff } from '@/shared/domain/loans/paymentOutlook';
import { calculateAverageApr } from '@/shared/domain/loans/totals';
import { parseNumber } from '@/shared/domain/money/parseNumber';

import { SEED } from '../support/arbitraries';
import { buildLoan, LOAN_A, LOAN_B, TODAY } from '../support/builders';

test('the level payment clears any loan within its term', () => {
  const terms = fc.record({
    balance: fc
      .oneof(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 1e14 - 1 }))
      .map((cents) => cents / 100),
    aprPct: fc.integer({ min: 0, max: 99_990 }).map((thousandths) => thousandths / 1000),
    termMonths: fc.integer({ min: 1, max: 480 }),
  });
  const property = fc.property(terms, (fields) => {
    const currentPayment = calculateLevelPayment(fields.balance, fields.aprPct, fields.termMonths);
    expect(
      findPayoff(buildLoan({ ...fields, currentPayment }), TODAY)?.paymentCount,
    ).toBeLessThanOrEqual(fields.termMonths);
  });
  fc.assert(property, { seed: SEED, numRuns: 5000 });
});

test.each([
  [1199.1, null],
  [1650, 450.9],
])('a mortgage payment of %d has the likely escrow %s', (currentPayment, expected) => {
  expect(
    findLikelyEscrow(
      buildLoan({ type: 'mortgage', balance: 200_000, aprPct: 6, termMonths: 360, currentPayment }),
    ),
  ).toBe(expected);
});

test('the average rate is weighted by balance', () => {
  expect(calculateAverageApr([LOAN_A, LOAN_B], TODAY)).toBeCloseTo(10.769, 3);
});

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
])('after %s, due day 31 falls on %s', (day, expected) => {
  expect(getNextDueDate(day, 31)).toBe(expected);
});

test.each([
  ['pt-BR', 'R$ 1.250,50', 1250.5],
  ['fr-FR', '1\u202f234,56\u00a0€', 1234.56],
  ['de-CH', 'chf 1’250.50', 1250.5],
  ['sv-SE', '12 000 kr', 12000],
  ['ar-EG', '١٢٣٫٥', 123.5],
  ['en-US', '1.234.567', 1234567],
])('%s reads the money "%s"', (locale, text, value) => {
  expect(parseNumber(text, 'money', locale).value).toBe(value);
});

test.each([
  ['money', '0,125', 'moneyDecimals'],
  ['money', '5.000', 'moneyDecimals'],
  ['money', '1,234,56', 'notANumber'],
  ['money', '12 5', 'notANumber'],
  ['money', '$-5', 'negative'],
  ['money', '.', 'notANumber'],
  ['rate', '7.1255', 'rateDecimals'],
  ['integer', '60.5', 'notAnInteger'],
])('the %s "%s" is refused as %s', (kind, text, error) => {
  expect(parseNumber(text, kind, 'en-US').error).toBe(error);
});
