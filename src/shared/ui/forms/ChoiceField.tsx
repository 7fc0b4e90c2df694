import type { ComponentType, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type BoundFieldProps, type ChoiceProps, FieldFrame } from './FieldFrame';
import { SelectInput } from './SelectInput';

interface Props<Values extends FieldValues> extends BoundFieldProps<Values> {
  options: ChoiceProps<string>['options'];
  input?: ComponentType<ChoiceProps<string>>;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  input: Input = SelectInput,
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        label={label}
        value={field.value}
        options={options}
        hasError={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
