import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LOAN_TYPES, type LoanSnapshot } from '@/shared/domain/loans/loan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { addLoan, deleteLoan, editLoan } from '@/shared/lib/state/loanActions';
import { selectToday } from '@/shared/lib/state/selectors';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { Caption } from '@/shared/ui/components/AppText';
import { EqualColumns } from '@/shared/ui/components/EqualColumns';
import { Notice } from '@/shared/ui/components/Notice';
import { ChoiceField } from '@/shared/ui/forms/ChoiceField';
import { DateField } from '@/shared/ui/forms/DateField';
import { FormScreen } from '@/shared/ui/forms/FormScreen';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { TextField } from '@/shared/ui/forms/TextField';
import { Deferred } from '@/shared/ui/screen/Deferred';

import { createLoanFormSchema, toLoanFormValues } from '../loanForm';
import { PaymentField } from './PaymentField';
import { PaymentOutlook } from './PaymentOutlook';
import { PromoFields } from './PromoFields';

interface Props {
  /** Null to add a loan. */
  loan: LoanSnapshot | null;
  isRefinanced: boolean;
}

export function LoanEditor({ loan, isRefinanced }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  const today = useAppState(selectToday);
  const schema = useMemo(() => createLoanFormSchema(formatter), [formatter]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toLoanFormValues(loan, today, formatter),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const deletion = loan && {
    label: t('loanEditor.delete'),
    title: t('loanEditor.deleteTitle', { name: loan.name }),
    message: t('loanEditor.deleteMessage'),
    onDelete: () => deleteLoan(store, loan.id),
  };

  return (
    <FormScreen
      title={t(loan ? 'loanEditor.editTitle' : 'loan.add')}
      form={form}
      saveLabel={t('loanEditor.save')}
      onSave={(details) => (loan ? editLoan(store, loan.id, details) : addLoan(store, details))}
      deletion={deletion}
    >
      {isRefinanced && <Notice tone="info" message={t('loanEditor.refinancedMessage')} />}
      <TextField
        control={control}
        name="name"
        label={t('loanEditor.name')}
        placeholder={t('loanEditor.namePlaceholder')}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('loanEditor.type')}
        options={LOAN_TYPES.map((value) => ({ value, label: t(`loan.types.${value}`) }))}
      />
      <NumberField control={control} name="balance" kind="money" label={t('loan.balance')} />
      <EqualColumns>
        <NumberField control={control} name="aprPct" kind="rate" label={t('loan.apr')} />
        <NumberField
          control={control}
          name="termMonths"
          kind="integer"
          label={t('loanEditor.term')}
        />
      </EqualColumns>
      {type === 'card' && <Caption>{t('loanEditor.cardTermHint')}</Caption>}
      <NumberField
        control={control}
        name="minPayment"
        deps={['currentPayment']}
        kind="money"
        label={t('loanEditor.minimum')}
        hint={t('loanEditor.minimumHint')}
      />
      <PaymentField form={form} />
      <Deferred>
        <PaymentOutlook form={form} schema={schema} />
        <EqualColumns minColumnWidth={150}>
          <NumberField control={control} name="dueDay" kind="integer" label={t('loan.dueDay')} />
          <DateField control={control} name="startDate" label={t('loanEditor.startDate')} />
        </EqualColumns>
        <PromoFields form={form} />
      </Deferred>
    </FormScreen>
  );
}
