import { z } from 'zod';

import { createEmptyRule, type LoanRule, PROMO_END } from '@/shared/domain/budget/budget';
import { findRuleConflict } from '@/shared/domain/budget/ruleConflicts';
import {
  type Day,
  type MonthIndex,
  toMonth,
  toMonthIndex,
} from '@/shared/domain/calendar/calendar';
import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import { getClearByMonth } from '@/shared/domain/plans/loanRules';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { allowBlank, getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';

export const CLEAR_BY_MODES = ['none', 'month', PROMO_END] as const;

interface LoanRuleFormValues {
  isMinimumOnly: boolean;
  atLeast: string;
  atMost: string;
  clearBy: (typeof CLEAR_BY_MODES)[number];
  clearByMonth: MonthIndex;
}

export function createLoanRuleSchema(
  loan: LoanSnapshot,
  inputs: PlanInputs,
  formatter: Formatter,
): z.ZodType<LoanRule, LoanRuleFormValues> {
  const optionalMoney = allowBlank(getFieldSchemas(formatter).money);
  // "Minimum only" hides the other fields, so their text is not read.
  const valuesSchema = z.discriminatedUnion('isMinimumOnly', [
    z.object({ isMinimumOnly: z.literal(true) }),
    z.object({
      isMinimumOnly: z.literal(false),
      atLeast: optionalMoney,
      atMost: optionalMoney,
      clearBy: z.enum(CLEAR_BY_MODES),
      clearByMonth: z.number(),
    }),
  ]);

  return z
    .preprocess((values: LoanRuleFormValues) => values, valuesSchema)
    .transform((values, context) => {
      if (values.isMinimumOnly) return { ...createEmptyRule(loan.id), isMinimumOnly: true };

      const clearBy = { none: null, month: toMonth(values.clearByMonth), [PROMO_END]: PROMO_END }[
        values.clearBy
      ];
      const rule = {
        ...createEmptyRule(loan.id),
        atLeast: values.atLeast,
        atMost: values.atMost,
        clearBy,
      };
      const conflict = findRuleConflict(rule, loan, inputs);
      if (conflict) {
        const amount = 'amount' in conflict ? formatter.formatMoney(conflict.amount) : '';
        context.addIssue({
          code: 'custom',
          path: [conflict.field],
          message: t(`budget.loanRules.conflicts.${conflict.reason}`, { amount }),
        });
      }
      return rule;
    });
}

export function toLoanRuleFormValues(
  rule: LoanRule,
  loan: LoanSnapshot,
  today: Day,
  { formatInput }: Formatter,
): LoanRuleFormValues {
  const clearByMonth = getClearByMonth(rule, loan);
  const datedMode = rule.clearBy === PROMO_END ? PROMO_END : 'month';
  return {
    isMinimumOnly: rule.isMinimumOnly,
    atLeast: formatInput(rule.atLeast, 'money'),
    atMost: formatInput(rule.atMost, 'money'),
    clearBy: clearByMonth === null ? 'none' : datedMode,
    clearByMonth: clearByMonth ?? toMonthIndex(today) + 12,
  };
}
