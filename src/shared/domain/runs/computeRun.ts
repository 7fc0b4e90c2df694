import { getPlannedLoans, type RecordedPlan, type Run, type RunResult } from './run';
import type { BudgetSettings } from '../budget/budget';
import { getActivePromo, type LoanSnapshot } from '../loans/loan';
import { computePlan, type PlanResult } from '../plans/computePlan';
import { getStrategy, type Plan, type PlanInputs, STRATEGIES, type Strategy } from '../plans/plan';
import { createPlanSetup } from '../plans/planSetup';
import { createPortfolio } from '../plans/portfolio';
import type { Task } from '../plans/task';
import { SEVERITY_BY_CODE, type Warning } from '../plans/warning';

function applyStrategy(settings: BudgetSettings, strategy: Strategy): BudgetSettings {
  return strategy === 'lower_monthly'
    ? { ...settings, goal: strategy }
    : { ...settings, goal: 'faster_payoff', method: strategy };
}

/** Computes the chosen strategy and its alternatives. Requires inputs that `previewPlan` passes. */
export function* computeRun(inputs: PlanInputs): Task<RunResult> {
  const portfolio = createPortfolio(inputs);
  const { loans, ...sharedFigures } = portfolio;
  const computeStrategy = (strategy: Strategy): Task<PlanResult> =>
    computePlan(
      createPlanSetup(loans, applyStrategy(inputs.settings, strategy), inputs.today),
      portfolio,
    );

  const chosen = yield* computeStrategy(getStrategy(inputs.settings));
  if (!chosen.plan) {
    throw new Error(
      `computeRun: inputs are blocked by ${chosen.blocks.map(({ code }) => code).join()}`,
    );
  }

  const result: RunResult = {
    ...chosen.plan,
    ...sharedFigures,
    inputsSnapshot: inputs,
    alternatives: [],
    blockedStrategies: [],
  };
  const hasPromo = loans.some((loan) => getActivePromo(loan, inputs.today));
  for (const strategy of STRATEGIES) {
    if (strategy === result.strategy || (strategy === 'lowest_cost' && !hasPromo)) continue;
    yield;
    const { plan } = yield* computeStrategy(strategy);
    if (plan) result.alternatives.push(plan);
    else {
      result.blockedStrategies.push({
        strategy,
        isCapMissing: inputs.settings.monthlyCap === null,
      });
    }
  }
  return result;
}

export function createDraftRun(
  result: RunResult,
  identity: Pick<Run, 'id' | 'createdAt'>,
  describeWarning: (warning: Warning, loans: readonly LoanSnapshot[]) => string,
): Run {
  const loans = getPlannedLoans(result);
  const recordWarnings = (plan: Plan): RecordedPlan['warnings'] =>
    plan.warnings.map((warning) => ({
      ...warning,
      severity: SEVERITY_BY_CODE[warning.code],
      message: describeWarning(warning, loans),
    }));
  return {
    ...identity,
    status: 'draft',
    ...result,
    warnings: recordWarnings(result),
    alternatives: result.alternatives.map((plan) => ({ ...plan, warnings: recordWarnings(plan) })),
  };
}
