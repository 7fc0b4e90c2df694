import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Run } from '@/shared/domain/runs/run';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openRun } from '@/shared/lib/navigation';
import { LinkRow } from '@/shared/ui/components/ListRow';

import { RunStatusBadge } from './RunStatusBadge';

interface Props {
  run: Run;
}

export function PastRunRow({ run }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatter();
  return (
    <LinkRow
      title={t('common.perMonth', { amount: formatMoney(run.totalPayment) })}
      detail={joinDetails([
        formatDay(run.inputsSnapshot.today),
        t(`plan.strategies.${run.strategy}`),
        run.refinance?.offer.name,
      ])}
      trailing={<RunStatusBadge status={run.status} />}
      onPress={() => openRun(run.id)}
    />
  );
}
