import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { NumberKind } from '@/shared/domain/money/parseNumber';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends TextFieldProps<Values> {
  kind: NumberKind;
}

/** Keeps the text as typed; the form's schema parses it. */
export function NumberField<Values extends FieldValues>({
  kind,
  ...fieldProps
}: Props<Values>): ReactNode {
  const { currencySign } = useFormatter();
  return (
    <TextField
      inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
      prefix={kind === 'money' ? currencySign : undefined}
      suffix={kind === 'rate' ? '%' : undefined}
      {...fieldProps}
    />
  );
}
