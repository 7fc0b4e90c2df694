import memoizeOne from 'memoize-one';
import { z } from 'zod';

import { type MonthIndex } from '@/shared/domain/calendar/calendar';
import { MAX_AMOUNT, MAX_APR_PCT, MAX_NAME_LENGTH, MAX_TERM_MONTHS } from '@/shared/domain/limits';
import { type NumberKind, parseNumber } from '@/shared/domain/money/parseNumber';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';

/** Reads typed text as a number. */
type NumberSchema = z.ZodType<number, string>;

interface FieldSchemas {
  name: z.ZodType<string, string>;
  day: z.ZodType<string, string>;
  money: NumberSchema;
  moneyOrZero: NumberSchema;
  positiveMoney: NumberSchema;
  apr: NumberSchema;
  term: NumberSchema;
  createInteger(min: number, max: number): NumberSchema;
  createMonth(earliestMonthIndex: MonthIndex): z.ZodType<MonthIndex, MonthIndex>;
}

function createFieldSchemas({ locale, formatNumber, formatMonth }: Formatter): FieldSchemas {
  const createNumber = (kind: NumberKind, valueSchema: z.ZodNumber): NumberSchema =>
    z
      .string()
      .transform((text, context) => {
        const { value, error } = parseNumber(text, kind, locale);
        if (error === null) return value;
        context.addIssue({ code: 'custom', message: t(`validation.${error}`) });
        return z.NEVER;
      })
      .pipe(valueSchema);

  const createBounded = (kind: NumberKind, min: number, max: number): NumberSchema => {
    const message = t('validation.range', { min: formatNumber(min), max: formatNumber(max) });
    return createNumber(kind, z.number().min(min, message).max(max, message));
  };

  const amountSchema = z.number().max(MAX_AMOUNT, t('validation.tooLarge'));
  return {
    name: z
      .string()
      .trim()
      .min(1, t('validation.required'))
      .max(MAX_NAME_LENGTH, t('validation.tooLong', { max: MAX_NAME_LENGTH })),
    day: z.iso.date(t('validation.date')),
    money: createNumber('money', amountSchema),
    moneyOrZero: allowBlank(createNumber('money', amountSchema)).transform((amount) => amount ?? 0),
    positiveMoney: createNumber('money', amountSchema.positive(t('validation.positive'))),
    apr: createBounded('rate', 0, MAX_APR_PCT),
    term: createBounded('integer', 1, MAX_TERM_MONTHS),
    createInteger: (min, max) => createBounded('integer', min, max),
    createMonth: (earliestMonthIndex) =>
      z
        .number()
        .min(
          earliestMonthIndex,
          t('validation.pastMonth', { month: formatMonth(earliestMonthIndex) }),
        ),
  };
}

export const getFieldSchemas = memoizeOne(createFieldSchemas);

/** Reads blank text as null. */
export function allowBlank(schema: NumberSchema): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
