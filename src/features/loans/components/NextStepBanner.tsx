import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenLoan } from '@/shared/domain/loans/loan';
import { findCapBlocks } from '@/shared/domain/plans/blocks';
import { haveLoansChanged } from '@/shared/domain/runs/runLifecycle';
import { openOptimize, openRun } from '@/shared/lib/navigation';
import { selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';

import { Banner } from './Banner';

export function NextStepBanner(): ReactNode {
  const { t } = useTranslation();
  const { loans, settings } = useAppState(selectPlanInputs);
  const latestRun = useAppState((state) => state.runs.at(-1));

  const renderStep = (step: 'budget' | 'run' | 'lock', onPress: () => void): ReactNode => (
    <Banner
      overline={t('dashboard.nextStep.overline')}
      title={t(`dashboard.nextStep.${step}.title`)}
      text={t(`dashboard.nextStep.${step}.text`)}
      onPress={onPress}
    />
  );

  if (!loans.some(isOpenLoan)) return null;
  if (latestRun && !haveLoansChanged(latestRun, loans)) {
    return renderStep('lock', () => openRun(latestRun.id));
  }
  if (findCapBlocks(settings).length > 0) {
    return renderStep('budget', () => router.navigate('/budget'));
  }
  return renderStep('run', openOptimize);
}
