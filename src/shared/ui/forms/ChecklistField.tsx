import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Checkbox } from './Checkbox';
import { type BoundFieldProps, FieldFrame } from './FieldFrame';
import { Card } from '../components/Card';
import { PagedItems } from '../components/PagedItems';

interface Props<Values extends FieldValues> extends BoundFieldProps<Values, string[]> {
  options: readonly { value: string; label: string; hint: string }[];
  onEdit?(): void;
}

export function ChecklistField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  onEdit,
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const checkedValues: string[] = field.value;

  function setChecked(value: string, isChecked: boolean): void {
    field.onChange(
      isChecked ? [...checkedValues, value] : checkedValues.filter((other) => other !== value),
    );
    onEdit?.();
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Card>
        <PagedItems
          items={options}
          renderItem={(option) => (
            <Checkbox
              {...option}
              value={checkedValues.includes(option.value)}
              onChange={(isChecked) => setChecked(option.value, isChecked)}
            />
          )}
        />
      </Card>
    </FieldFrame>
  );
}
