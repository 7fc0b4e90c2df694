import { z } from 'zod';

import { amountSchema, daySchema, idSchema } from '../schemas';

export const entrySchema = z.object({
  id: idSchema,
  loanId: idSchema,
  /** A payment lowers the balance by `amount`; a statement sets it to `amount`. */
  kind: z.enum(['payment', 'statement']),
  date: daySchema,
  amount: amountSchema,
  /** The due date that the payment was logged against, when the user chose one. */
  dueDate: daySchema.nullable(),
  balanceAfter: z.number().min(0),
});
export type Entry = z.infer<typeof entrySchema>;
export type EntryInput = Omit<Entry, 'balanceAfter'>;
