import { z } from 'zod';

import { type Day, getLatestDay } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { sumMoney } from '../money/money';
import { daySchema, idSchema } from '../schemas';
import { createPlanCalendar } from './planCalendar';
import { createPlanLoan } from './planLoan';
import { getInterestPaid, getPayoffDate, getStretches, stretchesSchema } from './repayment';
import { NO_BUDGET_POLICY, simulatePayments } from './simulate';

/** The baseline for savings. Null figures mean that a loan never clears at today's payment. */
export const asTodaySchema = z.object({
  totalInterest: z.number().nullable(),
  debtFreeDate: daySchema.nullable(),
  loans: z
    .array(
      z.object({
        loanId: idSchema,
        balance: z.number(),
        payoffDate: daySchema.nullable(),
        stretches: stretchesSchema,
      }),
    )
    .min(1),
});
export type AsToday = z.infer<typeof asTodaySchema>;

export function projectAsToday(loans: readonly LoanSnapshot[], today: Day): AsToday {
  const calendar = createPlanCalendar(loans, today);
  const planLoans = loans.map((loan, index) => createPlanLoan(loan, index, calendar));
  const { outcomes, lastMonth } = simulatePayments(planLoans, NO_BUDGET_POLICY);
  const projections = outcomes.map((outcome) => ({
    loanId: outcome.loan.source.id,
    balance: outcome.loan.source.balance,
    payoffDate: outcome.payoffMonth === Infinity ? null : getPayoffDate(outcome, calendar),
    stretches: getStretches(outcome),
  }));
  if (lastMonth === Infinity) {
    return { totalInterest: null, debtFreeDate: null, loans: projections };
  }
  return {
    totalInterest: sumMoney(outcomes, getInterestPaid),
    debtFreeDate: getLatestDay(projections.flatMap((projection) => projection.payoffDate ?? [])),
    loans: projections,
  };
}
