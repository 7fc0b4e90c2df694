import { groupBy } from '../arrays';
import { type Accrual, getCutoffDay, listAccruals } from './accruals';
import { compareDays, type Day } from '../calendar/calendar';
import { MAX_AMOUNT } from '../limits';
import type { EntryInput } from './entry';
import { getMonthlyRate } from '../loans/amortization';
import type { Loan, LoanSnapshot } from '../loans/loan';
import { fromCents, toCents } from '../money/money';

type LoanEvent = Accrual | EntryInput | { kind: 'refinance'; date: Day };

export interface HistoryLine {
  kind: LoanEvent['kind'];
  date: Day;
  /** Whole cents, so that the lines add up to the rounded balances. */
  amountCents: number;
  /** At full precision. */
  balanceCents: number;
  /** Null for a line that the app derives. */
  entryId: string | null;
}

export interface TrackedLoan {
  current: LoanSnapshot;
  /** The day of the opening balance. No entry may be dated before it. */
  balanceDate: Day;
  /** The latest day on which a balance was typed. It covers every payment before it. */
  lastTypedDate: Day;
  isRefinanced: boolean;
  /** Oldest first. */
  lines: HistoryLine[];
}

/** Returns the balance at the close of the cutoff day, or a balance typed since. */
function findInterestBasisCents(loan: Loan, lines: readonly HistoryLine[], dueDate: Day): number {
  const cutoffDay = getCutoffDay(dueDate);
  const line = lines.findLast(({ kind, date }) => kind === 'statement' || date <= cutoffDay);
  return line?.balanceCents ?? toCents(loan.balance);
}

function replayEvents(loan: Loan, events: readonly LoanEvent[]): HistoryLine[] {
  const lines: HistoryLine[] = [];
  let balanceCents = toCents(loan.balance);
  for (const event of events) {
    const owedCents = Math.round(balanceCents);
    let amountCents: number;
    if (event.kind === 'interest') {
      if (owedCents === 0 || event.aprPct === 0) continue;
      balanceCents +=
        findInterestBasisCents(loan, lines, event.date) * getMonthlyRate(event.aprPct);
      amountCents = Math.round(balanceCents) - owedCents;
    } else if (event.kind === 'statement') {
      amountCents = toCents(event.amount);
      balanceCents = amountCents;
    } else {
      amountCents =
        event.kind === 'refinance' ? owedCents : Math.min(toCents(event.amount), owedCents);
      balanceCents = amountCents === owedCents ? 0 : balanceCents - amountCents;
    }
    const entryId = 'id' in event ? event.id : null;
    lines.push({
      kind: event.kind,
      date: event.date,
      amountCents,
      balanceCents,
      entryId,
    });
  }
  return lines;
}

/** Derives the loan's state on `today` from its own `entries`, given in the order entered. */
export function trackLoan(
  loan: Loan,
  entries: readonly EntryInput[],
  trackedFrom: Day | null,
  today: Day,
): TrackedLoan {
  const { createdAt, updatedAt, balanceDate, pastTerms, refinancedOn, ...snapshot } = loan;
  const accruals = listAccruals(loan, trackedFrom, today);
  const events: LoanEvent[] = [...accruals, ...entries];
  if (refinancedOn !== null) events.push({ kind: 'refinance', date: refinancedOn });
  // The sort is stable, so a day's interest comes before its entries.
  events.sort((left, right) => compareDays(left.date, right.date));
  const lines = replayEvents(
    loan,
    events.filter((event) => event.date <= today),
  );

  const termTypedOn = pastTerms.at(-1)?.until ?? balanceDate;
  const elapsedMonths = accruals.filter((accrual) => accrual.date > termTypedOn).length;
  const balance = fromCents(lines.at(-1)?.balanceCents ?? toCents(loan.balance));
  return {
    current: {
      ...snapshot,
      balance: Math.min(balance, MAX_AMOUNT),
      termMonths: Math.max(1, loan.termMonths - elapsedMonths),
    },
    balanceDate,
    lastTypedDate: lines.findLast((line) => line.kind === 'statement')?.date ?? balanceDate,
    isRefinanced: refinancedOn !== null,
    lines,
  };
}

export function trackLoans(
  loans: readonly Loan[],
  entries: readonly EntryInput[],
  trackedFrom: Day | null,
  today: Day,
): TrackedLoan[] {
  const entriesByLoanId = groupBy(entries, (entry) => entry.loanId);
  return loans.map((loan) =>
    trackLoan(loan, entriesByLoanId.get(loan.id) ?? [], trackedFrom, today),
  );
}
