import { toMonthIndex } from '../calendar/calendar';
import { MAX_TERM_MONTHS } from '../limits';
import {
  type BudgetSettings,
  getBudget,
  getLoanRule,
  hasFloor,
  hasLoanCap,
  type LoanRule,
  setLoanRule,
} from './budget';
import { findDebtFreeCap } from './debtFreeBy';
import { sumCurrentPayments } from '../loans/totals';
import { addMoney, subtractMoney, toCents } from '../money/money';
import type { PlanInputs } from '../plans/plan';
import type { Block, Warning } from '../plans/warning';
import { getKeptLoans } from '../refinance/closing';

export type BudgetFix =
  | { kind: 'set_cap' | 'raise_cap'; cap: number }
  | { kind: 'set_buffer'; buffer: number }
  | { kind: 'set_cap_and_buffer'; cap: number; buffer: number }
  | { kind: 'set_floor'; loanId: string; floor: number }
  | { kind: 'drop_floor' | 'drop_loan_cap'; loanId: string };

type AlertOf<Code> = Extract<Block | Warning, { code: Code }>;

function findShortfallFixes(
  { required }: AlertOf<'minimums_exceed_budget'>,
  settings: BudgetSettings,
): BudgetFix[] {
  const fixes: BudgetFix[] = [
    { kind: 'raise_cap', cap: addMoney(required, settings.bufferAmount) },
  ];
  const largestBuffer = subtractMoney(settings.monthlyCap ?? 0, required);
  if (largestBuffer >= 0) fixes.push({ kind: 'set_buffer', buffer: largestBuffer });
  for (const { loanId } of settings.loanRules.filter(hasFloor)) {
    fixes.push({ kind: 'drop_floor', loanId });
  }
  return fixes;
}

function findThresholdFixes(warning: AlertOf<'near_cap'>, settings: BudgetSettings): BudgetFix[] {
  // Faster payoff spends the whole budget, so the buffer must rise with the cap.
  const cap = Math.floor(toCents(warning.total) / warning.thresholdPct) + 1;
  const samePaymentFix: BudgetFix = {
    kind: 'set_cap_and_buffer',
    cap,
    buffer: subtractMoney(cap, getBudget(settings)),
  };
  if (warning.clearingBuffer === null) return [samePaymentFix];
  return [{ kind: 'set_buffer', buffer: warning.clearingBuffer }, samePaymentFix];
}

function isLoanCapped(settings: BudgetSettings, loanId: string): boolean {
  return hasLoanCap(getLoanRule(settings.loanRules, loanId));
}

function findUnderpaymentFixes(
  loanId: string,
  floor: number,
  settings: BudgetSettings,
): BudgetFix[] {
  if (isLoanCapped(settings, loanId)) return [{ kind: 'drop_loan_cap', loanId }];
  const currentFloor = getLoanRule(settings.loanRules, loanId).atLeast ?? 0;
  return floor > currentFloor ? [{ kind: 'set_floor', loanId, floor }] : [];
}

function findPayoffFixes(
  { loanId, workingPayment }: AlertOf<'never_pays_off'>,
  inputs: PlanInputs,
): BudgetFix[] {
  if (inputs.settings.goal === 'faster_payoff' && !isLoanCapped(inputs.settings, loanId)) {
    const result = findDebtFreeCap(inputs, toMonthIndex(inputs.today) + MAX_TERM_MONTHS - 1);
    if (result.kind === 'cap') return [{ kind: 'raise_cap', cap: result.cap }];
  }
  return findUnderpaymentFixes(loanId, workingPayment, inputs.settings);
}

function findCandidateFixes(alert: Block | Warning, inputs: PlanInputs): BudgetFix[] {
  const { settings } = inputs;
  switch (alert.code) {
    case 'cap_required':
      return [
        {
          kind: 'set_cap',
          cap: Math.ceil(addMoney(sumCurrentPayments(inputs.loans), settings.bufferAmount)),
        },
      ];
    case 'below_minimum':
      return alert.source === 'budget' ? [{ kind: 'drop_loan_cap', loanId: alert.loanId }] : [];
    case 'minimums_exceed_budget':
      return findShortfallFixes(alert, settings);
    case 'never_pays_off':
      return findPayoffFixes(alert, inputs);
    case 'near_cap':
      return findThresholdFixes(alert, settings);
    case 'long_term':
    case 'past_term':
      return findUnderpaymentFixes(alert.loanId, alert.workingPayment, settings);
    case 'balance_grows':
      return findUnderpaymentFixes(alert.loanId, Math.ceil(alert.interest), settings);
    case 'clear_by_missed':
      return [
        {
          kind: isLoanCapped(settings, alert.loanId) ? 'drop_loan_cap' : 'drop_floor',
          loanId: alert.loanId,
        },
      ];
    default:
      return [];
  }
}

/** Lists the budget changes that address `alert`, each with its exact figure. */
export function findFixes(alert: Block | Warning, inputs: PlanInputs): BudgetFix[] {
  const keptLoanIds = getKeptLoans(inputs).map((loan) => loan.id);
  return findCandidateFixes(alert, inputs).filter(
    (fix) => !('loanId' in fix) || keptLoanIds.includes(fix.loanId),
  );
}

export function canRefinanceHelp(alert: Block | Warning): boolean {
  if (alert.code === 'near_cap') return alert.clearingBuffer === null;
  return ['minimums_exceed_budget', 'never_pays_off', 'no_reduction', 'small_saving'].includes(
    alert.code,
  );
}

function changeLoanRule(
  settings: BudgetSettings,
  loanId: string,
  changes: Partial<LoanRule>,
): BudgetSettings {
  const rule = { ...getLoanRule(settings.loanRules, loanId), ...changes };
  return { ...settings, loanRules: setLoanRule(settings.loanRules, rule) };
}

export function applyFix(settings: BudgetSettings, fix: BudgetFix): BudgetSettings {
  switch (fix.kind) {
    case 'set_cap':
    case 'raise_cap':
      return { ...settings, monthlyCap: fix.cap };
    case 'set_buffer':
      return { ...settings, bufferAmount: fix.buffer };
    case 'set_cap_and_buffer':
      return { ...settings, monthlyCap: fix.cap, bufferAmount: fix.buffer };
    case 'set_floor':
      return changeLoanRule(settings, fix.loanId, { atLeast: fix.floor });
    case 'drop_floor':
      return changeLoanRule(settings, fix.loanId, { atLeast: null, clearBy: null });
    case 'drop_loan_cap':
      return changeLoanRule(settings, fix.loanId, { atMost: null, isMinimumOnly: false });
  }
}
