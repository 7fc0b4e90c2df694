import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createRange } from '@/shared/domain/arrays';
import {
  type Day,
  getYear,
  type MonthIndex,
  toMonthIndex,
} from '@/shared/domain/calendar/calendar';
import { MAX_PLAN_MONTHS } from '@/shared/domain/limits';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';

import { type BoundFieldProps, FieldFrame } from './FieldFrame';
import { SelectInput } from './SelectInput';
import { EqualColumns } from '../components/EqualColumns';

interface Props<Values extends FieldValues> extends BoundFieldProps<Values, MonthIndex> {
  today: Day;
}

export function MonthField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  today,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const year = getYear(field.value);
  const monthOfYear = field.value % 12;
  const currentYear = getYear(toMonthIndex(today));
  const years = createRange(Math.min(year, currentYear), currentYear + MAX_PLAN_MONTHS / 12 - 1);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <EqualColumns minColumnWidth={120}>
        <SelectInput
          label={t('common.month')}
          value={String(monthOfYear)}
          options={createRange(0, 11).map((index) => ({
            value: String(index),
            label: formatMonthName(year * 12 + index, 'long'),
          }))}
          hasError={fieldState.invalid}
          onChange={(value) => field.onChange(year * 12 + Number(value))}
        />
        <SelectInput
          label={t('common.year')}
          value={String(year)}
          options={years.map(String).map((value) => ({ value, label: value }))}
          hasError={fieldState.invalid}
          onChange={(value) => field.onChange(Number(value) * 12 + monthOfYear)}
        />
      </EqualColumns>
    </FieldFrame>
  );
}
