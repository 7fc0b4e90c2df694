import { z } from 'zod';

import { sumBy } from '../arrays';
import { idSchema, timestampSchema } from '../schemas';

export const RUN_COST = 1;

/** A store confirms a product id, not a credit count, and its product list may be unreachable. */
export const CREDITS_BY_PRODUCT_ID: ReadonlyMap<string, number> = new Map([
  ['downslope.credits.1', 1],
  ['downslope.credits.5', 5],
  ['downslope.credits.15', 15],
]);

export const ledgerRowSchema = z.object({
  id: idSchema,
  kind: z.enum(['purchase', 'spend', 'restore']),
  delta: z.int(),
  productId: z.string().nullable(),
  transactionId: z.string().nullable(),
  runId: idSchema.nullable(),
  at: timestampSchema,
  /** True on a spend from the charge until its run is saved or the credit is refunded. */
  isPending: z.boolean(),
});
export type LedgerRow = z.infer<typeof ledgerRowSchema>;

interface Grant {
  kind: 'purchase' | 'restore';
  transactionId: string;
  productId: string;
  credits: number;
}

export function getCreditBalance(ledger: readonly LedgerRow[]): number {
  return Math.max(
    0,
    sumBy(ledger, (row) => row.delta),
  );
}

function hasTransaction(ledger: readonly LedgerRow[], transactionId: string): boolean {
  return ledger.some((row) => row.transactionId === transactionId);
}

export function appendGrant(
  ledger: LedgerRow[],
  { credits, ...grant }: Grant,
  at: string,
): LedgerRow[] {
  if (hasTransaction(ledger, grant.transactionId)) return ledger;
  return [
    ...ledger,
    {
      ...grant,
      id: `grant-${grant.transactionId}`,
      delta: credits,
      runId: null,
      at,
      isPending: false,
    },
  ];
}

export function appendPendingSpend(ledger: LedgerRow[], runId: string, at: string): LedgerRow[] {
  return [
    ...ledger,
    {
      id: `spend-${runId}`,
      kind: 'spend',
      delta: -RUN_COST,
      productId: null,
      transactionId: null,
      runId,
      at,
      isPending: true,
    },
  ];
}

export function settlePendingSpends(ledger: LedgerRow[]): LedgerRow[] {
  return ledger.map((row) => (row.isPending ? { ...row, isPending: false } : row));
}

/** Returns `ledger` itself when no spend is pending. */
export function refundPendingSpends(ledger: LedgerRow[], at: string): LedgerRow[] {
  const refunds = ledger
    .filter((row) => row.isPending)
    .map((row) => ({ ...row, id: `refund-${row.runId}`, delta: -row.delta, at }));
  return refunds.length === 0 ? ledger : settlePendingSpends([...ledger, ...refunds]);
}
