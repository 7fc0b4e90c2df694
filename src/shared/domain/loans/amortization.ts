import { fromCents, toCents } from '../money/money';

/** A leftover under this share of the last payment of a term is added to that payment. */
export const FINAL_LEFTOVER_SHARE = 0.05;

export function getMonthlyRate(aprPct: number): number {
  return aprPct / 1200;
}

export function calculateMonthlyInterest(balance: number, aprPct: number): number {
  return fromCents(toCents(balance) * getMonthlyRate(aprPct));
}

/** Returns the present value of 1 paid at the end of each of `monthCount` months. */
export function calculateAnnuityFactor(monthlyRate: number, monthCount: number): number {
  if (monthlyRate === 0) return monthCount;
  return -Math.expm1(-monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

/** P = B·r / (1 − (1 + r)^−n), unrounded. */
export function calculateAmortizedPayment(
  balance: number,
  aprPct: number,
  termMonths: number,
): number {
  return balance / calculateAnnuityFactor(getMonthlyRate(aprPct), termMonths);
}

/** n = −ln(1 − rB/P) / ln(1 + r), unrounded. Null when `payment` does not exceed the interest. */
export function calculatePayoffMonths(
  balance: number,
  aprPct: number,
  payment: number,
): number | null {
  const monthlyRate = getMonthlyRate(aprPct);
  if (payment <= monthlyRate * balance) return null;
  if (monthlyRate === 0) return balance / payment;
  return -Math.log1p((-monthlyRate * balance) / payment) / Math.log1p(monthlyRate);
}

/** The amortized payment to the nearest cent, plus a cent if that would outlast the term. */
export function calculateLevelPayment(balance: number, aprPct: number, termMonths: number): number {
  const balanceCents = toCents(balance);
  const monthlyRate = getMonthlyRate(aprPct);
  const paymentCents = Math.round(calculateAmortizedPayment(balanceCents, aprPct, termMonths));

  // Principal grows by (1 + r) each month. This form stays accurate when P is almost r·B.
  const firstBalanceCents = balanceCents + balanceCents * monthlyRate - paymentCents;
  const growthFactor =
    calculateAnnuityFactor(monthlyRate, termMonths) * (1 + monthlyRate) ** termMonths;
  const leftoverCents = Math.round(
    balanceCents - (balanceCents - firstBalanceCents) * growthFactor,
  );

  const isClearedInTerm = leftoverCents <= 0 || leftoverCents < paymentCents * FINAL_LEFTOVER_SHARE;
  return fromCents(isClearedInTerm ? paymentCents : paymentCents + 1);
}
