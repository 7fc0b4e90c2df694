import { createRange } from '../arrays';
import type { MonthIndex } from '../calendar/calendar';

export interface ChartPoint {
  x: number;
  y: number;
}

interface ChartScale {
  domain: { x: [number, number]; y: [number, number] };
  monthTicks: MonthIndex[];
  amountTicks: number[];
}

const AMOUNT_INTERVAL_COUNT = 4;
const MONTH_TICK_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 48, 60, 120, 180];

/** Returns about `maxCount` evenly spaced items, the first and the last among them. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

/** Returns round, evenly spaced ticks that span `values`. */
function createAmountTicks(values: readonly number[]): number[] {
  const highest = Math.max(1, ...values);
  // A span of at least 2% keeps three-digit compact labels distinct.
  const lowest = Math.min(highest * 0.98, ...values);
  const roughStep = Math.max(1, (highest - lowest) / AMOUNT_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  return createRange(Math.floor(lowest / step), Math.ceil(highest / step)).map(
    (index) => index * step,
  );
}

/** Returns about `maxCount` months on calendar boundaries: quarters, Januaries and so on. */
function createMonthTicks(first: MonthIndex, last: MonthIndex, maxCount: number): MonthIndex[] {
  const step = MONTH_TICK_STEPS.find((months) => (last - first) / months < maxCount) ?? 240;
  return createRange(Math.ceil(first / step), Math.floor(last / step)).map((index) => index * step);
}

export function createChartScale(
  points: readonly ChartPoint[],
  maxMonthTickCount: number,
): ChartScale {
  const firstX = Math.min(...points.map(({ x }) => x));
  const lastX = Math.max(...points.map(({ x }) => x));
  const amountTicks = createAmountTicks(points.map(({ y }) => y));
  return {
    domain: { x: [firstX, lastX], y: [Math.min(...amountTicks), Math.max(...amountTicks)] },
    monthTicks: createMonthTicks(firstX, lastX, maxMonthTickCount),
    amountTicks,
  };
}
