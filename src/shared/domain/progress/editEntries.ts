import { upsertById } from '../arrays';
import type { Day } from '../calendar/calendar';
import { MAX_AMOUNT } from '../limits';
import type { Entry, EntryInput } from './entry';
import { trackLoan, trackLoans } from './trackLoan';
import type { Loan } from '../loans/loan';
import { fromCents } from '../money/money';

/** Recomputes `balanceAfter`, which an added, edited or deleted entry changes for all later ones. */
export function recordBalances(
  loans: readonly Loan[],
  entries: readonly EntryInput[],
  trackedFrom: Day | null,
  today: Day,
): Entry[] {
  const balanceCentsByEntryId = new Map<string | null, number>();
  for (const { lines } of trackLoans(loans, entries, trackedFrom, today)) {
    lines.forEach((line) => balanceCentsByEntryId.set(line.entryId, line.balanceCents));
  }
  return entries.map((entry) => ({
    ...entry,
    balanceAfter: fromCents(balanceCentsByEntryId.get(entry.id) ?? 0),
  }));
}

/** Returns what the loan owed just before `payment`, which is the most that it can be. */
export function findOwedBeforePayment(
  loan: Loan,
  entries: readonly EntryInput[],
  payment: EntryInput,
  trackedFrom: Day | null,
): number {
  const loanEntries = upsertById(entries, { ...payment, amount: MAX_AMOUNT }).filter(
    (entry) => entry.loanId === loan.id,
  );
  const { lines } = trackLoan(loan, loanEntries, trackedFrom, payment.date);
  return fromCents(lines.find((line) => line.entryId === payment.id)?.amountCents ?? 0);
}
