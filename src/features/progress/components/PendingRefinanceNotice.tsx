import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findPendingRefinance } from '@/shared/domain/progress/followedLoans';
import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';
import type { Run } from '@/shared/domain/runs/run';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { takeRefinance } from '@/shared/lib/state/scenarioActions';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { Notice } from '@/shared/ui/components/Notice';
import { useConfirm } from '@/shared/ui/overlays/ConfirmProvider';

interface Props {
  run: Run;
}

export function PendingRefinanceNotice({ run }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const { formatMoney } = useFormatter();
  const refinance = useAppState((state) => findPendingRefinance(run, state.loans));
  const takeAction = useAsyncAction(async ({ name, amount }: RefinanceOffer) => {
    const isConfirmed = await requestConfirmation({
      title: t('progress.refinance.confirmTitle'),
      message: t('progress.refinance.confirmMessage', { name, amount: formatMoney(amount) }),
      confirmLabel: t('progress.refinance.confirm'),
    });
    if (isConfirmed) await takeRefinance(store, run.id);
  });
  if (!refinance) return null;

  return (
    <Notice
      tone="info"
      title={t('plan.usesRefinance', { name: refinance.offer.name })}
      message={t('progress.refinance.message')}
      actions={[
        { label: t('progress.refinance.take'), onPress: () => takeAction.start(refinance.offer) },
      ]}
    />
  );
}
