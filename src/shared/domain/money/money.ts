import { sumBy } from '../arrays';

export function toCents(amount: number): number {
  // Adding 0 turns -0 into 0, which Intl would otherwise format with a minus sign.
  return Math.round(amount * 100) + 0;
}

/** Converts cents, whole or fractional, to an amount rounded to the nearest cent. */
export function fromCents(cents: number): number {
  return (Math.round(cents) + 0) / 100;
}

export function addMoney(left: number, right: number): number {
  return fromCents(toCents(left) + toCents(right));
}

export function subtractMoney(left: number, right: number): number {
  return fromCents(toCents(left) - toCents(right));
}

export function sumMoney<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return fromCents(sumBy(items, (item) => toCents(getAmount(item))));
}
