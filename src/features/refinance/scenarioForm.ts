import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import { getChosenLoans, type RefinanceOffer } from '@/shared/domain/refinance/scenario';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';

type ScenarioFormValues = Record<'name' | 'amount' | 'aprPct' | 'termMonths' | 'fees', string> & {
  loanIds: string[];
};
export type ScenarioForm = UseFormReturn<ScenarioFormValues, unknown, RefinanceOffer>;
type ScenarioFormSchema = z.ZodType<RefinanceOffer, ScenarioFormValues>;

export function createScenarioFormSchema(id: string, formatter: Formatter): ScenarioFormSchema {
  const fields = getFieldSchemas(formatter);
  return z
    .object({
      loanIds: z.array(z.string()).min(1, t('refinance.form.chooseLoan')),
      amount: fields.positiveMoney,
      aprPct: fields.apr,
      termMonths: fields.term,
      fees: fields.moneyOrZero,
      name: fields.name,
    })
    .refine(({ fees, amount }) => fees === 0 || fees < amount, {
      path: ['fees'],
      message: t('refinance.form.feesTooLarge'),
    })
    .transform((offer) => ({ id, ...offer }));
}

export function toScenarioFormValues(
  offer: Partial<RefinanceOffer>,
  loans: readonly LoanSnapshot[],
  { formatInput }: Formatter,
): ScenarioFormValues {
  return {
    loanIds: getChosenLoans({ loanIds: offer.loanIds ?? [] }, loans).map((loan) => loan.id),
    amount: formatInput(offer.amount, 'money'),
    aprPct: formatInput(offer.aprPct, 'rate'),
    termMonths: String(offer.termMonths ?? ''),
    fees: formatInput(offer.fees || null, 'money'),
    name: offer.name ?? '',
  };
}
