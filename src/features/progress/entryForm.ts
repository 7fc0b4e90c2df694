import { z } from 'zod';

import type { Day } from '@/shared/domain/calendar/calendar';
import type { EntryInput } from '@/shared/domain/progress/entry';
import type { TrackedLoan } from '@/shared/domain/progress/trackLoan';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';

type EntryFormValues = Record<'loanId' | 'date' | 'amount', string>;

/** A new entry cannot precede the latest typed balance; a saved one may move within the history. */
function getEarliestEntryDate(
  entry: EntryInput,
  loans: readonly TrackedLoan[],
  loanId: string,
): Day {
  const loan = loans.find(({ current }) => current.id === loanId);
  if (!loan) throw new Error(`No tracked loan has id "${loanId}"`);
  return loan.lines.some((line) => line.entryId === entry.id)
    ? loan.balanceDate
    : loan.lastTypedDate;
}

export function createEntryFormSchema(
  entry: EntryInput,
  loans: readonly TrackedLoan[],
  today: Day,
  formatter: Formatter,
): z.ZodType<EntryInput, EntryFormValues> {
  const fields = getFieldSchemas(formatter);
  return z
    .object({
      loanId: z.string(),
      date: fields.day.refine((date) => date <= today, t('validation.futureDate')),
      amount: entry.kind === 'payment' ? fields.positiveMoney : fields.money,
    })
    .transform((values, context) => {
      const balanceDate = getEarliestEntryDate(entry, loans, values.loanId);
      if (values.date < balanceDate) {
        context.addIssue({
          code: 'custom',
          path: ['date'],
          message: t('entry.beforeBalance', { date: formatter.formatDay(balanceDate) }),
        });
      }
      return {
        ...entry,
        ...values,
        dueDate: values.loanId === entry.loanId ? entry.dueDate : null,
      };
    });
}
