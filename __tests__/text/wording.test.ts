import { buildScheduleCsv } from '@/features/optimize/scheduleCsv';
import { parseNumber } from '@/shared/domain/money/parseNumber';
import { buildPlanSchedules } from '@/shared/domain/plans/schedule';
import { previewRefinance } from '@/shared/domain/refinance/preview';
import { describeAlert } from '@/shared/lib/i18n/describe/alerts';
import { describeVerdict } from '@/shared/lib/i18n/describe/refinance';
import { createFormatter, formatDuration } from '@/shared/lib/i18n/formatter';

import { buildInputs, buildLoan, buildOffer, buildRun, TODAY } from '../support/builders';

const formatter = createFormatter('en-US', 'USD');

function buildFirstCsvRow(name, locale) {
  const loans = [buildLoan({ name })];
  return buildScheduleCsv(
    buildPlanSchedules(buildRun(buildInputs({ loans })), loans, TODAY),
    locale,
  ).split('\r\n')[1];
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s stays text in the CSV', (name) => {
  expect(buildFirstCsvRow(name, 'en-US')).toBe(`2027-01-15,"'${name}",500.00,83.33,416.67,4583.33`);
});

test('the CSV uses semicolons where the comma is the decimal mark', () => {
  expect(buildFirstCsvRow('Auto', 'de-DE')).toBe('2027-01-15;Auto;500,00;83,33;416,67;4583,33');
});

test('a lower payment does not hide a higher cost', () => {
  const loan = buildLoan({ balance: 10_000, aprPct: 12, termMonths: 36, minPayment: 332.14 });
  const offer = buildOffer({
    loanIds: ['A'],
    amount: 10_000,
    aprPct: 9,
    termMonths: 72,
    fees: 200,
  });
  expect(describeVerdict(previewRefinance(offer, [loan], TODAY), formatter)).toBe(
    'You pay $151.88 less a month, but it costs $1,221.11 more overall.',
  );
});

test.each(['$& $1', '$t(common.save)', '<b>A & B</b>'])(
  'the name %s is quoted as typed',
  (name) => {
    const warning = { code: 'balance_grows', loanId: 'A', payment: 1, interest: 2 };
    expect(describeAlert(warning, [buildLoan({ name })], formatter).message).toContain(
      `${name} gets $1.00`,
    );
  },
);

test.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])(
  'a value put in a field reads back unchanged in %s',
  (locale) => {
    const text = createFormatter(locale, 'EUR').formatInput(1234.5, 'money');
    expect(parseNumber(text, 'money', locale).value).toBe(1234.5);
  },
);

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const spy = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  expect([1, 2, 25].map(formatDuration)).toEqual(['1 month', '2 months', '2 years 1 month']);
  expect(spy).toHaveBeenCalled();
  spy.mockRestore();
});
