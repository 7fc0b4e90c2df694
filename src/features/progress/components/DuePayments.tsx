import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumMoney } from '@/shared/domain/money/money';
import type { DuePayment } from '@/shared/domain/progress/duePayments';
import type { Progress } from '@/shared/domain/progress/progress';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { logDuePayments } from '@/shared/lib/state/entryActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { Caption } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { PagedItems } from '@/shared/ui/components/PagedItems';
import { useConfirm } from '@/shared/ui/overlays/ConfirmProvider';

import { DuePaymentRow } from './DuePaymentRow';

interface Props {
  progress: Progress;
}

export function DuePayments({ progress: { missed, thisMonth, nextMonth } }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const { formatMoney } = useFormatter();
  const catchUpAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('progress.due.catchUpTitle', { count: missed.length }),
      message: t('progress.due.catchUpMessage', {
        amount: formatMoney(sumMoney(missed, (due) => due.outstanding)),
      }),
      confirmLabel: t('progress.due.log'),
    });
    if (isConfirmed) await logDuePayments(store, missed);
  });
  const renderRow = (due: DuePayment): ReactNode => <DuePaymentRow due={due} />;
  const isMonthSettled = thisMonth.every((due) => due.outstanding === 0);

  return (
    <>
      {missed.length > 0 && (
        <Card title={t('progress.due.missed')}>
          <PagedItems items={missed} initialCount={4} renderItem={renderRow} />
          {missed.length > 1 && (
            <Button
              variant="secondary"
              label={t('progress.due.catchUp', { count: missed.length })}
              onPress={catchUpAction.start}
            />
          )}
        </Card>
      )}
      <Card title={t('progress.due.thisMonth')}>
        <PagedItems items={thisMonth} renderItem={renderRow} />
        {isMonthSettled && <Caption>{t('progress.due.nothing')}</Caption>}
      </Card>
      {isMonthSettled && nextMonth.length > 0 && (
        <Card title={t('progress.due.nextMonth')}>
          <PagedItems items={nextMonth} renderItem={renderRow} />
        </Card>
      )}
    </>
  );
}
