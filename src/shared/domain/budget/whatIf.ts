import type { Day } from '../calendar/calendar';
import { previewPlan } from '../plans/computePlan';
import { getDebtFreeDate, type PlanInputs } from '../plans/plan';
import { createPlanSetup, sumRequiredPayments } from '../plans/planSetup';
import type { Block, Warning } from '../plans/warning';
import { applyScenario } from '../refinance/closing';

/** The free view of a plan. The split and the schedule belong to the paid run. */
export interface WhatIf {
  /** The sum of the minimums and floors. */
  required: number;
  outcome: { totalPayment: number; totalInterest: number; debtFreeDate: Day } | null;
  alerts: (Block | Warning)[];
}

export function evaluateWhatIf(inputs: PlanInputs): WhatIf {
  const { plan, blocks } = previewPlan(inputs);
  return {
    required: sumRequiredPayments(
      createPlanSetup(applyScenario(inputs), inputs.settings, inputs.today),
    ),
    outcome: plan && {
      totalPayment: plan.totalPayment,
      totalInterest: plan.totalInterest,
      debtFreeDate: getDebtFreeDate(plan),
    },
    alerts: plan?.warnings ?? blocks,
  };
}
