import { sumBy } from '../arrays';
import { MAX_PLAN_MONTHS } from '../limits';
import {
  type Account,
  applyPayments,
  assignExtraPayments,
  assignRegularPayments,
  assignTermLeftovers,
  countMonthsWithoutPayoff,
  type ExtraTarget,
  type LoanOutcome,
  openAccount,
  repeatPayments,
} from './monthlySteps';
import { LEAD_IN_MONTH } from './planCalendar';
import { getRateInMonth, type PlanLoan } from './planLoan';

/** Must return the same order for every month after the last promotion. */
export type ExtraOrder = (planMonth: number) => readonly ExtraTarget[];

export interface PaymentPolicy {
  budgetCents: number;
  leanMonths: ReadonlySet<number>;
  oneOffCentsByMonth: ReadonlyMap<number, number>;
  /** Null when nothing rolls over. */
  getExtraTargets: ExtraOrder | null;
}

export const NO_BUDGET_POLICY: PaymentPolicy = {
  budgetCents: Infinity,
  leanMonths: new Set(),
  oneOffCentsByMonth: new Map(),
  getExtraTargets: null,
};

export interface Simulation {
  outcomes: LoanOutcome[];
  /** The latest `payoffMonth`. */
  lastMonth: number;
  paidCents: number;
}

/** Returns the months in which a rate or a rule differs from the month before. */
function findEventMonths(loans: readonly PlanLoan[], policy: PaymentPolicy): Set<number> {
  const irregularMonths = [
    LEAD_IN_MONTH,
    ...policy.leanMonths,
    ...policy.oneOffCentsByMonth.keys(),
    ...new Set(loans.map((loan) => loan.lastPromoMonth)),
  ];
  return new Set([
    ...irregularMonths.flatMap((month) => [month, month + 1]),
    ...loans.map((loan) => loan.lastTermMonth),
  ]);
}

function updateTerms(accounts: Account[], month: number, isLean: boolean): void {
  for (const account of accounts) {
    const { loan } = account;
    const ruleCents = isLean ? loan.minimumCents : loan.regularCents;
    account.scheduledCents = month === LEAD_IN_MONTH ? loan.currentCents : ruleCents;
    account.monthlyRate = getRateInMonth(loan, month);
  }
}

export function sumPaidCents(outcome: LoanOutcome): number {
  return sumBy(outcome.stretches, (stretch) => stretch.monthCount * stretch.paymentCents);
}

/** The one monthly loop behind every plan, preview and comparison. */
export function simulatePayments(
  loans: readonly PlanLoan[],
  planPolicy: PaymentPolicy,
): Simulation {
  const accounts = loans.map(openAccount);
  const eventMonths = findEventMonths(loans, planPolicy);
  const lastPromoMonth = Math.max(...loans.map((loan) => loan.lastPromoMonth));
  let dueAccounts = accounts.filter((account) => account.loan.firstMonth === LEAD_IN_MONTH);
  let steadyMonthCount = 0;

  for (let month = LEAD_IN_MONTH; month <= MAX_PLAN_MONTHS; month += 1) {
    const policy = month === LEAD_IN_MONTH ? NO_BUDGET_POLICY : planPolicy;
    const isLean = policy.leanMonths.has(month);
    const isEvent = eventMonths.has(month);

    if (isEvent) updateTerms(dueAccounts, month, isLean);
    let unspentCents = policy.budgetCents - assignRegularPayments(dueAccounts);
    if (isEvent) unspentCents = assignTermLeftovers(dueAccounts, month, unspentCents);
    if (policy.getExtraTargets) {
      const extraCents = (isLean ? 0 : unspentCents) + (policy.oneOffCentsByMonth.get(month) ?? 0);
      assignExtraPayments(accounts, policy.getExtraTargets(month), extraCents);
    }
    const hasPayoff = applyPayments(dueAccounts, month);

    if (hasPayoff || month === LEAD_IN_MONTH) {
      dueAccounts = (month === LEAD_IN_MONTH ? accounts : dueAccounts).filter(
        (account) => account.isOpen,
      );
      if (dueAccounts.length === 0) break;
    }

    // Until the next event or payoff, steps 2 to 4 would decide the same payments every month.
    steadyMonthCount = hasPayoff || isEvent ? 0 : steadyMonthCount + 1;
    if (steadyMonthCount > 1 && month > lastPromoMonth) {
      const nextEventMonth = Math.min(
        MAX_PLAN_MONTHS + 1,
        ...[...eventMonths].filter((eventMonth) => eventMonth > month),
      );
      const repeatCount = Math.min(
        nextEventMonth - month - 1,
        countMonthsWithoutPayoff(dueAccounts),
      );
      if (repeatCount > 0) {
        repeatPayments(dueAccounts, repeatCount);
        month += repeatCount;
      }
    }
  }

  return {
    outcomes: accounts,
    lastMonth: Math.max(...accounts.map((account) => account.payoffMonth)),
    paidCents: sumBy(accounts, sumPaidCents),
  };
}
