import { addMoney, subtractMoney } from '@/shared/domain/money/money';
import type { RefinancePreview } from '@/shared/domain/refinance/preview';
import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';

import type { Formatter } from '../formatter';
import { t } from '../index';
import { describePayoffMonth } from './loan';

interface RefinanceFact {
  label: string;
  keep: string;
  offer: string;
}

const MAX_LISTED_NAMES = 5;

export function describeOfferTerms(
  { amount, aprPct, termMonths }: RefinanceOffer,
  { formatMoney, formatPercent }: Formatter,
): string {
  return t('refinance.terms', {
    amount: formatMoney(amount),
    rate: formatPercent(aprPct),
    term: t('common.months', { count: termMonths }),
  });
}

export function describeReplacedLoans(loans: readonly { name: string }[]): string {
  const names =
    loans.length > MAX_LISTED_NAMES
      ? t('common.loans', { count: loans.length })
      : loans.map(({ name }) => name).join(', ');
  return t('refinance.comparing', { names });
}

/** The terms and the cash at closing, which is shown wherever a scenario is. */
export function describeScenario(preview: RefinancePreview, formatter: Formatter): string {
  const cash = t('refinance.cashLine', { cash: describeCashAtClosing(preview, formatter) });
  return [describeOfferTerms(preview.offer, formatter), cash, describeOwnCash(preview, formatter)]
    .filter(Boolean)
    .join(' ');
}

function describeCashAtClosing(
  { cashAtClosing }: RefinancePreview,
  { formatMoney }: Formatter,
): string {
  return cashAtClosing < 0
    ? t('refinance.cashToYou', { amount: formatMoney(-cashAtClosing) })
    : formatMoney(cashAtClosing);
}

/** Explains a baseline that was lowered by the borrower's own cash. */
export function describeOwnCash(
  { chosenBalance, offer }: RefinancePreview,
  { formatMoney }: Formatter,
): string | null {
  const ownCash = subtractMoney(chosenBalance, offer.amount);
  return ownCash > 0 ? t('refinance.ownCashHint', { amount: formatMoney(ownCash) }) : null;
}

function describeLifetimeCost(saving: number | null, { formatMoney }: Formatter): string {
  if (saving === null) return t('refinance.verdict.ends');
  if (saving === 0) return t('refinance.verdict.equal');
  return t(saving > 0 ? 'refinance.verdict.saves' : 'refinance.verdict.costs', {
    amount: formatMoney(Math.abs(saving)),
  });
}

/** One sentence that always gives the lifetime cost beside the monthly change. */
export function describeVerdict(
  { previousPayment, newPayment, lifetimeSaving }: RefinancePreview,
  formatter: Formatter,
): string {
  const monthlySaving = subtractMoney(previousPayment, newPayment);
  const amount = formatter.formatMoney(Math.abs(monthlySaving));
  const payment =
    monthlySaving === 0
      ? t('refinance.verdict.same')
      : t(monthlySaving > 0 ? 'refinance.verdict.less' : 'refinance.verdict.more', { amount });
  const isTradeOff = monthlySaving * (lifetimeSaving ?? 1) < 0;
  return t(isTradeOff ? 'refinance.verdict.opposing' : 'refinance.verdict.agreeing', {
    payment,
    cost: describeLifetimeCost(lifetimeSaving, formatter),
  });
}

function describeBreakEven({ breakEvenMonth, leadLostMonth }: RefinancePreview): string {
  if (breakEvenMonth === null) return t('common.never');
  if (leadLostMonth === null) return t('refinance.monthNumber', { month: breakEvenMonth });
  return t('refinance.breakEvenLost', { month: breakEvenMonth, lostMonth: leadLostMonth });
}

export function describeRefinanceFacts(
  preview: RefinancePreview,
  formatter: Formatter,
): RefinanceFact[] {
  const { formatMoney, formatPercent } = formatter;
  const { interestBefore, interestAfter, aprWithFeesPct, quotedBreakEvenMonth, offer } = preview;
  const notApplicable = t('common.notApplicable');
  const keepCost = interestBefore === null ? t('common.noEnd') : formatMoney(interestBefore);
  const facts = [
    ['payment', formatMoney(preview.previousPayment), formatMoney(preview.newPayment)],
    ['interest', keepCost, formatMoney(interestAfter)],
    ['fees', notApplicable, formatMoney(offer.fees)],
    ['totalCost', keepCost, formatMoney(addMoney(interestAfter, offer.fees))],
    [
      'aprWithFees',
      notApplicable,
      aprWithFeesPct === null ? notApplicable : formatPercent(aprWithFeesPct),
    ],
    ['cashAtClosing', notApplicable, describeCashAtClosing(preview, formatter)],
    [
      'payoff',
      describePayoffMonth(preview.payoffDateBefore, formatter),
      describePayoffMonth(preview.payoffDateAfter, formatter),
    ],
    ['breakEven', notApplicable, describeBreakEven(preview)],
    [
      'quotedBreakEven',
      notApplicable,
      quotedBreakEvenMonth === null
        ? notApplicable
        : t('refinance.monthNumber', { month: quotedBreakEvenMonth }),
    ],
  ] as const;
  return facts.map(([key, keepValue, offerValue]) => ({
    label: t(`refinance.facts.${key}`),
    keep: keepValue,
    offer: offerValue,
  }));
}
