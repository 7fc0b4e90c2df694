import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getById } from '@/shared/domain/arrays';
import { isOpenLoan } from '@/shared/domain/loans/loan';
import { findOwedBeforePayment } from '@/shared/domain/progress/editEntries';
import type { EntryInput } from '@/shared/domain/progress/entry';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { deleteEntry, saveEntry } from '@/shared/lib/state/entryActions';
import {
  selectCurrentLoans,
  selectToday,
  selectTrackedFrom,
  selectTrackedLoans,
} from '@/shared/lib/state/selectors';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { AppText } from '@/shared/ui/components/AppText';
import { ChoiceField } from '@/shared/ui/forms/ChoiceField';
import { DateField } from '@/shared/ui/forms/DateField';
import { FormScreen } from '@/shared/ui/forms/FormScreen';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { useConfirm } from '@/shared/ui/overlays/ConfirmProvider';

import { announceEntry } from '../announceEntry';
import { createEntryFormSchema } from '../entryForm';

interface Props {
  entry: EntryInput;
  isNew: boolean;
}

export function EntryEditor({ entry, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();
  const today = useAppState(selectToday);
  const trackedLoans = useAppState(selectTrackedLoans);
  const currentLoans = useAppState(selectCurrentLoans);
  const form = useForm({
    resolver: zodResolver(createEntryFormSchema(entry, trackedLoans, today, formatter)),
    defaultValues: {
      loanId: entry.loanId,
      date: entry.date,
      amount: isNew ? '' : formatter.formatInput(entry.amount, 'money'),
    },
  });
  const { control } = form;
  const selectedLoan = getById(currentLoans, useWatch({ control, name: 'loanId' }));
  const selectableLoans = currentLoans.filter(
    (loan) => isOpenLoan(loan) || loan.id === entry.loanId || entry.kind === 'statement',
  );

  /** Returns the amount to store, or null if the user has more to do. */
  async function clampPayment(payment: EntryInput): Promise<number | null> {
    const state = store.getState();
    const owed = findOwedBeforePayment(
      getById(state.loans, payment.loanId),
      state.entries,
      payment,
      selectTrackedFrom(state),
    );
    if (payment.amount <= owed) return payment.amount;
    if (owed === 0) {
      form.setError('date', { message: t('entry.nothingOwed') });
      return null;
    }
    const isConfirmed = await requestConfirmation({
      title: t('entry.clampTitle'),
      message: t('entry.clampMessage', {
        name: selectedLoan.name,
        amount: formatter.formatMoney(owed),
      }),
      confirmLabel: t('entry.clampConfirm'),
    });
    return isConfirmed ? owed : null;
  }

  async function handleSave(editedEntry: EntryInput): Promise<boolean> {
    const amount =
      editedEntry.kind === 'payment' ? await clampPayment(editedEntry) : editedEntry.amount;
    if (amount === null) return false;
    await saveEntry(store, { ...editedEntry, amount });
    announceEntry(store, editedEntry);
    return true;
  }

  const deletion = {
    label: t('entry.delete'),
    title: t('entry.deleteTitle'),
    message: t('entry.deleteMessage'),
    onDelete: () => deleteEntry(store, entry.id),
  };
  return (
    <FormScreen
      title={t(isNew ? `entry.titles.${entry.kind}` : 'entry.editTitle')}
      form={form}
      saveLabel={t('common.save')}
      onSave={handleSave}
      deletion={isNew ? null : deletion}
    >
      <AppText color="grey">{t(`entry.intros.${entry.kind}`)}</AppText>
      <ChoiceField
        control={control}
        name="loanId"
        label={t('entry.loan')}
        hint={t('entry.currentBalance', { amount: formatter.formatMoney(selectedLoan.balance) })}
        options={selectableLoans.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t(`entry.amounts.${entry.kind}`)}
      />
      <DateField control={control} name="date" label={t('entry.date')} latestDay={today} />
    </FormScreen>
  );
}
