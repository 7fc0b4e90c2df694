import type { PlanInputs } from './plan';
import { type PlanSetup, sumRequiredPayments } from './planSetup';
import type { Simulation } from './simulate';
import type { Block } from './warning';
import {
  type BudgetSettings,
  budgetSettingsSchema,
  getBudget,
  getLoanRule,
} from '../budget/budget';
import { isValidAmount, isValidApr, isValidDueDay, isValidTerm } from '../limits';
import { calculateLevelPayment } from '../loans/amortization';
import { isOpenLoan, type LoanSnapshot } from '../loans/loan';
import { toCents } from '../money/money';
import { hasMissingLoan, refinanceOfferSchema } from '../refinance/scenario';

function hasValidFigures(loan: LoanSnapshot): boolean {
  return (
    [loan.balance, loan.currentPayment, loan.minPayment].every(isValidAmount) &&
    [loan.aprPct, loan.promo?.aprPct ?? 0].every(isValidApr) &&
    isValidTerm(loan.termMonths) &&
    isValidDueDay(loan.dueDay)
  );
}

function hasFloorAboveCap(loan: LoanSnapshot, settings: BudgetSettings): boolean {
  const { atLeast, atMost, isMinimumOnly } = getLoanRule(settings.loanRules, loan.id);
  return (atLeast ?? 0) > (isMinimumOnly ? loan.minPayment : (atMost ?? Infinity));
}

function findInvalidFields({ loans, settings, scenario }: PlanInputs): Block[] {
  const openLoans = loans.filter(isOpenLoan);
  const blocks = openLoans
    .filter((loan) => !hasValidFigures(loan))
    .map((loan): Block => ({ code: 'field_invalid', loanId: loan.id, source: 'loan' }));
  if (
    !budgetSettingsSchema.safeParse(settings).success ||
    openLoans.some((loan) => hasFloorAboveCap(loan, settings))
  ) {
    blocks.push({ code: 'field_invalid', loanId: null, source: 'budget' });
  }
  if (
    scenario &&
    (!refinanceOfferSchema.safeParse(scenario).success || hasMissingLoan(scenario, loans))
  ) {
    blocks.push({ code: 'field_invalid', loanId: null, source: 'scenario' });
  }
  return blocks;
}

function findAmountsBelowMinimum(loan: LoanSnapshot, settings: BudgetSettings): Block[] {
  const amounts = [
    { source: 'loan', amount: loan.currentPayment },
    { source: 'budget', amount: getLoanRule(settings.loanRules, loan.id).atMost ?? Infinity },
  ] as const;
  return amounts
    .filter(({ amount }) => toCents(amount) < toCents(loan.minPayment))
    .map((amount) => ({
      code: 'below_minimum',
      loanId: loan.id,
      minimum: loan.minPayment,
      ...amount,
    }));
}

export function findCapBlocks({ goal, monthlyCap }: BudgetSettings): Block[] {
  return goal === 'faster_payoff' && monthlyCap === null
    ? [{ code: 'cap_required', loanId: null }]
    : [];
}

/** The checks that need no calculation. */
export function findInputBlocks(inputs: PlanInputs): Block[] {
  const openLoans = inputs.loans.filter(isOpenLoan);
  if (openLoans.length === 0) return [{ code: 'no_loans', loanId: null }];
  return [
    ...findCapBlocks(inputs.settings),
    ...findInvalidFields(inputs),
    ...openLoans.flatMap((loan) => findAmountsBelowMinimum(loan, inputs.settings)),
  ];
}

export function findBudgetBlocks(setup: PlanSetup): Block[] {
  const required = sumRequiredPayments(setup);
  const budget = getBudget(setup.settings);
  return required > budget
    ? [{ code: 'minimums_exceed_budget', loanId: null, required, budget }]
    : [];
}

export function findPayoffBlocks({ outcomes }: Simulation): Block[] {
  return outcomes
    .filter((outcome) => outcome.payoffMonth === Infinity)
    .map(({ loan: { source } }) => ({
      code: 'never_pays_off',
      loanId: source.id,
      workingPayment: calculateLevelPayment(source.balance, source.aprPct, source.termMonths),
      termMonths: source.termMonths,
    }));
}
