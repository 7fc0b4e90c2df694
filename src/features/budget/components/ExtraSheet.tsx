import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getFirstRuleMonth } from '@/shared/domain/budget/ruleConflicts';
import { type Month, toMonth } from '@/shared/domain/calendar/calendar';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';
import { MonthField } from '@/shared/ui/forms/MonthField';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { Sheet } from '@/shared/ui/overlays/Sheet';

interface Props {
  inputs: PlanInputs;
  onAdd(extra: { month: Month; amount: number }): void;
  onClose(): void;
}

export function ExtraSheet({ inputs, onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const fields = getFieldSchemas(useFormatter());
  const firstMonthIndex = getFirstRuleMonth(inputs);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ amount: fields.positiveMoney, monthIndex: fields.createMonth(firstMonthIndex) }),
    ),
    defaultValues: { amount: '', monthIndex: firstMonthIndex },
  });
  const addExtra = handleSubmit(({ amount, monthIndex }) => {
    onAdd({ month: toMonth(monthIndex), amount });
    onClose();
  });

  return (
    <Sheet
      title={t('budget.months.addExtra')}
      submitLabel={t('common.add')}
      isDirty={formState.isDirty}
      onSubmit={addExtra}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t('budget.months.amount')}
        hint={t('budget.months.extraHint')}
      />
      <MonthField
        control={control}
        name="monthIndex"
        label={t('budget.months.when')}
        today={inputs.today}
      />
    </Sheet>
  );
}
