import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAtAlertThreshold } from '@/shared/domain/budget/budget';
import { calculateAverageApr, sumBalances, sumCurrentPayments } from '@/shared/domain/loans/totals';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { FactGrid } from '@/shared/ui/components/Facts';
import { HeroPanel } from '@/shared/ui/components/HeroPanel';
import { Notice } from '@/shared/ui/components/Notice';

export function Totals(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { loans, settings, today } = useAppState(selectPlanInputs);
  const monthlyTotal = sumCurrentPayments(loans);

  return (
    <>
      <HeroPanel label={t('dashboard.totalBalance')} figure={formatMoney(sumBalances(loans))}>
        <FactGrid
          facts={[
            { label: t('dashboard.monthlyPayment'), value: formatMoney(monthlyTotal) },
            {
              label: t('dashboard.averageRate'),
              value: formatPercent(Number(calculateAverageApr(loans, today).toFixed(2))),
            },
          ]}
        />
      </HeroPanel>
      {settings.monthlyCap !== null && isAtAlertThreshold(monthlyTotal, settings) && (
        <Notice
          tone="warning"
          title={t('dashboard.threshold.title')}
          message={t('dashboard.threshold.message', {
            total: formatMoney(monthlyTotal),
            threshold: formatPercent(settings.alertThresholdPct),
            cap: formatMoney(settings.monthlyCap),
          })}
          actions={[
            { label: t('dashboard.threshold.action'), onPress: () => router.navigate('/budget') },
          ]}
        />
      )}
    </>
  );
}
