import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Day } from '@/shared/domain/calendar/calendar';
import { MAX_DUE_DAY } from '@/shared/domain/limits';
import { LOAN_TYPES, type LoanDetails, type LoanType } from '@/shared/domain/loans/loan';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { allowBlank, getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';

export type LoanFormValues = Record<
  Exclude<keyof LoanDetails, 'type' | 'promo'> | 'promoAprPct' | 'promoEndsOn',
  string
> & { type: LoanType };
export type LoanForm = UseFormReturn<LoanFormValues, unknown, LoanDetails>;
export type LoanFormSchema = z.ZodType<LoanDetails, LoanFormValues>;

export function createLoanFormSchema(formatter: Formatter): LoanFormSchema {
  const fields = getFieldSchemas(formatter);
  return z
    .object({
      name: fields.name,
      type: z.enum(LOAN_TYPES),
      balance: fields.money,
      aprPct: fields.apr,
      termMonths: fields.term,
      minPayment: fields.money,
      currentPayment: fields.money,
      dueDay: fields.createInteger(1, MAX_DUE_DAY),
      startDate: fields.day,
      promoAprPct: allowBlank(fields.apr),
      promoEndsOn: z.string(),
    })
    .transform(({ promoAprPct, promoEndsOn, ...details }, context) => {
      if (details.currentPayment < details.minPayment) {
        const message = t('loanEditor.paymentBelowMinimum', {
          minimum: formatter.formatMoney(details.minPayment),
        });
        context.addIssue({ code: 'custom', path: ['currentPayment'], message });
      }
      if (promoAprPct === null && promoEndsOn !== '') {
        context.addIssue({
          code: 'custom',
          path: ['promoAprPct'],
          message: t('validation.required'),
        });
      }
      if (promoAprPct !== null && !fields.day.safeParse(promoEndsOn).success) {
        context.addIssue({ code: 'custom', path: ['promoEndsOn'], message: t('validation.date') });
      }
      return {
        ...details,
        promo: promoAprPct === null ? null : { aprPct: promoAprPct, endsOn: promoEndsOn },
      };
    });
}

export function toLoanFormValues(
  loan: LoanDetails | null,
  today: Day,
  { formatInput }: Formatter,
): LoanFormValues {
  return {
    name: loan?.name ?? '',
    type: loan?.type ?? 'personal',
    balance: formatInput(loan?.balance, 'money'),
    aprPct: formatInput(loan?.aprPct, 'rate'),
    termMonths: String(loan?.termMonths ?? ''),
    minPayment: formatInput(loan?.minPayment, 'money'),
    currentPayment: formatInput(loan?.currentPayment, 'money'),
    dueDay: String(loan?.dueDay ?? 1),
    startDate: loan?.startDate ?? today,
    promoAprPct: formatInput(loan?.promo?.aprPct, 'rate'),
    promoEndsOn: loan?.promo?.endsOn ?? '',
  };
}
