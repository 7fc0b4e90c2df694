import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BudgetSettings } from '@/shared/domain/budget/budget';
import { findDebtFreeCap } from '@/shared/domain/budget/debtFreeBy';
import { type Day, toMonthIndex } from '@/shared/domain/calendar/calendar';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Disclosure } from '@/shared/ui/components/Disclosure';
import { Notice } from '@/shared/ui/components/Notice';
import { MonthField } from '@/shared/ui/forms/MonthField';

interface Props {
  inputs: PlanInputs;
  /** The draft's own date, which is the first target offered. */
  debtFreeDate: Day | undefined;
  onApply(settings: BudgetSettings): void;
}

const DEFAULT_TARGET_MONTHS = 60;

function CapFinder({ inputs, debtFreeDate, onApply }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const { settings, today } = inputs;
  const { control } = useForm({
    defaultValues: {
      monthIndex: debtFreeDate
        ? toMonthIndex(debtFreeDate)
        : toMonthIndex(today) + DEFAULT_TARGET_MONTHS,
    },
  });
  const monthIndex = useWatch({ control, name: 'monthIndex' });
  const result = useMemo(() => findDebtFreeCap(inputs, monthIndex), [inputs, monthIndex]);

  return (
    <>
      <MonthField
        control={control}
        name="monthIndex"
        label={t('budget.loanRules.lastPayment')}
        today={today}
      />
      {result.kind === 'cap' && (
        <Notice
          tone="info"
          message={t(
            settings.goal === 'faster_payoff'
              ? 'budget.debtFreeBy.cap'
              : 'budget.debtFreeBy.capWithGoal',
            { cap: formatMoney(result.cap) },
          )}
          actions={[
            {
              label: t('budget.debtFreeBy.use'),
              onPress: () =>
                onApply({ ...settings, goal: 'faster_payoff', monthlyCap: result.cap }),
            },
          ]}
        />
      )}
      {result.kind === 'loan_cap' && (
        <Notice
          tone="warning"
          message={t('budget.debtFreeBy.loan_cap', { name: result.loanName })}
        />
      )}
      {'earliestMonthIndex' in result && (
        <Notice
          tone="warning"
          message={t(`budget.debtFreeBy.${result.kind}`, {
            month: formatMonth(result.earliestMonthIndex),
          })}
        />
      )}
    </>
  );
}

export function DebtFreeBySection(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Disclosure title={t('budget.debtFreeBy.title')} summary={t('budget.debtFreeBy.summary')}>
      <CapFinder {...props} />
    </Disclosure>
  );
}
