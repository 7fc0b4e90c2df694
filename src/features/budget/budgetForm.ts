import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  type BudgetSettings,
  budgetSettingsSchema,
  MAX_ALERT_THRESHOLD_PCT,
  MIN_ALERT_THRESHOLD_PCT,
} from '@/shared/domain/budget/budget';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { allowBlank, getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';

type TypedField = 'monthlyCap' | 'bufferAmount' | 'alertThresholdPct';
export type BudgetFormValues = Omit<BudgetSettings, TypedField> & Record<TypedField, string>;

export interface BudgetSectionProps {
  control: Control<BudgetFormValues, unknown, BudgetSettings>;
  /** The plan inputs with the form's latest valid settings. */
  inputs: PlanInputs;
}

export function createBudgetFormSchema(
  formatter: Formatter,
): z.ZodType<BudgetSettings, BudgetFormValues> {
  const fields = getFieldSchemas(formatter);
  return budgetSettingsSchema
    .extend({
      monthlyCap: allowBlank(fields.positiveMoney),
      bufferAmount: fields.moneyOrZero,
      alertThresholdPct: fields.createInteger(MIN_ALERT_THRESHOLD_PCT, MAX_ALERT_THRESHOLD_PCT),
    })
    .refine(({ bufferAmount, monthlyCap }) => !monthlyCap || bufferAmount < monthlyCap, {
      path: ['bufferAmount'],
      message: t('budget.bufferOverCap'),
    });
}

export function toBudgetFormValues(
  settings: BudgetSettings,
  { formatInput }: Formatter,
): BudgetFormValues {
  return {
    ...settings,
    monthlyCap: formatInput(settings.monthlyCap, 'money'),
    bufferAmount: formatInput(settings.bufferAmount || null, 'money'),
    alertThresholdPct: String(settings.alertThresholdPct),
  };
}
