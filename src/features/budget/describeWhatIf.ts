import type { WhatIf } from '@/shared/domain/budget/whatIf';
import { toMonthIndex } from '@/shared/domain/calendar/calendar';
import { subtractMoney } from '@/shared/domain/money/money';
import { getStrategy, type PlanInputs } from '@/shared/domain/plans/plan';
import { t } from '@/shared/lib/i18n';
import { describeTimeChange } from '@/shared/lib/i18n/describe/plan';
import type { Formatter } from '@/shared/lib/i18n/formatter';

export interface WhatIfComparison {
  whatIf: WhatIf;
  savedWhatIf: WhatIf;
  inputs: PlanInputs;
}

/** Marks avalanche's figure as a bound when it stands in for the Lowest cost search. */
export function qualifyFigure(value: string, { settings }: PlanInputs): string {
  return getStrategy(settings) === 'lowest_cost' ? t('budget.whatIf.orBetter', { value }) : value;
}

/** Returns how the draft differs from the saved budget, or null if it does not. */
export function describeWhatIfChange(
  { outcome }: WhatIf,
  { outcome: savedOutcome }: WhatIf,
  { formatMoney }: Formatter,
): string | null {
  if (!outcome || !savedOutcome) return null;
  const paymentChange = subtractMoney(outcome.totalPayment, savedOutcome.totalPayment);
  const interestChange = subtractMoney(outcome.totalInterest, savedOutcome.totalInterest);
  const monthsSooner = toMonthIndex(savedOutcome.debtFreeDate) - toMonthIndex(outcome.debtFreeDate);
  if (paymentChange === 0 && interestChange === 0 && monthsSooner === 0) return null;

  const describeChange = (change: number, subject: 'Payment' | 'Interest'): string => {
    if (change === 0) return t(`budget.whatIf.same${subject}`);
    return t(`budget.whatIf.${change > 0 ? 'more' : 'less'}${subject}`, {
      amount: formatMoney(Math.abs(change)),
    });
  };
  return t('budget.whatIf.change', {
    payment: describeChange(paymentChange, 'Payment'),
    time: monthsSooner === 0 ? t('budget.whatIf.sameMonth') : describeTimeChange(monthsSooner),
    interest: describeChange(interestChange, 'Interest'),
  });
}
