import { z } from 'zod';

import { budgetSettingsSchema, DEFAULT_BUDGET_SETTINGS } from '../budget/budget';
import { daySchema, timestampSchema } from '../schemas';

export const settingsSchema = budgetSettingsSchema.extend({
  currency: z.string().regex(/^[A-Z]{3}$/),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  /** The date of the first run ever locked. Balances gain interest on later due dates. */
  trackedFrom: daySchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(currency: string): Settings {
  return { ...DEFAULT_BUDGET_SETTINGS, currency, disclaimerAcceptedAt: null, trackedFrom: null };
}
