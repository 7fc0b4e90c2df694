import { type PlanCalendar, toPlanMonth } from './planCalendar';
import { getNextDueMonth } from '../calendar/calendar';
import { getMonthlyRate } from '../loans/amortization';
import { getLastPromoMonth, type LoanSnapshot } from '../loans/loan';
import { toCents } from '../money/money';

const NO_PROMO_MONTH = -1;

/** A loan in the simulation's units: cents, monthly rates and plan months. */
export interface PlanLoan {
  source: LoanSnapshot;
  /** Position in the simulated list, which is entry order. */
  index: number;
  balanceCents: number;
  standardRate: number;
  promoRate: number;
  lastPromoMonth: number;
  firstMonth: number;
  lastTermMonth: number;
  currentCents: number;
  /** The lender's minimum. */
  minimumCents: number;
  /** The larger of the lender's minimum and the loan floor. */
  requiredCents: number;
  /** The payment in a month that is not lean, before any extra. */
  regularCents: number;
  /** The loan cap, or Infinity. */
  maximumCents: number;
}

/** Returns the loan as it is paid today, without budget rules. */
export function createPlanLoan(
  source: LoanSnapshot,
  index: number,
  calendar: PlanCalendar,
): PlanLoan {
  const firstMonth = toPlanMonth(calendar, getNextDueMonth(calendar.today, source.dueDay));
  const lastPromoMonthIndex = getLastPromoMonth(source);
  return {
    source,
    index,
    balanceCents: toCents(source.balance),
    standardRate: getMonthlyRate(source.aprPct),
    promoRate: getMonthlyRate((source.promo ?? source).aprPct),
    lastPromoMonth:
      lastPromoMonthIndex === null ? NO_PROMO_MONTH : toPlanMonth(calendar, lastPromoMonthIndex),
    firstMonth,
    lastTermMonth: firstMonth + source.termMonths - 1,
    currentCents: toCents(source.currentPayment),
    minimumCents: toCents(source.minPayment),
    requiredCents: toCents(source.minPayment),
    regularCents: toCents(source.currentPayment),
    maximumCents: Infinity,
  };
}

export function getRateInMonth(loan: PlanLoan, planMonth: number): number {
  return planMonth <= loan.lastPromoMonth ? loan.promoRate : loan.standardRate;
}

export function hasPromoInPlan(loan: PlanLoan): boolean {
  return loan.lastPromoMonth >= 1;
}
