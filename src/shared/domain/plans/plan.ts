import { z } from 'zod';

import { type BudgetSettings, budgetSettingsSchema, METHODS } from '../budget/budget';
import { type Day, getLatestDay } from '../calendar/calendar';
import { loanSnapshotSchema } from '../loans/loan';
import { addMoney, subtractMoney } from '../money/money';
import { refinanceOfferSchema } from '../refinance/scenario';
import { daySchema, idSchema } from '../schemas';
import type { AsToday } from './asToday';
import { stretchesSchema } from './repayment';
import { warningSchema } from './warning';

export const STRATEGIES = [...METHODS, 'lower_monthly'] as const;
/** A faster-payoff method, or the lower-monthly goal. */
export type Strategy = (typeof STRATEGIES)[number];

export const planInputsSchema = z.object({
  today: daySchema,
  loans: z.array(loanSnapshotSchema),
  settings: budgetSettingsSchema,
  scenario: refinanceOfferSchema.nullable(),
});
export type PlanInputs = z.infer<typeof planInputsSchema>;

const allocationSchema = z.object({
  loanId: idSchema,
  /** The payment in month 1. */
  payment: z.number(),
  /** The larger of the lender's minimum and the loan floor. */
  required: z.number(),
  payoffDate: daySchema,
  interest: z.number(),
  stretches: stretchesSchema,
});
export type Allocation = z.infer<typeof allocationSchema>;

export const planSchema = z.object({
  strategy: z.enum(STRATEGIES),
  totalPayment: z.number(),
  totalInterest: z.number(),
  allocations: z.array(allocationSchema).min(1),
  warnings: z.array(warningSchema),
});
export type Plan = z.infer<typeof planSchema>;

export function getStrategy({ goal, method }: Pick<BudgetSettings, 'goal' | 'method'>): Strategy {
  return goal === 'lower_monthly' ? goal : method;
}

export function getDebtFreeDate(plan: Plan): Day {
  return getLatestDay(plan.allocations.map((allocation) => allocation.payoffDate));
}

/** Returns the saving after fees: negative for a cost, null if "as today" never ends. */
export function calculateSaving(
  asToday: AsToday,
  totalInterest: number,
  fees: number,
): number | null {
  if (asToday.totalInterest === null) return null;
  return subtractMoney(asToday.totalInterest, addMoney(totalInterest, fees));
}
