import { z } from 'zod';

import { type Day, getNextDueDate, getNextDueMonth, type MonthIndex } from '../calendar/calendar';
import { toCents } from '../money/money';
import {
  amountSchema,
  aprSchema,
  daySchema,
  dueDaySchema,
  idSchema,
  nameSchema,
  termSchema,
  timestampSchema,
} from '../schemas';

export const LOAN_TYPES = ['mortgage', 'auto', 'student', 'personal', 'card', 'other'] as const;
export type LoanType = (typeof LOAN_TYPES)[number];

const promoSchema = z.object({ aprPct: aprSchema, endsOn: daySchema });
type Promo = z.infer<typeof promoSchema>;

const interestTermsSchema = z.object({
  aprPct: aprSchema,
  dueDay: dueDaySchema,
  promo: promoSchema.nullable(),
});
export type InterestTerms = z.infer<typeof interestTermsSchema>;

const loanDetailsSchema = z.object({
  name: nameSchema,
  type: z.enum(LOAN_TYPES),
  balance: amountSchema,
  termMonths: termSchema,
  currentPayment: amountSchema,
  minPayment: amountSchema,
  startDate: daySchema,
  ...interestTermsSchema.shape,
});
/** The fields of the Loan Editor. */
export type LoanDetails = z.infer<typeof loanDetailsSchema>;

export const loanSnapshotSchema = loanDetailsSchema.extend({
  id: idSchema,
  /** Incremented by each edit, so that a run can tell an edit from a logged payment. */
  revision: z.int().min(0),
});
/** A loan as of one day: `balance` is the tracked balance and `termMonths` is counted down. */
export type LoanSnapshot = z.infer<typeof loanSnapshotSchema>;

export const loanSchema = loanSnapshotSchema.extend({
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The day on which `balance` was typed. */
  balanceDate: daySchema,
  /** Terms that edits replaced, oldest first. Each applies to due dates up to `until`. */
  pastTerms: z.array(interestTermsSchema.extend({ until: daySchema })),
  refinancedOn: daySchema.nullable(),
});
export type Loan = z.infer<typeof loanSchema>;

export function isOpenLoan(loan: Pick<LoanDetails, 'balance'>): boolean {
  return toCents(loan.balance) !== 0;
}

export function hasSameDetails(left: LoanDetails, right: LoanDetails): boolean {
  // Parsing drops the other fields and fixes the key order.
  return (
    JSON.stringify(loanDetailsSchema.parse(left)) === JSON.stringify(loanDetailsSchema.parse(right))
  );
}

export function getAprOnDueDate(terms: InterestTerms, dueDate: Day): number {
  return terms.promo && dueDate <= terms.promo.endsOn ? terms.promo.aprPct : terms.aprPct;
}

/** Returns the promotion if it still covers a due date after `today`. */
export function getActivePromo(terms: InterestTerms, today: Day): Promo | null {
  return terms.promo && getNextDueDate(today, terms.dueDay) <= terms.promo.endsOn
    ? terms.promo
    : null;
}

/** Returns the month of the last due date that the promotion covers. */
export function getLastPromoMonth(terms: InterestTerms): MonthIndex | null {
  return terms.promo && getNextDueMonth(terms.promo.endsOn, terms.dueDay) - 1;
}
