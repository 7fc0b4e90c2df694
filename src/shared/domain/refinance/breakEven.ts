import { toCents } from '../money/money';
import type { LoanSchedule } from '../plans/schedule';

interface BreakEven {
  /** The first month in which the interest saved so far covers the fees. */
  breakEvenMonth: number | null;
  /** The month from which it no longer does, if it is still short at the end. */
  leadLostMonth: number | null;
}

export function findBreakEven(
  schedulesBefore: readonly LoanSchedule[],
  schedulesAfter: readonly LoanSchedule[],
  fees: number,
): BreakEven {
  const monthlySavingsCents: number[] = [];
  const addInterest = (schedule: LoanSchedule, sign: 1 | -1): void =>
    schedule.accruedCents.forEach((cents, index) => {
      monthlySavingsCents[index] = (monthlySavingsCents[index] ?? 0) + sign * cents;
    });
  schedulesBefore.forEach((schedule) => addInterest(schedule, 1));
  schedulesAfter.forEach((schedule) => addInterest(schedule, -1));

  const targetCents = Math.max(1, toCents(fees));
  const result: BreakEven = { breakEvenMonth: null, leadLostMonth: null };
  let savedCents = 0;
  monthlySavingsCents.forEach((cents, index) => {
    savedCents += cents;
    if (Math.round(savedCents) >= targetCents) {
      result.breakEvenMonth ??= index + 1;
      result.leadLostMonth = null;
    } else if (result.breakEvenMonth !== null) {
      result.leadLostMonth ??= index + 1;
    }
  });
  return result;
}
