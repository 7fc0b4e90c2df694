import { getById } from '../arrays';
import {
  type Day,
  getNextDueMonth,
  type MonthIndex,
  toMonth,
  toMonthIndex,
} from '../calendar/calendar';
import { getLastPromoMonth, type LoanSnapshot } from '../loans/loan';
import { sumMoney } from '../money/money';
import type { Allocation } from '../plans/plan';
import { createPlanCalendar } from '../plans/planCalendar';
import { getPlannedLoans, type RunResult } from '../runs/run';

export type MonthKind = 'lead_in' | 'regular' | 'lean' | 'one_off';

export interface StepPayment {
  loan: LoanSnapshot;
  payment: number;
  /** The months of this loan's stretch, which may span several steps. */
  firstMonthIndex: MonthIndex;
  lastMonthIndex: MonthIndex;
}

/** Consecutive months in which every loan's payment stays the same. */
export interface Step {
  kind: MonthKind;
  firstMonthIndex: MonthIndex;
  lastMonthIndex: MonthIndex;
  total: number;
  payments: StepPayment[];
  /** Loans paid as in the previous step and left out of `payments`. */
  unchangedCount: number;
  payoffs: { loan: LoanSnapshot; date: Day }[];
  /** Loans that still have a balance when their promotion ends in this step. */
  promoEndings: { loan: LoanSnapshot; date: Day }[];
}

/** With more loans than this, a step after month 1 lists only the payments that change or end. */
export const MAX_REPEATED_PAYMENTS = 6;

function listStepPayments(loan: LoanSnapshot, allocation: Allocation, today: Day): StepPayment[] {
  let nextMonthIndex = getNextDueMonth(today, loan.dueDay);
  return allocation.stretches.map(({ months, payment }) => {
    nextMonthIndex += months;
    return {
      loan,
      payment,
      firstMonthIndex: nextMonthIndex - months,
      lastMonthIndex: nextMonthIndex - 1,
    };
  });
}

export function getFirstPlanMonth(run: RunResult): MonthIndex {
  return createPlanCalendar(getPlannedLoans(run), run.inputsSnapshot.today).firstMonthIndex;
}

export function getOneOffExtra(run: RunResult, monthIndex: MonthIndex): number {
  const extras = run.inputsSnapshot.settings.extras.filter(
    (extra) => extra.month === toMonth(monthIndex),
  );
  return sumMoney(extras, (extra) => extra.amount);
}

function findSpecialMonths(run: RunResult): Map<MonthIndex, MonthKind> {
  const { leanMonths, extras } = run.inputsSnapshot.settings;
  const kindByMonth = new Map<MonthIndex, MonthKind>();
  if (run.strategy !== 'lower_monthly') {
    leanMonths.forEach((month) => kindByMonth.set(toMonthIndex(month), 'lean'));
    extras.forEach(({ month }) => kindByMonth.set(toMonthIndex(month), 'one_off'));
  }
  return kindByMonth.set(getFirstPlanMonth(run) - 1, 'lead_in');
}

export function buildSteps(run: RunResult): Step[] {
  const plannedLoans = getPlannedLoans(run);
  const firstPlanMonth = getFirstPlanMonth(run);
  const specialMonths = findSpecialMonths(run);
  const timelines = run.allocations.map((allocation) => {
    const loan = getById(plannedLoans, allocation.loanId);
    return {
      loan,
      allocation,
      payoffMonth: toMonthIndex(allocation.payoffDate),
      promoMonth: getLastPromoMonth(loan) ?? Infinity,
    };
  });
  const allPayments = timelines.flatMap(({ loan, allocation }) =>
    listStepPayments(loan, allocation, run.inputsSnapshot.today),
  );
  const boundaries = [
    ...new Set([
      ...allPayments.flatMap((payment) => [payment.firstMonthIndex, payment.lastMonthIndex + 1]),
      ...[...specialMonths.keys()].flatMap((monthIndex) => [monthIndex, monthIndex + 1]),
    ]),
  ].sort((left, right) => left - right);

  return boundaries.flatMap((firstMonthIndex, index): Step[] => {
    const lastMonthIndex = (boundaries[index + 1] ?? Infinity) - 1;
    const duePayments = allPayments.filter(
      (payment) =>
        payment.firstMonthIndex <= firstMonthIndex && payment.lastMonthIndex >= lastMonthIndex,
    );
    if (duePayments.length === 0) return [];

    const payoffs = timelines
      .filter(({ payoffMonth }) => payoffMonth === lastMonthIndex)
      .map(({ loan, allocation }) => ({ loan, date: allocation.payoffDate }));
    const isNotable = (payment: StepPayment): boolean =>
      payment.firstMonthIndex === firstMonthIndex ||
      (payment.lastMonthIndex === lastMonthIndex &&
        payoffs.some(({ loan }) => loan === payment.loan));
    const isAbridged =
      firstMonthIndex > firstPlanMonth && duePayments.length > MAX_REPEATED_PAYMENTS;
    const payments = isAbridged ? duePayments.filter(isNotable) : duePayments;
    return [
      {
        kind: specialMonths.get(firstMonthIndex) ?? 'regular',
        firstMonthIndex,
        lastMonthIndex,
        total: sumMoney(duePayments, ({ payment }) => payment),
        payments,
        unchangedCount: duePayments.length - payments.length,
        payoffs,
        promoEndings: timelines
          .filter(
            ({ promoMonth, payoffMonth }) =>
              promoMonth <= lastMonthIndex &&
              promoMonth >= firstMonthIndex &&
              promoMonth < payoffMonth,
          )
          .flatMap(({ loan }) => (loan.promo ? [{ loan, date: loan.promo.endsOn }] : [])),
      },
    ];
  });
}
