import { z } from 'zod';

import { type Day, getDueDate } from '../calendar/calendar';
import { MAX_PLAN_MONTHS } from '../limits';
import type { LoanOutcome } from './monthlySteps';
import { fromPlanMonth, type PlanCalendar } from './planCalendar';
import { sumPaidCents } from './simulate';
import { fromCents } from '../money/money';

/** Runs of equal payments, from the loan's first due date after the run. */
export const stretchesSchema = z
  .array(
    z.object({
      months: z
        .int()
        .min(1)
        .max(MAX_PLAN_MONTHS + 1),
      payment: z.number().min(0),
    }),
  )
  .min(1);
export type Stretch = z.infer<typeof stretchesSchema>[number];

export function getStretches(outcome: LoanOutcome): Stretch[] {
  return outcome.stretches.map(({ monthCount, paymentCents }) => ({
    months: monthCount,
    payment: fromCents(paymentCents),
  }));
}

/** Returns the payment at zero-based `paymentIndex`, or 0 after the last one. */
export function getPaymentAt(stretches: readonly Stretch[], paymentIndex: number): number {
  let endIndex = 0;
  for (const { months, payment } of stretches) {
    endIndex += months;
    if (paymentIndex < endIndex) return payment;
  }
  return 0;
}

/** Requires a cleared loan. */
export function getInterestPaid(outcome: LoanOutcome): number {
  return fromCents(sumPaidCents(outcome) - outcome.loan.balanceCents);
}

/** Requires a cleared loan. */
export function getPayoffDate(outcome: LoanOutcome, calendar: PlanCalendar): Day {
  return getDueDate(fromPlanMonth(calendar, outcome.payoffMonth), outcome.loan.source.dueDay);
}
