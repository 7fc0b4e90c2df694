import { sumBy } from '../arrays';
import { type DuePayment, listDuePayments } from './duePayments';
import type { EntryInput } from './entry';
import {
  type FollowedLoan,
  getActualCents,
  getProjectedCents,
  listFollowedLoans,
} from './followedLoans';
import type { TrackedLoan } from './trackLoan';
import { type Day, getDueDate, shiftDay, toMonthIndex } from '../calendar/calendar';
import type { LoanSnapshot } from '../loans/loan';
import { fromCents, sumMoney } from '../money/money';
import { getLastMonthIndex } from '../plans/schedule';
import type { Run } from '../runs/run';

const BADGE_TOLERANCE_PCT = 1;

export type Pace = 'ahead' | 'on_track' | 'behind';

export interface LoanProgress {
  loan: LoanSnapshot;
  paidShare: number;
  /** Null for a loan awaiting refinance that today's payment never clears. */
  payoffDate: Day | null;
}

export interface Progress {
  run: Run;
  followedLoans: FollowedLoan[];
  pace: Pace;
  /** Actual less projected: positive when behind. */
  gap: number;
  startBalance: number;
  balance: number;
  paidShare: number;
  loans: LoanProgress[];
  thisMonth: DuePayment[];
  nextMonth: DuePayment[];
  missed: DuePayment[];
  nextPayment: DuePayment | null;
}

function calculatePaidShare(startBalance: number, balance: number): number {
  return startBalance === 0 ? 0 : Math.max(0, 1 - balance / startBalance);
}

function buildLoanProgress({ current, schedule }: FollowedLoan): LoanProgress {
  const isCleared = schedule.balanceCents.at(-1) === 0;
  return {
    loan: current,
    paidShare: calculatePaidShare(schedule.loan.balance, current.balance),
    payoffDate: isCleared ? getDueDate(getLastMonthIndex(schedule), schedule.loan.dueDay) : null,
  };
}

/** Until today's due payment is logged, both balances leave that due date out. */
function getComparedCents(
  loan: FollowedLoan,
  loggedToday: readonly DuePayment[],
  today: Day,
  yesterday: Day,
): { actual: number; projected: number } {
  const actual = getActualCents(loan, today);
  const isDueToday = getDueDate(toMonthIndex(today), loan.schedule.loan.dueDay) === today;
  if (!isDueToday || loggedToday.some((due) => due.loan.id === loan.current.id)) {
    return { actual, projected: getProjectedCents(loan, today) };
  }
  const interestLine = loan.lines.findLast(
    (line) => line.kind === 'interest' && line.date === today,
  );
  const interestCents = interestLine?.amountCents ?? 0;
  return {
    actual: Math.max(0, actual - interestCents),
    projected: getProjectedCents(loan, yesterday),
  };
}

function classifyPace(gapCents: number, projectedCents: number): Pace {
  if (Math.abs(gapCents) * 100 <= projectedCents * BADGE_TOLERANCE_PCT) return 'on_track';
  return gapCents < 0 ? 'ahead' : 'behind';
}

export function buildProgress(
  run: Run,
  trackedLoans: readonly TrackedLoan[],
  entries: readonly EntryInput[],
  today: Day,
): Progress {
  const followedLoans = listFollowedLoans(run, trackedLoans);
  const duePayments = listDuePayments(followedLoans, entries, today);
  const loggedToday = duePayments.filter((due) => due.dueDate === today && due.logged > 0);
  const yesterday = shiftDay(today, -1);
  const comparisons = followedLoans.map((loan) =>
    getComparedCents(loan, loggedToday, today, yesterday),
  );
  const gapCents = sumBy(comparisons, ({ actual, projected }) => actual - projected);
  const startBalance = sumMoney(followedLoans, (loan) => loan.schedule.loan.balance);
  const balance = sumMoney(followedLoans, (loan) => loan.current.balance);
  const thisMonthStart = getDueDate(toMonthIndex(today), 1);
  const isMissed = (due: DuePayment): boolean => due.dueDate < today && due.logged === 0;
  const nextMonthStart = getDueDate(toMonthIndex(today) + 1, 1);

  return {
    run,
    followedLoans,
    pace: classifyPace(
      gapCents,
      sumBy(comparisons, ({ projected }) => projected),
    ),
    gap: fromCents(gapCents),
    startBalance,
    balance,
    paidShare: calculatePaidShare(startBalance, balance),
    loans: followedLoans.map(buildLoanProgress),
    thisMonth: duePayments.filter(
      (due) => due.dueDate >= thisMonthStart && due.dueDate < nextMonthStart && !isMissed(due),
    ),
    nextMonth: duePayments.filter((due) => due.dueDate >= nextMonthStart),
    missed: duePayments.filter(isMissed),
    nextPayment: duePayments.find((due) => due.dueDate >= today && due.outstanding > 0) ?? null,
  };
}
