import type { Loan, LoanDetails } from './loan';
import type { Day } from '../calendar/calendar';

export interface EditTime {
  today: Day;
  timestamp: string;
}

export function createLoan(id: string, details: LoanDetails, { today, timestamp }: EditTime): Loan {
  return {
    ...details,
    id,
    revision: 0,
    createdAt: timestamp,
    updatedAt: timestamp,
    balanceDate: today,
    pastTerms: [],
    refinancedOn: null,
  };
}

/** Before tracking begins there is no history to keep, so the details are replaced. */
export function editUntrackedLoan(
  loan: Loan,
  details: LoanDetails,
  { today, timestamp }: EditTime,
): Loan {
  return {
    ...loan,
    ...details,
    revision: loan.revision + 1,
    updatedAt: timestamp,
    balanceDate: details.balance === loan.balance ? loan.balanceDate : today,
  };
}

/**
 * Applies the details from `today` on. The opening balance stays: the caller records a changed
 * balance as a statement entry, which keeps its order among that day's payments.
 */
export function editTrackedLoan(loan: Loan, details: LoanDetails, time: EditTime): Loan {
  const { aprPct, dueDay, promo, pastTerms } = loan;
  const isEditedToday = pastTerms.some((terms) => terms.until >= time.today);
  return {
    ...editUntrackedLoan(loan, { ...details, balance: loan.balance }, time),
    pastTerms: isEditedToday
      ? pastTerms
      : [...pastTerms, { aprPct, dueDay, promo, until: time.today }],
  };
}

export function closeRefinancedLoan(loan: Loan, { today, timestamp }: EditTime): Loan {
  return {
    ...loan,
    revision: loan.revision + 1,
    updatedAt: timestamp,
    refinancedOn: loan.refinancedOn ?? today,
  };
}
