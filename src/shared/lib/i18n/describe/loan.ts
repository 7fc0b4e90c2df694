import type { Day } from '@/shared/domain/calendar/calendar';
import { getActivePromo, type InterestTerms } from '@/shared/domain/loans/loan';

import type { Formatter } from '../formatter';
import { t } from '../index';

export function describePromo(
  loan: InterestTerms,
  today: Day,
  { formatPercent, formatDay }: Formatter,
): string | null {
  const promo = getActivePromo(loan, today);
  return (
    promo &&
    t('loan.promo', {
      promoRate: formatPercent(promo.aprPct),
      date: formatDay(promo.endsOn),
      rate: formatPercent(loan.aprPct),
    })
  );
}

export function describePayoffMonth(payoffDate: Day | null, { formatMonth }: Formatter): string {
  return payoffDate === null ? t('common.never') : formatMonth(payoffDate);
}
