import { needsAttention, type RuleOutcome } from '@/shared/domain/figures/ruleOutcomes';

import type { Formatter } from '../formatter';
import { t } from '../index';

export function describeRuleOutcome(
  outcome: RuleOutcome,
  { formatMoney, formatMonth, formatPercent }: Formatter,
): { rule: string; result: string } {
  const describeMonthTotal = (total: number | null): string =>
    total === null
      ? t('plan.rules.monthUnused')
      : t('plan.rules.monthTotal', { total: formatMoney(total) });

  switch (outcome.kind) {
    case 'minimums':
      return { rule: t('plan.rules.minimums'), result: t('plan.rules.minimumsResult') };
    case 'cap':
      return {
        rule: t('budget.cap'),
        result: t(outcome.hasOneOffs ? 'plan.rules.capResultWithExtras' : 'plan.rules.capResult', {
          highest: formatMoney(outcome.highestMonth),
          limit: formatMoney(outcome.limit),
        }),
      };
    case 'buffer':
      return {
        rule: t('plan.rules.buffer', { limit: formatMoney(outcome.limit) }),
        result: t('plan.rules.bufferResult', { margin: formatMoney(outcome.smallestMargin) }),
      };
    case 'threshold':
      return {
        rule: t('budget.guards.summary', { threshold: formatPercent(outcome.thresholdPct) }),
        result: t(outcome.isReached ? 'plan.rules.thresholdReached' : 'plan.rules.thresholdClear'),
      };
    case 'at_least':
      return {
        rule: t('plan.rules.at_least', {
          name: outcome.loan.name,
          limit: formatMoney(outcome.limit),
        }),
        result: t('plan.rules.atLeastResult', { payment: formatMoney(outcome.payment) }),
      };
    case 'at_most':
    case 'minimum_only':
      return {
        rule: t(`plan.rules.${outcome.kind}`, {
          name: outcome.loan.name,
          limit: formatMoney(outcome.limit),
        }),
        result: t(
          outcome.payment > outcome.limit
            ? 'plan.rules.highestWithLeftover'
            : 'plan.rules.highestPayment',
          {
            payment: formatMoney(outcome.payment),
          },
        ),
      };
    case 'clear_by':
      return {
        rule: t('plan.rules.clear_by', {
          name: outcome.loan.name,
          month: formatMonth(outcome.targetMonthIndex),
        }),
        result: t(needsAttention(outcome) ? 'plan.rules.missed' : 'plan.rules.cleared', {
          month: formatMonth(outcome.payoffMonthIndex),
        }),
      };
    case 'one_off':
      return {
        rule: t('plan.rules.one_off', {
          amount: formatMoney(outcome.amount),
          month: formatMonth(outcome.monthIndex),
        }),
        result: describeMonthTotal(outcome.total),
      };
    case 'lean':
      return {
        rule: t('plan.rules.lean', { month: formatMonth(outcome.monthIndex) }),
        result: describeMonthTotal(outcome.total),
      };
  }
}
