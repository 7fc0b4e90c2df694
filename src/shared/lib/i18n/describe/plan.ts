import type { RunFigures } from '@/shared/domain/figures/runFigures';
import type { SplitReason } from '@/shared/domain/figures/split';
import type { Step } from '@/shared/domain/figures/steps';
import type { AsToday } from '@/shared/domain/plans/asToday';
import type { Strategy } from '@/shared/domain/plans/plan';

import { formatDuration, type Formatter, joinDetails } from '../formatter';
import { t } from '../index';

export function describeStrategy(strategy: Strategy): string {
  return joinDetails([
    strategy !== 'lower_monthly' && t('budget.goals.faster_payoff'),
    t(`plan.strategies.${strategy}`),
  ]);
}

export function describePaymentChange(
  { paymentChange, previousTotal }: RunFigures,
  { formatMoney }: Formatter,
): string {
  if (paymentChange === 0) return t('plan.paymentSame');
  return t(paymentChange > 0 ? 'plan.paymentMore' : 'plan.paymentLess', {
    change: formatMoney(Math.abs(paymentChange)),
    previous: formatMoney(previousTotal),
  });
}

export function describeTimeChange(monthsSooner: number): string {
  return t(monthsSooner > 0 ? 'plan.sooner' : 'plan.later', {
    duration: formatDuration(Math.abs(monthsSooner)),
  });
}

export function describePlanLength({ monthCount, monthsSooner }: RunFigures): string {
  if (monthsSooner === null) return t('plan.length', { duration: formatDuration(monthCount) });
  if (monthsSooner === 0) return t('plan.sameMonth');
  return t('plan.thanToday', { change: describeTimeChange(monthsSooner) });
}

/** Returns a note when month 1 is lean or has a one-off extra. */
export function describeUnusualFirstMonth(
  figures: RunFigures,
  { formatMoney, formatMonth }: Formatter,
): string | null {
  const { firstMonthKind, firstMonthIndex, usualPayment } = figures;
  if (firstMonthKind !== 'lean' && firstMonthKind !== 'one_off') return null;
  const note = t(`plan.firstMonth.${firstMonthKind}`, { month: formatMonth(firstMonthIndex) });
  return usualPayment === null
    ? note
    : `${note} ${t('plan.firstMonth.usual', { amount: formatMoney(usualPayment) })}`;
}

export function describeLeadIn(
  { leadIn }: RunFigures,
  { formatMoney, formatMonthName }: Formatter,
): string | null {
  if (!leadIn) return null;
  const note = `${t('plan.leadIn', { month: formatMonthName(leadIn.monthIndex, 'long') })} (${formatMoney(leadIn.total)}).`;
  return leadIn.overBudgetBy > 0
    ? `${note} ${t('plan.leadInOverBudget', { amount: formatMoney(leadIn.overBudgetBy) })}`
    : note;
}

export function describeSaving(saving: number | null, { formatMoney }: Formatter): string {
  if (saving === null) return t('plan.saving.unknown');
  if (saving === 0) return t('plan.saving.same');
  return t(saving > 0 ? 'plan.saving.saves' : 'plan.saving.costs', {
    amount: formatMoney(Math.abs(saving)),
  });
}

export function describeBaseline(
  { neverEndingLoans, fees }: RunFigures,
  asToday: AsToday,
  { formatMoney, formatMonth }: Formatter,
): string {
  if (asToday.totalInterest === null || asToday.debtFreeDate === null) {
    return t('plan.saving.neverEnds', {
      count: neverEndingLoans.length,
      name: neverEndingLoans[0]?.name ?? '',
    });
  }
  const baseline = t('plan.saving.against', {
    interest: formatMoney(asToday.totalInterest),
    month: formatMonth(asToday.debtFreeDate),
  });
  return fees > 0 ? `${baseline} ${t('plan.saving.fees', { fees: formatMoney(fees) })}` : baseline;
}

export function describeSplitReason(reason: SplitReason, { formatMonth }: Formatter): string {
  return reason.kind === 'waiting'
    ? t('plan.reasons.waiting', { month: formatMonth(reason.extraFromMonthIndex) })
    : t(`plan.reasons.${reason.kind}`);
}

export function describeStepPeriod(
  { kind, firstMonthIndex, lastMonthIndex }: Step,
  { formatMonth, formatMonthName }: Formatter,
): string {
  if (kind === 'lead_in') {
    return t('plan.leadIn', { month: formatMonthName(firstMonthIndex, 'long') });
  }
  const first = formatMonth(firstMonthIndex);
  if (kind !== 'regular') return joinDetails([first, t(`plan.steps.${kind}`)]);
  return firstMonthIndex === lastMonthIndex
    ? first
    : t('plan.steps.range', { first, last: formatMonth(lastMonthIndex) });
}

export function describeStepPayoffs({ payoffs }: Step, { formatDay }: Formatter): string[] {
  return payoffs.map(({ loan, date }) =>
    t('plan.steps.payoff', { name: loan.name, date: formatDay(date) }),
  );
}

export function describeStepNotes(
  { promoEndings, unchangedCount }: Step,
  { formatDay, formatPercent }: Formatter,
): string[] {
  const promoNotes = promoEndings.map(({ loan, date }) =>
    t('plan.steps.promoEnds', {
      name: loan.name,
      date: formatDay(date),
      rate: formatPercent(loan.aprPct),
    }),
  );
  return unchangedCount > 0
    ? [t('plan.steps.unchanged', { count: unchangedCount }), ...promoNotes]
    : promoNotes;
}

export function describeBalanceChart(
  figures: RunFigures,
  { debtFreeDate }: AsToday,
  { formatMoney, formatMonth }: Formatter,
): string {
  const planSummary = t('plan.chart.summary', {
    balance: formatMoney(figures.totalBalance),
    month: formatMonth(figures.debtFreeDate),
  });
  const asTodaySummary =
    debtFreeDate === null
      ? t('plan.chart.asTodayNever')
      : t('plan.chart.asTodayEnds', { month: formatMonth(debtFreeDate) });
  return `${planSummary} ${asTodaySummary}`;
}
