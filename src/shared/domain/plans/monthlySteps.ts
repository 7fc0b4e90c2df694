import { LEAD_IN_MONTH } from './planCalendar';
import type { PlanLoan } from './planLoan';
import { FINAL_LEFTOVER_SHARE } from '../loans/amortization';

/** A loan in line for extra money, and the share (0 to 1) of what is left that it takes. */
export interface ExtraTarget {
  loanIndex: number;
  share: number;
}

interface CentsStretch {
  monthCount: number;
  paymentCents: number;
}

export interface LoanOutcome {
  loan: PlanLoan;
  stretches: CentsStretch[];
  /** Infinity when a balance is left after the last plan month. */
  payoffMonth: number;
  /** The first plan month in which the payment was under the interest. */
  firstShortfall: { paymentCents: number; interestCents: number } | null;
}

/** A loan's mutable state during one simulation. */
export interface Account extends LoanOutcome {
  isOpen: boolean;
  monthlyRate: number;
  /** What the loan gets in step 2, unless it owes less. */
  scheduledCents: number;
  balanceCents: number;
  /** The balance with this month's interest. */
  owedCents: number;
  paymentCents: number;
  lastStretch: CentsStretch | null;
}

// A balance under half a cent rounds to zero. Comparing with it is faster than calling Math.round.
const HALF_CENT = 0.5;

export function openAccount(loan: PlanLoan): Account {
  return {
    loan,
    stretches: [],
    payoffMonth: Infinity,
    firstShortfall: null,
    isOpen: true,
    monthlyRate: 0,
    scheduledCents: 0,
    balanceCents: loan.balanceCents,
    owedCents: 0,
    paymentCents: 0,
    lastStretch: null,
  };
}

/** Steps 1 and 2: accrues interest and sets the regular payments. Returns their sum. */
export function assignRegularPayments(accounts: Account[]): number {
  return accounts.reduce((totalCents, account) => {
    const { balanceCents, monthlyRate, scheduledCents } = account;
    const owedCents = balanceCents + balanceCents * monthlyRate;
    const paymentCents = owedCents < scheduledCents ? Math.round(owedCents) : scheduledCents;
    account.owedCents = owedCents;
    account.paymentCents = paymentCents;
    return totalCents + paymentCents;
  }, 0);
}

/** Step 3: adds a small leftover to the last payment of a term. Returns the unspent cents. */
export function assignTermLeftovers(
  accounts: Account[],
  month: number,
  availableCents: number,
): number {
  let unspentCents = availableCents;
  for (const account of accounts.filter(({ loan }) => loan.lastTermMonth === month)) {
    const leftoverCents = Math.round(account.owedCents) - account.paymentCents;
    if (
      leftoverCents < account.paymentCents * FINAL_LEFTOVER_SHARE &&
      leftoverCents <= unspentCents
    ) {
      account.paymentCents += leftoverCents;
      unspentCents -= leftoverCents;
    }
  }
  return unspentCents;
}

/** Step 4: gives `availableCents` to the targets in order. `accounts` is indexed by loanIndex. */
export function assignExtraPayments(
  accounts: Account[],
  targets: readonly ExtraTarget[],
  availableCents: number,
): void {
  let unspentCents = availableCents;
  const firstOpenIndex = targets.findIndex((target) => accounts[target.loanIndex]?.isOpen);
  for (const { loanIndex, share } of targets.slice(firstOpenIndex)) {
    const account = accounts[loanIndex];
    if (!account?.isOpen) continue;
    if (unspentCents <= 0) return;
    const limitCents = Math.min(Math.round(account.owedCents), account.loan.maximumCents);
    const roomCents = Math.max(0, limitCents - account.paymentCents);
    const extraCents = Math.min(roomCents, Math.round(unspentCents * share));
    account.paymentCents += extraCents;
    unspentCents -= extraCents;
  }
}

/** Applies and records the month's payments. Returns whether any loan was cleared. */
export function applyPayments(accounts: Account[], month: number): boolean {
  let hasPayoff = false;
  accounts.forEach((account) => {
    const { paymentCents, balanceCents: openingCents, lastStretch } = account;
    const balanceCents = account.owedCents - paymentCents;
    account.balanceCents = balanceCents;
    if (lastStretch?.paymentCents === paymentCents) {
      lastStretch.monthCount += 1;
    } else {
      account.lastStretch = { monthCount: 1, paymentCents };
      account.stretches.push(account.lastStretch);
    }
    if (balanceCents < HALF_CENT) {
      account.payoffMonth = month;
      account.isOpen = false;
      hasPayoff = true;
    } else if (balanceCents > openingCents && month !== LEAD_IN_MONTH) {
      const interestCents = Math.round(openingCents * account.monthlyRate);
      if (paymentCents < interestCents) account.firstShortfall ??= { paymentCents, interestCents };
    }
  });
  return hasPayoff;
}

/** Returns a lower bound on the months that the last payments can repeat without a payoff. */
export function countMonthsWithoutPayoff(accounts: Account[]): number {
  return (
    Math.floor(
      Math.min(...accounts.map((account) => account.balanceCents / account.paymentCents)),
    ) - 1
  );
}

/** Accrues interest and makes the last payments again, for `monthCount` months. */
export function repeatPayments(accounts: Account[], monthCount: number): void {
  for (const account of accounts) {
    const { monthlyRate, paymentCents, lastStretch } = account;
    let { balanceCents } = account;
    for (let index = 0; index < monthCount; index += 1) {
      balanceCents = balanceCents + balanceCents * monthlyRate - paymentCents;
    }
    account.balanceCents = balanceCents;
    if (lastStretch) lastStretch.monthCount += monthCount;
  }
}
