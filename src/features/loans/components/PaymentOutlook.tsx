import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { calculateMonthlyInterest } from '@/shared/domain/loans/amortization';
import { isOpenLoan } from '@/shared/domain/loans/loan';
import { findLikelyEscrow, findPayoff } from '@/shared/domain/loans/paymentOutlook';
import { formatDuration } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { selectToday } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { Notice } from '@/shared/ui/components/Notice';
import { useParsedValues } from '@/shared/ui/forms/useParsedValues';

import type { LoanForm, LoanFormSchema } from '../loanForm';

interface Props {
  form: LoanForm;
  schema: LoanFormSchema;
}

// The figures are shown before the user has typed a name.
const DRAFT_IDENTITY = { id: 'draft', revision: 0, name: 'draft' };

export function PaymentOutlook({ form, schema }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const today = useAppState(selectToday);
  const draftSchema = useMemo(
    () => z.preprocess((values: object) => ({ ...values, ...DRAFT_IDENTITY }), schema),
    [schema],
  );
  const details = useParsedValues(form, draftSchema);
  if (!details || !isOpenLoan(details)) return null;

  const loan = { ...details, ...DRAFT_IDENTITY };
  const payoff = findPayoff(loan, today);
  if (!payoff) {
    const interest = formatMoney(calculateMonthlyInterest(loan.balance, loan.aprPct));
    return (
      <Notice
        tone="warning"
        title={t('loan.neverPaysOff')}
        message={t('loanEditor.neverClears', { interest })}
      />
    );
  }

  const escrow = findLikelyEscrow(loan);
  return (
    <>
      <Notice
        tone="info"
        message={t('loanEditor.clears', {
          month: formatMonth(payoff.date),
          duration: formatDuration(payoff.paymentCount),
        })}
      />
      {escrow !== null && (
        <Notice
          tone="warning"
          title={t('loanEditor.escrowTitle')}
          message={t('loanEditor.escrow', { amount: formatMoney(escrow) })}
        />
      )}
    </>
  );
}
