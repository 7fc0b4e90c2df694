import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DuePayment } from '@/shared/domain/progress/duePayments';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { logDuePayments } from '@/shared/lib/state/entryActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { Badge } from '@/shared/ui/components/Badge';
import { Button } from '@/shared/ui/components/Button';
import { ListRow } from '@/shared/ui/components/ListRow';

import { announceEntry } from '../announceEntry';

interface Props {
  due: DuePayment;
}

export function DuePaymentRow({ due }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatMoney, formatDay } = useFormatter();
  const { loan, planned, logged, outstanding } = due;
  const date = formatDay(due.dueDate);
  const logAction = useAsyncAction(async () => {
    await logDuePayments(store, [due]);
    announceEntry(store, { loanId: loan.id, kind: 'payment' });
  });

  return (
    <ListRow
      title={loan.name}
      detail={joinDetails([
        t('progress.due.detail', { amount: formatMoney(planned), date }),
        logged > 0 &&
          logged !== planned &&
          t('progress.due.partlyLogged', { amount: formatMoney(logged) }),
      ])}
      trailing={
        outstanding === 0 ? (
          <Badge tone="success" label={t('progress.due.logged')} />
        ) : (
          <Button
            variant="pill"
            label={t(logged > 0 ? 'progress.due.logRest' : 'progress.due.log')}
            accessibilityLabel={t('progress.due.logLabel', {
              amount: formatMoney(outstanding),
              name: loan.name,
              date,
            })}
            onPress={logAction.start}
          />
        )
      }
    />
  );
}
