import { LEAD_IN_MONTH, type PlanCalendar, toPlanMonth } from './planCalendar';
import { getRateInMonth, type PlanLoan } from './planLoan';
import { type LoanRule, PROMO_END } from '../budget/budget';
import { type MonthIndex, toMonthIndex } from '../calendar/calendar';
import { getLastPromoMonth, type InterestTerms } from '../loans/loan';
import { toCents } from '../money/money';

// A final balance under half a cent rounds to zero; the rest of that half absorbs float error.
const ROUNDING_ALLOWANCE_CENTS = 0.4;

export function getClearByMonth(rule: LoanRule, terms: InterestTerms): MonthIndex | null {
  if (rule.clearBy === null) return null;
  return rule.clearBy === PROMO_END ? getLastPromoMonth(terms) : toMonthIndex(rule.clearBy);
}

/**
 * Returns the smallest floor whose payments, with the lead-in and the lean months' minimums, have
 * a present value that covers the balance. Returns 0 if no month up to `targetMonth` takes a floor.
 */
function calculateClearByCents(
  loan: PlanLoan,
  targetMonth: number,
  leanMonths: ReadonlySet<number>,
): number {
  let uncoveredCents = loan.balanceCents;
  let discountFactor = 1;
  let annuityFactor = 0;
  for (let month = loan.firstMonth; month <= targetMonth; month += 1) {
    discountFactor /= 1 + getRateInMonth(loan, month);
    if (month === LEAD_IN_MONTH) uncoveredCents -= loan.currentCents * discountFactor;
    else if (leanMonths.has(month)) uncoveredCents -= loan.minimumCents * discountFactor;
    else annuityFactor += discountFactor;
  }
  if (annuityFactor === 0) return 0;
  return Math.ceil((uncoveredCents - ROUNDING_ALLOWANCE_CENTS * discountFactor) / annuityFactor);
}

export function applyLoanRule(
  loan: PlanLoan,
  rule: LoanRule,
  calendar: PlanCalendar,
  leanMonths: ReadonlySet<number>,
): PlanLoan {
  const clearByMonth = getClearByMonth(rule, loan.source);
  const clearByCents =
    clearByMonth === null
      ? 0
      : calculateClearByCents(loan, toPlanMonth(calendar, clearByMonth), leanMonths);
  const maximumCents = rule.isMinimumOnly ? loan.minimumCents : toCents(rule.atMost ?? Infinity);
  // The loan cap wins over a clear-by floor that has outgrown it; the plan then warns of the miss.
  const requiredCents = Math.max(
    loan.minimumCents,
    toCents(rule.atLeast ?? 0),
    Math.min(clearByCents, maximumCents),
  );
  return { ...loan, requiredCents, regularCents: requiredCents, maximumCents };
}
