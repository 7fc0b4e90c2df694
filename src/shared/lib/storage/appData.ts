import { z } from 'zod';

import { type LedgerRow, ledgerRowSchema } from '@/shared/domain/credits/ledger';
import { MAX_ENTRY_COUNT, MAX_LOAN_COUNT, MAX_SCENARIO_COUNT } from '@/shared/domain/limits';
import { type Loan, loanSchema } from '@/shared/domain/loans/loan';
import { type Entry, entrySchema } from '@/shared/domain/progress/entry';
import { type Scenario, scenarioSchema } from '@/shared/domain/refinance/scenario';
import { type Run, runSchema } from '@/shared/domain/runs/run';
import {
  createDefaultSettings,
  type Settings,
  settingsSchema,
} from '@/shared/domain/settings/settings';

import { AppError } from '../errors';
import type { Collection } from './collection';

export interface AppData {
  loans: Loan[];
  settings: Settings;
  scenarios: Scenario[];
  runs: Run[];
  entries: Entry[];
  ledger: LedgerRow[];
}

export type CollectionName = keyof AppData;
/** What a backup holds and a reset erases: everything but the credits. */
export type UserData = Omit<AppData, 'ledger'>;

export const USER_COLLECTION_NAMES = ['loans', 'settings', 'scenarios', 'runs', 'entries'] as const;
export const COLLECTION_NAMES = [...USER_COLLECTION_NAMES, 'ledger'] as const;

function createListSchema<Item extends { id: string }>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      'id must be unique',
    );
}

export const COLLECTIONS: { [Name in CollectionName]: Collection<AppData[Name]> } = {
  loans: { schema: createListSchema(loanSchema), migrations: [] },
  settings: { schema: settingsSchema, migrations: [] },
  scenarios: { schema: createListSchema(scenarioSchema), migrations: [] },
  runs: { schema: createListSchema(runSchema), migrations: [] },
  entries: { schema: createListSchema(entrySchema), migrations: [] },
  ledger: { schema: createListSchema(ledgerRowSchema), migrations: [] },
};

export function createEmptyUserData(currency: string): UserData {
  return {
    loans: [],
    settings: createDefaultSettings(currency),
    scenarios: [],
    runs: [],
    entries: [],
  };
}

export function assertWithinLimits({
  loans = [],
  scenarios = [],
  entries = [],
}: Partial<AppData>): void {
  if (loans.length > MAX_LOAN_COUNT) {
    throw new AppError('loanLimit', `loans.length is ${loans.length}`);
  }
  if (scenarios.length > MAX_SCENARIO_COUNT) {
    throw new AppError('scenarioLimit', `scenarios.length is ${scenarios.length}`);
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new AppError('entryLimit', `entries.length is ${entries.length}`);
  }
}
