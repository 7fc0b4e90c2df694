import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenLoan } from '@/shared/domain/loans/loan';
import type { LoanProgress } from '@/shared/domain/progress/progress';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { PaidBar } from '@/shared/ui/charts/PaidBar';
import { Card } from '@/shared/ui/components/Card';
import { FactRow } from '@/shared/ui/components/Facts';
import { Column } from '@/shared/ui/components/Layout';
import { PagedItems } from '@/shared/ui/components/PagedItems';

interface Props {
  loans: readonly LoanProgress[];
}

export function LoanProgressCard({ loans }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatter();

  function describeEnd({ loan, payoffDate }: LoanProgress): string {
    if (!isOpenLoan(loan)) return t('loan.paidOff');
    return payoffDate === null
      ? t('loan.neverPaysOff')
      : t('progress.endsOn', { date: formatDay(payoffDate) });
  }

  if (loans.length === 0) return null;
  return (
    <Card title={t('progress.loans')}>
      <PagedItems
        items={loans}
        renderItem={(item) => (
          <Column gap="xxs">
            <FactRow label={item.loan.name} value={formatMoney(item.loan.balance)} />
            <PaidBar paidShare={item.paidShare} detail={describeEnd(item)} />
          </Column>
        )}
      />
    </Card>
  );
}
