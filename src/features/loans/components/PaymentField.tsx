import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateLevelPayment } from '@/shared/domain/loans/amortization';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Button } from '@/shared/ui/components/Button';
import { Column, WrapRow } from '@/shared/ui/components/Layout';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { USER_EDIT } from '@/shared/ui/forms/setValueOptions';

import type { LoanForm } from '../loanForm';

interface Props {
  form: LoanForm;
}

/** Follows the larger of the suggested payment and the minimum until the user types their own. */
export function PaymentField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, setValue, getValues, getFieldState } = form;
  const [isTyped, setIsTyped] = useState(() => getValues('currentPayment') !== '');
  const [balanceText, aprText, termText, minimumText, paymentText] = useWatch({
    control,
    name: ['balance', 'aprPct', 'termMonths', 'minPayment', 'currentPayment'],
  });

  const fields = getFieldSchemas(formatter);
  const balance = fields.money.safeParse(balanceText).data;
  const aprPct = fields.apr.safeParse(aprText).data;
  const termMonths = fields.term.safeParse(termText).data;
  const suggestion =
    balance !== undefined && aprPct !== undefined && termMonths !== undefined
      ? calculateLevelPayment(balance, aprPct, termMonths)
      : null;
  const defaultPayment =
    suggestion === null
      ? null
      : Math.max(suggestion, fields.money.safeParse(minimumText).data ?? 0);
  const defaultText = formatter.formatInput(defaultPayment, 'money');

  useEffect(() => {
    if (!isTyped) {
      setValue('currentPayment', defaultText, {
        shouldValidate: getFieldState('currentPayment').invalid,
      });
    }
  }, [isTyped, defaultText, setValue, getFieldState]);

  const hint = suggestion
    ? t('loanEditor.suggestion', {
        amount: formatter.formatMoney(suggestion),
        term: t('common.months', { count: termMonths }),
      })
    : undefined;
  return (
    <Column gap="sm">
      <NumberField
        control={control}
        name="currentPayment"
        kind="money"
        label={t('loanEditor.payment')}
        hint={hint}
        onEdit={() => setIsTyped(true)}
      />
      {isTyped &&
        defaultPayment !== null &&
        defaultPayment !== fields.money.safeParse(paymentText).data && (
          <WrapRow>
            <Button
              variant="pill"
              label={t('loanEditor.useSuggestion', {
                amount: formatter.formatMoney(defaultPayment),
              })}
              onPress={() => setValue('currentPayment', defaultText, USER_EDIT)}
            />
          </WrapRow>
        )}
    </Column>
  );
}
