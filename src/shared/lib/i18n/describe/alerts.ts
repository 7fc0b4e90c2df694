import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import { subtractMoney } from '@/shared/domain/money/money';
import {
  type Block,
  type Severity,
  SEVERITY_BY_CODE,
  type Warning,
} from '@/shared/domain/plans/warning';

import { formatDuration, type Formatter } from '../formatter';
import { t } from '../index';

interface AlertText {
  severity: Severity;
  title: string;
  message: string;
}

function describeNearCap(
  warning: Extract<Warning, { code: 'near_cap' }>,
  { formatMoney, formatPercent }: Formatter,
): string {
  const figures = t('alerts.near_cap', {
    total: formatMoney(warning.total),
    threshold: formatPercent(warning.thresholdPct),
    cap: formatMoney(warning.cap),
    required: formatMoney(warning.required),
    chosen: formatMoney(subtractMoney(warning.total, warning.required)),
  });
  const remedy =
    warning.clearingBuffer === null
      ? t('alerts.nearCapNoBuffer')
      : t('alerts.nearCapBuffer', { buffer: formatMoney(warning.clearingBuffer) });
  return `${figures} ${remedy}`;
}

function getAlertMessage(alert: Block | Warning, name: string, formatter: Formatter): string {
  const { formatMoney, formatMonth } = formatter;
  switch (alert.code) {
    case 'no_loans':
    case 'cap_required':
      return t(`alerts.${alert.code}`);
    case 'field_invalid':
      return t(`alerts.field_invalid.${alert.source}`, { name });
    case 'below_minimum':
      return t(`alerts.below_minimum.${alert.source}`, {
        name,
        amount: formatMoney(alert.amount),
        minimum: formatMoney(alert.minimum),
      });
    case 'minimums_exceed_budget':
      return t('alerts.minimums_exceed_budget', {
        required: formatMoney(alert.required),
        budget: formatMoney(alert.budget),
        shortfall: formatMoney(subtractMoney(alert.required, alert.budget)),
      });
    case 'never_pays_off':
      return t('alerts.never_pays_off', {
        name,
        payment: formatMoney(alert.workingPayment),
        term: formatDuration(alert.termMonths),
      });
    case 'near_cap':
      return describeNearCap(alert, formatter);
    case 'long_term':
    case 'past_term':
      return t('alerts.longTerm', {
        name,
        paymentCount: alert.paymentCount,
        limitMonths: alert.limitMonths,
        payment: formatMoney(alert.workingPayment),
      });
    case 'balance_grows':
      return t('alerts.balance_grows', {
        name,
        payment: formatMoney(alert.payment),
        interest: formatMoney(alert.interest),
      });
    case 'clear_by_missed':
      return t('alerts.clear_by_missed', {
        name,
        payoffMonth: formatMonth(alert.payoffMonth),
        targetMonth: formatMonth(alert.targetMonth),
      });
    case 'likely_typo':
      return t('alerts.likely_typo', {
        amount: formatMoney(alert.amount),
        balances: formatMoney(alert.balances),
      });
    default:
      return t(`alerts.${alert.code}`, { amount: formatMoney(alert.amount) });
  }
}

export function describeAlert(
  alert: Block | Warning,
  loans: readonly LoanSnapshot[],
  formatter: Formatter,
): AlertText {
  const name = loans.find((loan) => loan.id === alert.loanId)?.name ?? '';
  return {
    severity: SEVERITY_BY_CODE[alert.code],
    title: t(`alerts.titles.${alert.code}`),
    message: getAlertMessage(alert, name, formatter),
  };
}
