import { z } from 'zod';

import { getById } from '@/shared/domain/arrays';
import type { Day } from '@/shared/domain/calendar/calendar';
import type { Loan } from '@/shared/domain/loans/loan';
import type { EntryInput } from '@/shared/domain/progress/entry';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';

type EntryFormValues = Record<'loanId' | 'date' | 'amount', string>;

export function createEntryFormSchema(
  entry: EntryInput,
  loans: readonly Loan[],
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
      const { balanceDate } = getById(loans, values.loanId);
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
