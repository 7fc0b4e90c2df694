import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GOALS, METHODS } from '@/shared/domain/budget/budget';
import { getActivePromo } from '@/shared/domain/loans/loan';
import { applyScenario } from '@/shared/domain/refinance/closing';
import { EqualColumns } from '@/shared/ui/components/EqualColumns';
import { ChoiceField } from '@/shared/ui/forms/ChoiceField';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { SegmentedInput } from '@/shared/ui/forms/SegmentedInput';

import type { BudgetSectionProps } from '../budgetForm';

export function GoalFields({ control, inputs }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation();
  const [goal, method] = useWatch({ control, name: ['goal', 'method'] });
  const hasPromo = applyScenario(inputs).some((loan) => getActivePromo(loan, inputs.today));
  const methods = METHODS.filter(
    (value) => value !== 'lowest_cost' || hasPromo || value === method,
  );
  return (
    <>
      <EqualColumns minColumnWidth={240}>
        <ChoiceField
          control={control}
          name="goal"
          label={t('budget.goal')}
          hint={t(`budget.goalHints.${goal}`)}
          options={GOALS.map((value) => ({ value, label: t(`budget.goals.${value}`) }))}
        />
        <NumberField
          control={control}
          name="bufferAmount"
          kind="money"
          placeholder="0"
          label={t('budget.buffer')}
          hint={t('budget.bufferHint')}
        />
      </EqualColumns>
      {goal === 'faster_payoff' && (
        <ChoiceField
          control={control}
          name="method"
          input={SegmentedInput}
          label={t('budget.method')}
          hint={t(`plan.strategyHints.${method}`)}
          options={methods.map((value) => ({ value, label: t(`plan.strategies.${value}`) }))}
        />
      )}
    </>
  );
}
