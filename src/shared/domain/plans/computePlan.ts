import { findBudgetBlocks, findCapBlocks, findInputBlocks, findPayoffBlocks } from './blocks';
import { createAvalancheOrder, createSnowballOrder, simulateOrder } from './extraOrder';
import { simulateLowerMonthly } from './lowerMonthly';
import { searchLowestCost } from './lowestCost';
import type { LoanOutcome } from './monthlySteps';
import { type Allocation, getStrategy, type Plan, type PlanInputs } from './plan';
import type { PlanCalendar } from './planCalendar';
import { createPlanSetup, type PlanSetup } from './planSetup';
import { findComparisonWarnings, findLoanWarnings, findThresholdWarnings } from './planWarnings';
import { createPortfolio, type Portfolio } from './portfolio';
import { getInterestPaid, getPaymentAt, getPayoffDate, getStretches } from './repayment';
import type { Simulation } from './simulate';
import type { Task } from './task';
import type { Block } from './warning';
import { fromCents, sumMoney } from '../money/money';

/** `plan` is null exactly when `blocks` is not empty. */
export interface PlanResult {
  plan: Plan | null;
  blocks: Block[];
}

/** Simulates the setup's strategy, with avalanche standing in for the Lowest cost search. */
export function simulateWithoutSearch(setup: PlanSetup): Simulation {
  const strategy = getStrategy(setup.settings);
  if (strategy === 'lower_monthly') return simulateLowerMonthly(setup);
  const createOrder = strategy === 'snowball' ? createSnowballOrder : createAvalancheOrder;
  return simulateOrder(setup, createOrder(setup.loans));
}

function createAllocation(outcome: LoanOutcome, calendar: PlanCalendar): Allocation {
  const stretches = getStretches(outcome);
  return {
    loanId: outcome.loan.source.id,
    payment: getPaymentAt(stretches, 1 - outcome.loan.firstMonth),
    required: fromCents(outcome.loan.requiredCents),
    payoffDate: getPayoffDate(outcome, calendar),
    interest: getInterestPaid(outcome),
    stretches,
  };
}

function createPlanResult(
  simulation: Simulation,
  setup: PlanSetup,
  portfolio: Portfolio,
): PlanResult {
  const blocks = findPayoffBlocks(simulation);
  if (blocks.length > 0) return { plan: null, blocks };

  const allocations = simulation.outcomes.map((outcome) =>
    createAllocation(outcome, setup.calendar),
  );
  const totals = {
    strategy: getStrategy(setup.settings),
    totalPayment: sumMoney(allocations, (allocation) => allocation.payment),
    totalInterest: sumMoney(allocations, (allocation) => allocation.interest),
    allocations,
  };
  const warnings = [
    ...findThresholdWarnings(totals, setup),
    ...findComparisonWarnings(totals, portfolio),
    ...simulation.outcomes.flatMap((outcome) => findLoanWarnings(outcome, setup)),
  ];
  return { plan: { ...totals, warnings }, blocks };
}

function findSetupBlocks(setup: PlanSetup): Block[] {
  return [...findCapBlocks(setup.settings), ...findBudgetBlocks(setup)];
}

/** The paid calculation of one strategy. Requires inputs that passed `findInputBlocks`. */
export function* computePlan(setup: PlanSetup, portfolio: Portfolio): Task<PlanResult> {
  const blocks = findSetupBlocks(setup);
  if (blocks.length > 0) return { plan: null, blocks };
  const simulation =
    getStrategy(setup.settings) === 'lowest_cost'
      ? yield* searchLowestCost(setup)
      : simulateWithoutSearch(setup);
  return createPlanResult(simulation, setup, portfolio);
}

/** The free calculation behind the pre-checks and what-ifs. It skips the Lowest cost search. */
export function previewPlan(inputs: PlanInputs): PlanResult {
  const inputBlocks = findInputBlocks(inputs);
  if (inputBlocks.length > 0) return { plan: null, blocks: inputBlocks };

  const portfolio = createPortfolio(inputs);
  const setup = createPlanSetup(portfolio.loans, inputs.settings, inputs.today);
  const blocks = findSetupBlocks(setup);
  if (blocks.length > 0) return { plan: null, blocks };
  return createPlanResult(simulateWithoutSearch(setup), setup, portfolio);
}
