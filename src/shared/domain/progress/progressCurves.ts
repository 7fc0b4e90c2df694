import { createRange, sumBy } from '../arrays';
import { type FollowedLoan, getActualCents, getProjectedCents } from './followedLoans';
import type { Progress } from './progress';
import { type Day, getDayOfMonth, getDueDate, toMonthIndex } from '../calendar/calendar';
import { type ChartPoint, sampleEvenly } from '../figures/chartScale';
import { fromCents } from '../money/money';
import { getDebtFreeDate } from '../plans/plan';

export const CHART_RANGES = ['so_far', 'whole_plan'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const LOOKAHEAD_MONTHS = 3;
const MAX_ACTUAL_POINTS = 30;
const MAX_FUTURE_POINTS = 60;
const LONGEST_MONTH_DAYS = 31;

/** Returns a MonthIndex with the day as its fraction. */
function toChartX(day: Day): number {
  return toMonthIndex(day) + (getDayOfMonth(day) - 1) / LONGEST_MONTH_DAYS;
}

/** Lists the days with an entry since the run, and today. */
function listActualDays(
  { run, followedLoans, startBalance, balance }: Progress,
  today: Day,
): Day[] {
  const runDay = run.inputsSnapshot.today;
  const days = new Set(today > runDay || balance !== startBalance ? [today] : []);
  for (const { lines } of followedLoans) {
    lines
      .filter((line) => line.entryId !== null && line.date >= runDay)
      .forEach((line) => days.add(line.date));
  }
  return sampleEvenly([...days].sort(), MAX_ACTUAL_POINTS);
}

export function buildProgressCurves(
  progress: Progress,
  range: ChartRange,
  today: Day,
): { projected: ChartPoint[]; actual: ChartPoint[] } {
  const { run, followedLoans, startBalance } = progress;
  const buildCurve = (
    days: readonly Day[],
    getCents: (loan: FollowedLoan, day: Day) => number,
  ): ChartPoint[] => [
    { x: toChartX(run.inputsSnapshot.today), y: startBalance },
    ...days.map((day) => ({
      x: toChartX(day),
      y: fromCents(sumBy(followedLoans, (loan) => getCents(loan, day))),
    })),
  ];

  const currentMonth = toMonthIndex(today);
  const planEndMonth = Math.max(currentMonth, toMonthIndex(getDebtFreeDate(run))) + 1;
  const endMonth = range === 'so_far' ? currentMonth + LOOKAHEAD_MONTHS : planEndMonth;
  const futureDays = sampleEvenly(createRange(currentMonth + 1, endMonth), MAX_FUTURE_POINTS).map(
    (monthIndex) => getDueDate(monthIndex, getDayOfMonth(today)),
  );
  const actualDays = listActualDays(progress, today);
  return {
    projected: buildCurve([...actualDays, ...futureDays], getProjectedCents),
    actual: buildCurve(actualDays, getActualCents),
  };
}
