import { memo, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isOpenLoan, type LoanSnapshot } from '@/shared/domain/loans/loan';
import { sumBalances } from '@/shared/domain/loans/totals';
import { addMoney } from '@/shared/domain/money/money';
import { getChosenLoans } from '@/shared/domain/refinance/scenario';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Button } from '@/shared/ui/components/Button';
import { EqualColumns } from '@/shared/ui/components/EqualColumns';
import { ChecklistField } from '@/shared/ui/forms/ChecklistField';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { USER_EDIT } from '@/shared/ui/forms/setValueOptions';

import type { ScenarioForm } from '../scenarioForm';

interface Props {
  form: ScenarioForm;
  loans: readonly LoanSnapshot[];
}

function AddFeesButton({ form: { control, setValue }, loans }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [loanIds, ...texts] = useWatch({ control, name: ['loanIds', 'amount', 'fees'] });
  const [amount, fees] = texts.map((text) => getFieldSchemas(formatter).money.safeParse(text).data);
  const [amountWithFees, setAmountWithFees] = useState<number | null>(null);
  if (!amount || !fees) return null;

  const balancesWithFees = addMoney(sumBalances(getChosenLoans({ loanIds }, loans)), fees);
  if (amount === amountWithFees || amount === balancesWithFees) return null;

  const addFees = (): void => {
    const nextAmount = addMoney(amount, fees);
    setAmountWithFees(nextAmount);
    setValue('amount', formatter.formatInput(nextAmount, 'money'), USER_EDIT);
  };
  return <Button variant="pill" label={t('refinance.form.addFees')} onPress={addFees} />;
}

export const OfferFields = memo(function OfferFields({ form, loans }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatInput } = useFormatter();
  const { control, getValues, setValue } = form;
  const [isAmountTyped, setIsAmountTyped] = useState(false);

  function resetAmountToBalances(): void {
    if (isAmountTyped) return;
    setValue(
      'amount',
      formatInput(sumBalances(getChosenLoans(getValues(), loans)) || null, 'money'),
      USER_EDIT,
    );
  }

  return (
    <>
      <ChecklistField
        control={control}
        name="loanIds"
        label={t('refinance.form.loans')}
        options={loans.filter(isOpenLoan).map((loan) => ({
          value: loan.id,
          label: loan.name,
          hint: joinDetails([formatMoney(loan.balance), formatPercent(loan.aprPct)]),
        }))}
        onEdit={resetAmountToBalances}
      />
      <NumberField
        control={control}
        name="amount"
        deps={['fees']}
        kind="money"
        label={t('refinance.form.amount')}
        onEdit={() => setIsAmountTyped(true)}
      />
      <EqualColumns>
        <NumberField control={control} name="aprPct" kind="rate" label={t('loan.apr')} />
        <NumberField
          control={control}
          name="termMonths"
          kind="integer"
          label={t('refinance.form.term')}
        />
      </EqualColumns>
      <NumberField
        control={control}
        name="fees"
        kind="money"
        label={t('refinance.form.fees')}
        placeholder={t('common.optional')}
        hint={t('refinance.form.feesHint')}
      />
      <AddFeesButton form={form} loans={loans} />
    </>
  );
});
