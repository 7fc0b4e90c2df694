import { getLoanRule, isAtAlertThreshold } from '../budget/budget';
import { toMonth } from '../calendar/calendar';
import { MAX_TERM_MONTHS } from '../limits';
import { getClearByMonth } from './loanRules';
import type { LoanOutcome } from './monthlySteps';
import { calculateSaving, type Plan } from './plan';
import { fromPlanMonth } from './planCalendar';
import { type PlanSetup, sumRequiredPayments } from './planSetup';
import type { Portfolio } from './portfolio';
import type { Warning } from './warning';
import { calculateLevelPayment } from '../loans/amortization';
import { fromCents, subtractMoney, sumMoney, toCents } from '../money/money';

type PlanTotals = Omit<Plan, 'warnings'>;

const SMALL_SAVING_PCT = 1;

/** Returns the smallest whole buffer that puts month 1 under the threshold, if minimums allow. */
function findClearingBuffer(setup: PlanSetup, cap: number): number | null {
  const headroomCents = (toCents(cap) * (100 - setup.settings.alertThresholdPct)) / 100;
  const oneOffCents = setup.policy.oneOffCentsByMonth.get(1) ?? 0;
  const buffer = Math.floor((headroomCents + oneOffCents) / 100) + 1;
  return sumRequiredPayments(setup) <= subtractMoney(cap, buffer) ? buffer : null;
}

export function findThresholdWarnings(plan: PlanTotals, setup: PlanSetup): Warning[] {
  const { monthlyCap, alertThresholdPct } = setup.settings;
  if (monthlyCap === null || !isAtAlertThreshold(plan.totalPayment, setup.settings)) return [];
  return [
    {
      code: 'near_cap',
      loanId: null,
      total: plan.totalPayment,
      cap: monthlyCap,
      thresholdPct: alertThresholdPct,
      required: sumMoney(plan.allocations, ({ payment, required }) => Math.min(payment, required)),
      clearingBuffer: findClearingBuffer(setup, monthlyCap),
    },
  ];
}

export function findLoanWarnings(
  { loan, payoffMonth, firstShortfall }: LoanOutcome,
  setup: PlanSetup,
): Warning[] {
  const { id: loanId, balance, aprPct, termMonths } = loan.source;
  const paymentCount = payoffMonth - loan.firstMonth + 1;
  const termLimits = [
    { code: 'long_term', limitMonths: MAX_TERM_MONTHS },
    { code: 'past_term', limitMonths: termMonths },
  ] as const;
  const warnings = termLimits
    .filter(({ limitMonths }) => paymentCount > limitMonths)
    .map((limit): Warning => ({
      ...limit,
      loanId,
      paymentCount,
      workingPayment: calculateLevelPayment(balance, aprPct, limit.limitMonths),
    }));

  if (firstShortfall) {
    const { paymentCents, interestCents } = firstShortfall;
    warnings.push({
      code: 'balance_grows',
      loanId,
      payment: fromCents(paymentCents),
      interest: fromCents(interestCents),
    });
  }

  const clearByMonth = getClearByMonth(getLoanRule(setup.settings.loanRules, loanId), loan.source);
  const payoffMonthIndex = fromPlanMonth(setup.calendar, payoffMonth);
  if (clearByMonth !== null && payoffMonthIndex > clearByMonth) {
    warnings.push({
      code: 'clear_by_missed',
      loanId,
      targetMonth: toMonth(clearByMonth),
      payoffMonth: toMonth(payoffMonthIndex),
    });
  }
  return warnings;
}

export function findComparisonWarnings(
  plan: PlanTotals,
  { asToday, refinance, previousTotal }: Portfolio,
): Warning[] {
  const warnings = [...(refinance?.warnings ?? [])];
  const saving = calculateSaving(asToday, plan.totalInterest, refinance?.offer.fees ?? 0);
  if (saving !== null && saving < 0) {
    warnings.push({ code: 'interest_rises', loanId: null, amount: -saving });
  } else if (
    saving !== null &&
    toCents(saving) * 100 < toCents(asToday.totalInterest ?? 0) * SMALL_SAVING_PCT
  ) {
    warnings.push({ code: 'small_saving', loanId: null, amount: saving });
  }
  if (plan.strategy === 'lower_monthly' && plan.totalPayment >= previousTotal) {
    warnings.push({ code: 'no_reduction', loanId: null, amount: previousTotal });
  }
  return warnings;
}
