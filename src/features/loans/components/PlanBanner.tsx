import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDebtFreeDate } from '@/shared/domain/plans/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openOptimize } from '@/shared/lib/navigation';
import { selectProgress } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';

import { Banner } from './Banner';
import { NextStepBanner } from './NextStepBanner';

export function PlanBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatDayWithoutYear } = useFormatter();
  const progress = useAppState(selectProgress);
  if (!progress) return <NextStepBanner />;

  const { run, nextPayment, balance } = progress;
  const overline = t('dashboard.banner.locked', { strategy: t(`plan.strategies.${run.strategy}`) });
  if (run.status === 'stale') {
    return (
      <Banner
        gradient="amber"
        overline={overline}
        title={t('dashboard.banner.stale')}
        text={t('dashboard.banner.staleText')}
        onPress={openOptimize}
      />
    );
  }

  const nextPaymentText =
    nextPayment &&
    t('dashboard.banner.nextPayment', {
      amount: formatMoney(nextPayment.outstanding),
      name: nextPayment.loan.name,
      date: formatDayWithoutYear(nextPayment.dueDate),
    });
  return (
    <Banner
      overline={overline}
      title={
        balance === 0
          ? t('progress.finished.title')
          : t('dashboard.banner.debtFree', { month: formatMonth(getDebtFreeDate(run)) })
      }
      text={nextPaymentText ?? t('dashboard.banner.nothingDue')}
      onPress={() => router.navigate('/progress')}
    />
  );
}
