import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/components/Button';
import { Disclosure } from '@/shared/ui/components/Disclosure';
import { DateField } from '@/shared/ui/forms/DateField';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { USER_EDIT } from '@/shared/ui/forms/setValueOptions';

import type { LoanForm } from '../loanForm';

interface Props {
  form: LoanForm;
}

const FIELD_NAMES = ['promoAprPct', 'promoEndsOn'] as const;

export function PromoFields({ form: { control, setValue } }: Props): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const hasPromo = useWatch({ control, name: FIELD_NAMES }).some((text) => text !== '');
  return (
    <Disclosure
      title={t('loanEditor.moreOptions')}
      summary={t('loanEditor.moreOptionsSummary')}
      isInitiallyOpen={hasPromo}
      hasError={FIELD_NAMES.some((name) => errors[name])}
    >
      <NumberField
        control={control}
        name="promoAprPct"
        kind="rate"
        label={t('loanEditor.promoApr')}
        hint={t('loanEditor.promoHint')}
      />
      <DateField control={control} name="promoEndsOn" label={t('loanEditor.promoEnd')} />
      {hasPromo && (
        <Button
          variant="text"
          label={t('loanEditor.removePromo')}
          onPress={() => FIELD_NAMES.forEach((name) => setValue(name, '', USER_EDIT))}
        />
      )}
    </Disclosure>
  );
}
