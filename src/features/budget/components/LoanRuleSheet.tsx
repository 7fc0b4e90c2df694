import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type LoanRule, PROMO_END } from '@/shared/domain/budget/budget';
import { findClearByFloor } from '@/shared/domain/budget/ruleConflicts';
import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Notice } from '@/shared/ui/components/Notice';
import { CheckboxField } from '@/shared/ui/forms/Checkbox';
import { ChoiceField } from '@/shared/ui/forms/ChoiceField';
import { MonthField } from '@/shared/ui/forms/MonthField';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { Sheet } from '@/shared/ui/overlays/Sheet';

import { CLEAR_BY_MODES, createLoanRuleSchema, toLoanRuleFormValues } from '../loanRuleForm';

interface Props {
  loan: LoanSnapshot;
  rule: LoanRule;
  inputs: PlanInputs;
  onApply(rule: LoanRule): void;
  onClose(): void;
}

export function LoanRuleSheet({ loan, rule, inputs, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const schema = useMemo(
    () => createLoanRuleSchema(loan, inputs, formatter),
    [loan, inputs, formatter],
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: toLoanRuleFormValues(rule, loan, inputs.today, formatter),
  });
  const values = useWatch({ control });
  const draftRule = schema.safeParse(values).data;
  const clearByFloor = draftRule ? findClearByFloor(draftRule, loan, inputs) : null;
  const modes = CLEAR_BY_MODES.filter((mode) => mode !== PROMO_END || loan.promo);

  return (
    <Sheet
      title={loan.name}
      submitLabel={t('budget.loanRules.apply')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(onApply)}
      onClose={onClose}
    >
      <CheckboxField
        control={control}
        name="isMinimumOnly"
        label={t('budget.loanRules.minimumOnly')}
        hint={t('budget.loanRules.minimumOnlyHint', {
          amount: formatter.formatMoney(loan.minPayment),
        })}
      />
      {!values.isMinimumOnly && (
        <>
          {(['atLeast', 'atMost'] as const).map((name) => (
            <NumberField
              key={name}
              control={control}
              name={name}
              kind="money"
              label={t(`budget.loanRules.${name}`)}
              placeholder={t('common.optional')}
            />
          ))}
          <ChoiceField
            control={control}
            name="clearBy"
            label={t('budget.loanRules.clearBy')}
            options={modes.map((value) => ({
              value,
              label: t(`budget.loanRules.clearByModes.${value}`),
            }))}
          />
          {values.clearBy === 'month' && (
            <MonthField
              control={control}
              name="clearByMonth"
              label={t('budget.loanRules.lastPayment')}
              today={inputs.today}
            />
          )}
        </>
      )}
      {clearByFloor !== null && (
        <Notice
          tone="info"
          message={t('budget.loanRules.clearByFloor', {
            amount: formatter.formatMoney(clearByFloor),
          })}
        />
      )}
    </Sheet>
  );
}
