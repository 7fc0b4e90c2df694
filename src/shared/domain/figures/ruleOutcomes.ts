import { getById } from '../arrays';
import { getFirstPlanMonth, getOneOffExtra, type Step } from './steps';
import { getLoanRule } from '../budget/budget';
import { getNextDueMonth, type Month, type MonthIndex, toMonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { subtractMoney } from '../money/money';
import { getClearByMonth } from '../plans/loanRules';
import type { Allocation } from '../plans/plan';
import { getPlannedLoans, type RunResult } from '../runs/run';

/** A budget rule, with the plan's figure that shows how it was kept. */
export type RuleOutcome =
  | { kind: 'minimums' }
  | { kind: 'cap'; limit: number; highestMonth: number; hasOneOffs: boolean }
  | { kind: 'buffer'; limit: number; smallestMargin: number }
  | { kind: 'threshold'; thresholdPct: number; isReached: boolean }
  | { kind: 'at_least'; loan: LoanSnapshot; limit: number; payment: number }
  | { kind: 'at_most' | 'minimum_only'; loan: LoanSnapshot; limit: number; payment: number }
  | {
      kind: 'clear_by';
      loan: LoanSnapshot;
      targetMonthIndex: MonthIndex;
      payoffMonthIndex: MonthIndex;
    }
  | { kind: 'one_off'; monthIndex: MonthIndex; amount: number; total: MonthTotal }
  | { kind: 'lean'; monthIndex: MonthIndex; total: MonthTotal };

/** Null when the plan does not apply the rule to that month. */
type MonthTotal = number | null;

function listBudgetOutcomes(run: RunResult, steps: readonly Step[]): RuleOutcome[] {
  const { monthlyCap, bufferAmount, alertThresholdPct } = run.inputsSnapshot.settings;
  if (monthlyCap === null) return [];

  const totalsWithoutOneOffs = steps
    .filter((step) => step.kind !== 'lead_in')
    .map((step) =>
      step.kind === 'one_off'
        ? subtractMoney(step.total, getOneOffExtra(run, step.firstMonthIndex))
        : step.total,
    );
  const highestMonth = Math.max(0, ...totalsWithoutOneOffs);
  const outcomes: RuleOutcome[] = [
    {
      kind: 'cap',
      limit: monthlyCap,
      highestMonth,
      hasOneOffs: steps.some((step) => step.kind === 'one_off'),
    },
  ];
  if (bufferAmount > 0) {
    outcomes.push({
      kind: 'buffer',
      limit: bufferAmount,
      smallestMargin: subtractMoney(monthlyCap, highestMonth),
    });
  }
  const isReached = run.warnings.some((warning) => warning.code === 'near_cap');
  return [...outcomes, { kind: 'threshold', thresholdPct: alertThresholdPct, isReached }];
}

function listLoanOutcomes(
  run: RunResult,
  loan: LoanSnapshot,
  allocation: Allocation,
  firstPlanMonth: MonthIndex,
): RuleOutcome[] {
  const rule = getLoanRule(run.inputsSnapshot.settings.loanRules, loan.id);
  const hasLeadIn = getNextDueMonth(run.inputsSnapshot.today, loan.dueDay) < firstPlanMonth;
  const planStretches = allocation.stretches.filter(
    ({ months }, index) => !hasLeadIn || index > 0 || months > 1,
  );
  const highestPayment = Math.max(0, ...planStretches.map(({ payment }) => payment));
  const targetMonthIndex = getClearByMonth(rule, loan);

  const outcomes: RuleOutcome[] = [];
  if (rule.atLeast !== null) {
    outcomes.push({ kind: 'at_least', loan, limit: rule.atLeast, payment: allocation.required });
  }
  if (rule.atMost !== null) {
    outcomes.push({ kind: 'at_most', loan, limit: rule.atMost, payment: highestPayment });
  }
  if (rule.isMinimumOnly) {
    outcomes.push({ kind: 'minimum_only', loan, limit: loan.minPayment, payment: highestPayment });
  }
  if (targetMonthIndex !== null) {
    outcomes.push({
      kind: 'clear_by',
      loan,
      targetMonthIndex,
      payoffMonthIndex: toMonthIndex(allocation.payoffDate),
    });
  }
  return outcomes;
}

function listMonthOutcomes(run: RunResult, steps: readonly Step[]): RuleOutcome[] {
  const { extras, leanMonths } = run.inputsSnapshot.settings;
  const ruledSteps = steps.filter(({ kind }) => kind === 'one_off' || kind === 'lean');
  const findMonthTotal = (month: Month): { monthIndex: MonthIndex; total: MonthTotal } => {
    const monthIndex = toMonthIndex(month);
    return {
      monthIndex,
      total: ruledSteps.find((step) => step.firstMonthIndex === monthIndex)?.total ?? null,
    };
  };
  return [
    ...extras.map(({ month, amount }): RuleOutcome => ({
      kind: 'one_off',
      amount,
      ...findMonthTotal(month),
    })),
    ...leanMonths.map((month): RuleOutcome => ({ kind: 'lean', ...findMonthTotal(month) })),
  ];
}

export function buildRuleOutcomes(run: RunResult, steps: readonly Step[]): RuleOutcome[] {
  const plannedLoans = getPlannedLoans(run);
  const firstPlanMonth = getFirstPlanMonth(run);
  return [
    ...listBudgetOutcomes(run, steps),
    { kind: 'minimums' },
    ...run.allocations.flatMap((allocation) =>
      listLoanOutcomes(run, getById(plannedLoans, allocation.loanId), allocation, firstPlanMonth),
    ),
    ...listMonthOutcomes(run, steps),
  ];
}

export function needsAttention(outcome: RuleOutcome): boolean {
  if (outcome.kind === 'threshold') return outcome.isReached;
  if ('total' in outcome) return outcome.total === null;
  return outcome.kind === 'clear_by' && outcome.payoffMonthIndex > outcome.targetMonthIndex;
}
