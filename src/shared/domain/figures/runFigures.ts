import { getById } from '../arrays';
import { buildRuleOutcomes, type RuleOutcome } from './ruleOutcomes';
import { buildSplit, type SplitLine } from './split';
import { buildSteps, getFirstPlanMonth, type MonthKind, type Step } from './steps';
import { getBudget } from '../budget/budget';
import { type Day, type MonthIndex, toMonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { sumBalances } from '../loans/totals';
import { addMoney, subtractMoney } from '../money/money';
import { calculateSaving, getDebtFreeDate } from '../plans/plan';
import { getPlannedLoans, type RunResult } from '../runs/run';

/** What the result screen and the PDF both show of a run. */
export interface RunFigures {
  firstMonthIndex: MonthIndex;
  firstMonthKind: MonthKind;
  totalPayment: number;
  previousTotal: number;
  paymentChange: number;
  /** The total of the first month that is neither lean nor has a one-off extra. */
  usualPayment: number | null;
  leadIn: { monthIndex: MonthIndex; total: number; overBudgetBy: number } | null;
  debtFreeDate: Day;
  monthCount: number;
  /** Negative when the plan ends later than "as today". */
  monthsSooner: number | null;
  totalBalance: number;
  totalInterest: number;
  fees: number;
  totalCost: number;
  saving: number | null;
  neverEndingLoans: LoanSnapshot[];
  split: SplitLine[];
  steps: Step[];
  ruleOutcomes: RuleOutcome[];
}

export function buildRunFigures(run: RunResult): RunFigures {
  const { asToday, inputsSnapshot, totalPayment, previousTotal, totalInterest } = run;
  const steps = buildSteps(run);
  const firstMonthIndex = getFirstPlanMonth(run);
  const leadInStep = steps.find((step) => step.kind === 'lead_in');
  const debtFreeDate = getDebtFreeDate(run);
  const totalBalance = sumBalances(getPlannedLoans(run));
  const fees = run.refinance?.offer.fees ?? 0;

  return {
    firstMonthIndex,
    firstMonthKind:
      steps.find((step) => step.firstMonthIndex === firstMonthIndex)?.kind ?? 'regular',
    totalPayment,
    previousTotal,
    paymentChange: subtractMoney(totalPayment, previousTotal),
    usualPayment: steps.find((step) => step.kind === 'regular')?.total ?? null,
    leadIn: leadInStep
      ? {
          monthIndex: leadInStep.firstMonthIndex,
          total: leadInStep.total,
          overBudgetBy: Math.max(
            0,
            subtractMoney(leadInStep.total, getBudget(inputsSnapshot.settings)),
          ),
        }
      : null,
    debtFreeDate,
    monthCount: toMonthIndex(debtFreeDate) - firstMonthIndex + 1,
    monthsSooner:
      asToday.debtFreeDate === null
        ? null
        : toMonthIndex(asToday.debtFreeDate) - toMonthIndex(debtFreeDate),
    totalBalance,
    totalInterest,
    fees,
    totalCost: addMoney(addMoney(totalBalance, totalInterest), fees),
    saving: calculateSaving(asToday, totalInterest, fees),
    neverEndingLoans: asToday.loans
      .filter(({ payoffDate }) => payoffDate === null)
      .map(({ loanId }) => getById(inputsSnapshot.loans, loanId)),
    split: buildSplit(run),
    steps,
    ruleOutcomes: buildRuleOutcomes(run, steps),
  };
}
