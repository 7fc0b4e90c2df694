import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findLeanMonthConflict, getFirstRuleMonth } from '@/shared/domain/budget/ruleConflicts';
import { type Month, toMonth } from '@/shared/domain/calendar/calendar';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';
import { MonthField } from '@/shared/ui/forms/MonthField';
import { Sheet } from '@/shared/ui/overlays/Sheet';

interface Props {
  inputs: PlanInputs;
  onAdd(month: Month): void;
  onClose(): void;
}

export function LeanMonthSheet({ inputs, onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const firstMonthIndex = getFirstRuleMonth(inputs);
  const monthSchema = getFieldSchemas(useFormatter())
    .createMonth(firstMonthIndex)
    .transform(toMonth)
    .superRefine((month, context) => {
      const conflictingLoan = findLeanMonthConflict(month, inputs);
      if (inputs.settings.leanMonths.includes(month)) {
        context.addIssue(t('budget.months.alreadyLean'));
      }
      if (conflictingLoan) {
        context.addIssue(t('budget.months.breaksClearBy', { name: conflictingLoan.name }));
      }
    });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ month: monthSchema })),
    defaultValues: { month: firstMonthIndex },
  });
  const addMonth = handleSubmit(({ month }) => {
    onAdd(month);
    onClose();
  });

  return (
    <Sheet
      title={t('budget.months.addLean')}
      submitLabel={t('common.add')}
      onSubmit={addMonth}
      onClose={onClose}
    >
      <MonthField
        control={control}
        name="month"
        label={t('budget.months.when')}
        hint={t('budget.months.leanHint')}
        today={inputs.today}
      />
    </Sheet>
  );
}
