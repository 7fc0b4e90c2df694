import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenLoan } from '@/shared/domain/loans/loan';
import { sumBalances, sumCurrentPayments } from '@/shared/domain/loans/totals';
import { getStrategy, type PlanInputs } from '@/shared/domain/plans/plan';
import { describeStrategy } from '@/shared/lib/i18n/describe/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FactRow } from '@/shared/ui/components/Facts';

import { ScenarioPicker } from './ScenarioPicker';

interface Props {
  inputs: PlanInputs;
}

export function InputsCard({ inputs }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { settings } = inputs;
  const openLoans = inputs.loans.filter(isOpenLoan);
  const ruleCount = settings.loanRules.length + settings.extras.length + settings.leanMonths.length;
  return (
    <Card title={t('optimize.inputs.title')}>
      <FactRow
        label={t('common.loans', { count: openLoans.length })}
        value={formatMoney(sumBalances(openLoans))}
      />
      <FactRow
        label={t('optimize.inputs.payingToday')}
        value={formatMoney(sumCurrentPayments(openLoans))}
      />
      <FactRow
        label={t('budget.cap')}
        value={
          settings.monthlyCap === null
            ? t('optimize.inputs.notSet')
            : formatMoney(settings.monthlyCap)
        }
      />
      {settings.bufferAmount > 0 && (
        <FactRow label={t('budget.buffer')} value={formatMoney(settings.bufferAmount)} />
      )}
      <FactRow label={t('budget.goal')} value={describeStrategy(getStrategy(settings))} />
      {ruleCount > 0 && (
        <FactRow label={t('optimize.inputs.otherRules')} value={String(ruleCount)} />
      )}
      <Button
        variant="pill"
        icon={SlidersHorizontal}
        label={t('optimize.inputs.edit')}
        onPress={() => router.navigate('/budget')}
      />
      <ScenarioPicker inputs={inputs} />
    </Card>
  );
}
