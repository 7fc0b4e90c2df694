import { createRange, sumBy } from '../arrays';
import { type ChartPoint, sampleEvenly } from './chartScale';
import { type MonthIndex, toMonthIndex } from '../calendar/calendar';
import { fromCents } from '../money/money';
import { getDebtFreeDate } from '../plans/plan';
import {
  buildAsTodaySchedules,
  getClosingBalanceCents,
  getLastMonthIndex,
  type LoanSchedule,
} from '../plans/schedule';
import type { RunResult } from '../runs/run';

const MAX_CURVE_POINTS = 60;
const MAX_GROWTH_RATIO = 2;

/** Samples the total balance; x is a MonthIndex, starting in the month before the run. */
function buildCurve(
  schedules: readonly LoanSchedule[],
  run: RunResult,
  endIndex: MonthIndex,
): ChartPoint[] {
  const startIndex = toMonthIndex(run.inputsSnapshot.today) - 1;
  return sampleEvenly(createRange(startIndex, endIndex), MAX_CURVE_POINTS).map((x) => ({
    x,
    y: fromCents(sumBy(schedules, (schedule) => getClosingBalanceCents(schedule, x))),
  }));
}

export function buildPlanCurve(run: RunResult, schedules: readonly LoanSchedule[]): ChartPoint[] {
  return buildCurve(schedules, run, Math.max(...schedules.map(getLastMonthIndex)));
}

/** A baseline that never ends stops with the chosen plan, or once it would dwarf the chart. */
export function buildAsTodayCurve(run: RunResult): ChartPoint[] {
  const { loans, today } = run.inputsSnapshot;
  const endDate = run.asToday.debtFreeDate ?? getDebtFreeDate(run);
  const points = buildCurve(
    buildAsTodaySchedules(run.asToday, loans, today),
    run,
    toMonthIndex(endDate),
  );
  const ceiling = sumBy(run.asToday.loans, (loan) => loan.balance) * MAX_GROWTH_RATIO;
  const overflowIndex = points.findIndex(({ y }) => y > ceiling);
  return overflowIndex === -1 ? points : points.slice(0, overflowIndex + 1);
}
