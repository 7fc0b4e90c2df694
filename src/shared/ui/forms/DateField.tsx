import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { Day } from '@/shared/domain/calendar/calendar';

import { DateInput } from './DateInput';
import { type BoundFieldProps, FieldFrame } from './FieldFrame';

interface Props<Values extends FieldValues> extends BoundFieldProps<Values> {
  latestDay?: Day;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  latestDay,
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateInput
        label={label}
        value={field.value}
        latestDay={latestDay}
        hasError={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
