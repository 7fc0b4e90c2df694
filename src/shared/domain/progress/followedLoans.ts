import type { TrackedLoan } from './trackLoan';
import { type Day, getNextDueMonth } from '../calendar/calendar';
import { toCents } from '../money/money';
import { projectAsToday } from '../plans/asToday';
import {
  buildAsTodaySchedules,
  getClosingBalanceCents,
  type LoanSchedule,
} from '../plans/schedule';
import type { RefinancePreview } from '../refinance/preview';
import { getChosenLoans } from '../refinance/scenario';
import type { Run } from '../runs/run';
import { buildRunSchedules } from '../runs/runSchedules';

/** A loan that still exists, beside its projection in the locked plan. */
export interface FollowedLoan extends TrackedLoan {
  schedule: LoanSchedule;
}

export function findPendingRefinance(
  run: Run,
  loans: readonly { id: string }[],
): RefinancePreview | null {
  return loans.some((loan) => loan.id === run.refinance?.newLoan.id) ? null : run.refinance;
}

function buildFollowedSchedules(
  run: Run,
  pendingRefinance: RefinancePreview | null,
): LoanSchedule[] {
  const { loans, today } = run.inputsSnapshot;
  const schedules = buildRunSchedules(run);
  if (!pendingRefinance) return schedules;
  // Until the refinance is taken, the loans that it replaces are still owed their payments.
  const oldLoans = getChosenLoans(pendingRefinance.offer, loans);
  return [...schedules, ...buildAsTodaySchedules(projectAsToday(oldLoans, today), oldLoans, today)];
}

export function listFollowedLoans(run: Run, trackedLoans: readonly TrackedLoan[]): FollowedLoan[] {
  const currentLoans = trackedLoans.map((loan) => loan.current);
  const schedules = buildFollowedSchedules(run, findPendingRefinance(run, currentLoans));
  return trackedLoans.flatMap((loan) => {
    const schedule = schedules.find((candidate) => candidate.loan.id === loan.current.id);
    return schedule ? [{ ...loan, schedule }] : [];
  });
}

/** Returns the projected balance at the close of `day`. It steps on the loan's own due dates. */
export function getProjectedCents({ schedule }: FollowedLoan, day: Day): number {
  return getClosingBalanceCents(schedule, getNextDueMonth(day, schedule.loan.dueDay) - 1);
}

/** Returns the tracked balance at the close of `day`. */
export function getActualCents({ lines, schedule }: FollowedLoan, day: Day): number {
  const line = lines.findLast(({ date }) => date <= day);
  return line ? Math.round(line.balanceCents) : toCents(schedule.loan.balance);
}
