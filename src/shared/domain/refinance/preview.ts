import { z } from 'zod';

import type { Day } from '../calendar/calendar';
import { type LoanSnapshot, loanSnapshotSchema } from '../loans/loan';
import { sumBalances, sumCurrentPayments } from '../loans/totals';
import { addMoney, subtractMoney, toCents } from '../money/money';
import { projectAsToday } from '../plans/asToday';
import { calculateSaving } from '../plans/plan';
import { buildAsTodaySchedules } from '../plans/schedule';
import { type Warning, warningSchema } from '../plans/warning';
import { daySchema } from '../schemas';
import { calculateAprWithFees } from './aprWithFees';
import { findBreakEven } from './breakEven';
import { createNewLoan, deductOwnCash } from './closing';
import {
  getChosenLoans,
  hasMissingLoan,
  type RefinanceOffer,
  refinanceOfferSchema,
  type Scenario,
} from './scenario';
import type { EditTime } from '../loans/editLoan';

const LIKELY_TYPO_RATIO = 10;

/** The "before" figures are null when a chosen loan never clears at today's payment. */
export const refinancePreviewSchema = z.object({
  offer: refinanceOfferSchema,
  newLoan: loanSnapshotSchema,
  chosenBalance: z.number(),
  previousPayment: z.number(),
  newPayment: z.number(),
  interestBefore: z.number().nullable(),
  interestAfter: z.number(),
  payoffDateBefore: daySchema.nullable(),
  payoffDateAfter: daySchema.nullable(),
  /** After fees. Negative for a cost. */
  lifetimeSaving: z.number().nullable(),
  /** Negative when the borrower receives cash. */
  cashAtClosing: z.number(),
  aprWithFeesPct: z.number().nullable(),
  breakEvenMonth: z.int().nullable(),
  leadLostMonth: z.int().nullable(),
  /** Fees divided by the monthly saving, as lenders quote it. */
  quotedBreakEvenMonth: z.number().nullable(),
  warnings: z.array(warningSchema),
});
export type RefinancePreview = z.infer<typeof refinancePreviewSchema>;

function findRefinanceWarnings(preview: Omit<RefinancePreview, 'warnings'>): Warning[] {
  const { chosenBalance, lifetimeSaving, cashAtClosing } = preview;
  const amountCents = toCents(preview.offer.amount);
  const balanceCents = toCents(chosenBalance);
  const warnings: Warning[] = [];
  if (
    balanceCents > amountCents * LIKELY_TYPO_RATIO ||
    amountCents > balanceCents * LIKELY_TYPO_RATIO
  ) {
    warnings.push({
      code: 'likely_typo',
      loanId: null,
      amount: preview.offer.amount,
      balances: chosenBalance,
    });
  }
  if (lifetimeSaving !== null && lifetimeSaving < 0) {
    warnings.push({ code: 'refinance_costs_more', loanId: null, amount: -lifetimeSaving });
  }
  if (amountCents < balanceCents) {
    warnings.push({ code: 'cash_at_closing', loanId: null, amount: cashAtClosing });
  }
  if (cashAtClosing < 0) warnings.push({ code: 'cash_out', loanId: null, amount: -cashAtClosing });
  return warnings;
}

/** Requires an offer for which `hasMissingLoan` is false. */
export function previewRefinance(
  offer: RefinanceOffer,
  loans: readonly LoanSnapshot[],
  today: Day,
): RefinancePreview {
  const chosenLoans = getChosenLoans(offer, loans);
  const newLoan = createNewLoan(offer, chosenLoans, today);
  const before = projectAsToday(deductOwnCash(offer, chosenLoans), today);
  const after = projectAsToday([newLoan], today);
  if (after.totalInterest === null) {
    throw new Error(
      `Level payment ${newLoan.currentPayment} does not clear amount ${offer.amount}`,
    );
  }

  const chosenBalance = sumBalances(chosenLoans);
  const previousPayment = sumCurrentPayments(chosenLoans);
  const monthlySavingCents = toCents(previousPayment) - toCents(newLoan.currentPayment);
  const preview = {
    offer,
    newLoan,
    chosenBalance,
    previousPayment,
    newPayment: newLoan.currentPayment,
    interestBefore: before.totalInterest,
    interestAfter: after.totalInterest,
    payoffDateBefore: before.debtFreeDate,
    payoffDateAfter: after.debtFreeDate,
    lifetimeSaving: calculateSaving(before, after.totalInterest, offer.fees),
    cashAtClosing: subtractMoney(addMoney(chosenBalance, offer.fees), offer.amount),
    aprWithFeesPct: calculateAprWithFees(
      after.loans.flatMap((loan) => loan.stretches),
      subtractMoney(offer.amount, offer.fees),
    ),
    ...findBreakEven(
      buildAsTodaySchedules(before, chosenLoans, today),
      buildAsTodaySchedules(after, [newLoan], today),
      offer.fees,
    ),
    quotedBreakEvenMonth:
      offer.fees > 0 && monthlySavingCents > 0
        ? Math.ceil(toCents(offer.fees) / monthlySavingCents)
        : null,
  };
  return { ...preview, warnings: findRefinanceWarnings(preview) };
}

/** Returns null for an offer whose loan is gone. */
export function previewScenario(
  offer: RefinanceOffer,
  loans: readonly LoanSnapshot[],
  today: Day,
): RefinancePreview | null {
  return hasMissingLoan(offer, loans) ? null : previewRefinance(offer, loans, today);
}

export function createScenario(
  offer: RefinanceOffer,
  loans: readonly LoanSnapshot[],
  time: EditTime,
): Scenario {
  const { newPayment, interestBefore, interestAfter, breakEvenMonth } = previewRefinance(
    offer,
    loans,
    time.today,
  );
  return {
    ...offer,
    newPayment,
    interestBefore,
    interestAfter,
    breakEvenMonth,
    createdAt: time.timestamp,
  };
}
