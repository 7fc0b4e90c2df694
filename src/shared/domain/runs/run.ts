import { z } from 'zod';

import type { LoanSnapshot } from '../loans/loan';
import { asTodaySchema } from '../plans/asToday';
import { planInputsSchema, planSchema, STRATEGIES } from '../plans/plan';
import { SEVERITIES, warningSchema } from '../plans/warning';
import { getKeptLoans } from '../refinance/closing';
import { refinancePreviewSchema } from '../refinance/preview';
import { idSchema, timestampSchema } from '../schemas';

const runResultSchema = planSchema.extend({
  inputsSnapshot: planInputsSchema,
  previousTotal: z.number(),
  asToday: asTodaySchema,
  refinance: refinancePreviewSchema.nullable(),
  /** The other strategies that the same credit paid for. */
  alternatives: z.array(planSchema),
  blockedStrategies: z.array(z.object({ strategy: z.enum(STRATEGIES), isCapMissing: z.boolean() })),
});
/** All that a full run calculates. The chosen strategy's plan is at the top level. */
export type RunResult = z.infer<typeof runResultSchema>;

/** Returns the loans that the run's plans pay: the open ones, after any refinance. */
export function getPlannedLoans({ inputsSnapshot, refinance }: RunResult): LoanSnapshot[] {
  return [...getKeptLoans(inputsSnapshot), ...(refinance ? [refinance.newLoan] : [])];
}

function hasValidLoanReferences(run: RunResult): boolean {
  const plannedIds = getPlannedLoans(run)
    .map((loan) => loan.id)
    .join();
  const snapshotIds = new Set(run.inputsSnapshot.loans.map((loan) => loan.id));
  return (
    [run, ...run.alternatives].every(
      (plan) => plan.allocations.map(({ loanId }) => loanId).join() === plannedIds,
    ) && run.asToday.loans.every(({ loanId }) => snapshotIds.has(loanId))
  );
}

const recordedPlanSchema = planSchema.extend({
  warnings: z.array(
    warningSchema.and(z.object({ severity: z.enum(SEVERITIES), message: z.string() })),
  ),
});
export type RecordedPlan = z.infer<typeof recordedPlanSchema>;

export const runSchema = runResultSchema
  .extend({
    id: idSchema,
    createdAt: timestampSchema,
    status: z.enum(['draft', 'locked', 'stale', 'superseded']),
    warnings: recordedPlanSchema.shape.warnings,
    alternatives: z.array(recordedPlanSchema),
  })
  .refine(hasValidLoanReferences, 'allocations[].loanId must match the loans of inputsSnapshot');
export type Run = z.infer<typeof runSchema>;
