import { calculateAnnuityFactor, getMonthlyRate } from '../loans/amortization';
import type { Stretch } from '../plans/repayment';

const BISECTION_COUNT = 40;

function calculatePresentValue(stretches: readonly Stretch[], aprPct: number): number {
  const monthlyRate = getMonthlyRate(aprPct);
  let presentValue = 0;
  let elapsedMonths = 0;
  for (const { months, payment } of stretches) {
    presentValue +=
      (payment * calculateAnnuityFactor(monthlyRate, months)) / (1 + monthlyRate) ** elapsedMonths;
    elapsedMonths += months;
  }
  return presentValue;
}

/** Returns the APR, to three decimals, at which the payments are worth `amountFinanced`. */
export function calculateAprWithFees(
  stretches: readonly Stretch[],
  amountFinanced: number,
): number | null {
  if (amountFinanced <= 0) return null;
  let lowApr = 0;
  let highApr = 100;
  while (calculatePresentValue(stretches, highApr) > amountFinanced) highApr *= 2;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration += 1) {
    const middleApr = (lowApr + highApr) / 2;
    if (calculatePresentValue(stretches, middleApr) > amountFinanced) lowApr = middleApr;
    else highApr = middleApr;
  }
  return Math.round(lowApr * 1000) / 1000;
}
