import { type BudgetSettings, getBudget } from './budget';
import type { Day } from '../calendar/calendar';
import { fromCents, subtractMoney } from '../money/money';
import { previewPlan } from '../plans/computePlan';
import { getDebtFreeDate, type PlanInputs } from '../plans/plan';
import { createPlanSetup, sumRequiredPayments } from '../plans/planSetup';
import type { Block, Warning } from '../plans/warning';
import { applyScenario } from '../refinance/closing';

export interface WhatIfOutcome {
  totalPayment: number;
  totalInterest: number;
  debtFreeDate: Day;
}

/** How the budget divides beyond the required payments. `spare` is `extra` plus `unspent`. */
interface BudgetFit {
  shortfall: number;
  spare: number;
  extra: number;
  unspent: number;
  alertAmount: number;
}

/** The free view of a plan. The split and the schedule belong to the paid run. */
export interface WhatIf {
  /** The sum of the minimums and floors. */
  required: number;
  outcome: WhatIfOutcome | null;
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

export function buildBudgetFit(
  { required, outcome }: WhatIf,
  settings: BudgetSettings,
): BudgetFit | null {
  if (settings.monthlyCap === null) return null;
  const margin = subtractMoney(getBudget(settings), required);
  const spare = Math.max(0, margin);
  const plannedExtra = Math.max(0, subtractMoney(outcome?.totalPayment ?? 0, required));
  const extra = settings.goal === 'faster_payoff' ? spare : plannedExtra;
  return {
    shortfall: Math.max(0, -margin),
    spare,
    extra,
    unspent: subtractMoney(spare, extra),
    alertAmount: fromCents(settings.monthlyCap * settings.alertThresholdPct),
  };
}
