import { z } from 'zod';

import { groupBy } from '../arrays';
import { isOpenLoan, type LoanSnapshot } from '../loans/loan';
import { sumBalances } from '../loans/totals';
import {
  amountSchema,
  aprSchema,
  idSchema,
  nameSchema,
  termSchema,
  timestampSchema,
} from '../schemas';

export const refinanceOfferSchema = z.object({
  /** Also the id of the new loan. */
  id: idSchema,
  name: nameSchema,
  loanIds: z.array(idSchema).min(1),
  amount: amountSchema.min(0.01),
  aprPct: aprSchema,
  termMonths: termSchema,
  fees: amountSchema,
});
export type RefinanceOffer = z.infer<typeof refinanceOfferSchema>;

/** The stored figures are those at the time of saving; screens recompute them from the loans. */
export const scenarioSchema = refinanceOfferSchema.extend({
  newPayment: z.number(),
  interestBefore: z.number().nullable(),
  interestAfter: z.number(),
  breakEvenMonth: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Scenario = z.infer<typeof scenarioSchema>;

export function getChosenLoans(
  { loanIds }: Pick<RefinanceOffer, 'loanIds'>,
  loans: readonly LoanSnapshot[],
): LoanSnapshot[] {
  return loans.filter((loan) => loanIds.includes(loan.id) && isOpenLoan(loan));
}

/** True if a chosen loan was deleted, or none of them has a balance left. */
export function hasMissingLoan(offer: RefinanceOffer, loans: readonly LoanSnapshot[]): boolean {
  const knownIds = new Set(loans.map((loan) => loan.id));
  return (
    !offer.loanIds.every((loanId) => knownIds.has(loanId)) ||
    getChosenLoans(offer, loans).length === 0
  );
}

/** Groups the usable offers by the debt that they replace, at most `maxSize` to a group. */
export function groupComparableOffers(
  offers: readonly RefinanceOffer[],
  loans: readonly LoanSnapshot[],
  maxSize: number,
): RefinanceOffer[][] {
  const groups = groupBy(
    offers.filter((offer) => !hasMissingLoan(offer, loans)),
    (offer) => {
      const chosenLoans = getChosenLoans(offer, loans);
      return [
        Math.min(offer.amount, sumBalances(chosenLoans)),
        ...chosenLoans.map((loan) => loan.id),
      ].join();
    },
  );
  return [...groups.values()].flatMap((group) => [
    ...groupBy(group, (offer) => Math.floor(group.indexOf(offer) / maxSize)).values(),
  ]);
}
