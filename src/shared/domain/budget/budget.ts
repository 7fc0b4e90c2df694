import { z } from 'zod';

import { type Day, toMonthIndex } from '../calendar/calendar';
import { subtractMoney, toCents } from '../money/money';
import { amountSchema, idSchema, monthSchema } from '../schemas';

export const GOALS = ['faster_payoff', 'lower_monthly'] as const;
export const METHODS = ['avalanche', 'snowball', 'lowest_cost'] as const;
export const MIN_ALERT_THRESHOLD_PCT = 50;
export const MAX_ALERT_THRESHOLD_PCT = 100;
/** A `clearBy` value that follows the end of the loan's promotion. */
export const PROMO_END = 'promo_end';

const loanRuleSchema = z.object({
  loanId: idSchema,
  atLeast: amountSchema.nullable(),
  atMost: amountSchema.nullable(),
  isMinimumOnly: z.boolean(),
  clearBy: z.union([monthSchema, z.literal(PROMO_END)]).nullable(),
});
export type LoanRule = z.infer<typeof loanRuleSchema>;

export const budgetSettingsSchema = z.object({
  monthlyCap: amountSchema.nullable(),
  goal: z.enum(GOALS),
  method: z.enum(METHODS),
  bufferAmount: amountSchema,
  alertThresholdPct: z.int().min(MIN_ALERT_THRESHOLD_PCT).max(MAX_ALERT_THRESHOLD_PCT),
  loanRules: z.array(loanRuleSchema),
  extras: z.array(z.object({ month: monthSchema, amount: amountSchema })),
  leanMonths: z.array(monthSchema),
});
export type BudgetSettings = z.infer<typeof budgetSettingsSchema>;

export const DEFAULT_BUDGET_SETTINGS: BudgetSettings = {
  monthlyCap: null,
  goal: 'faster_payoff',
  method: 'avalanche',
  bufferAmount: 0,
  alertThresholdPct: 90,
  loanRules: [],
  extras: [],
  leanMonths: [],
};

export function createEmptyRule(loanId: string): LoanRule {
  return { loanId, atLeast: null, atMost: null, isMinimumOnly: false, clearBy: null };
}

export function getLoanRule(rules: readonly LoanRule[], loanId: string): LoanRule {
  return rules.find((rule) => rule.loanId === loanId) ?? createEmptyRule(loanId);
}

export function hasFloor(rule: LoanRule): boolean {
  return rule.atLeast !== null || rule.clearBy !== null;
}

export function hasLoanCap(rule: LoanRule): boolean {
  return rule.isMinimumOnly || rule.atMost !== null;
}

/** Replaces the loan's rule. An empty rule is removed. */
export function setLoanRule(rules: readonly LoanRule[], next: LoanRule): LoanRule[] {
  const otherRules = rules.filter((rule) => rule.loanId !== next.loanId);
  return hasFloor(next) || hasLoanCap(next) ? [...otherRules, next] : otherRules;
}

/** Returns the cap less the buffer, or Infinity without a cap. */
export function getBudget({ monthlyCap, bufferAmount }: BudgetSettings): number {
  return monthlyCap === null ? Infinity : subtractMoney(monthlyCap, bufferAmount);
}

export function isAtAlertThreshold(total: number, settings: BudgetSettings): boolean {
  return (
    settings.monthlyCap !== null &&
    toCents(total) * 100 >= toCents(settings.monthlyCap) * settings.alertThresholdPct
  );
}

/** Returns the budget fields alone, without past months or rules of loans not in `loanIds`. */
export function pruneBudgetSettings(
  settings: BudgetSettings,
  loanIds: readonly string[],
  today: Day,
): BudgetSettings {
  const currentMonthIndex = toMonthIndex(today);
  return {
    ...budgetSettingsSchema.parse(settings),
    loanRules: settings.loanRules.filter((rule) => loanIds.includes(rule.loanId)),
    extras: settings.extras.filter((extra) => toMonthIndex(extra.month) >= currentMonthIndex),
    leanMonths: settings.leanMonths.filter((month) => toMonthIndex(month) >= currentMonthIndex),
  };
}
