import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumCurrentPayments } from '@/shared/domain/loans/totals';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { getFieldSchemas } from '@/shared/ui/forms/fieldSchemas';
import { NumberField } from '@/shared/ui/forms/NumberField';
import { colors, sizes } from '@/shared/ui/theme';

import type { BudgetSectionProps } from '../budgetForm';

const DEPENDENT_FIELDS = ['bufferAmount' as const];

/** Returns a range of round amounts, from half to two and a half times today's payments. */
function getSliderRange(currentTotal: number): { min: number; max: number; step: number } {
  const baseAmount = Math.max(currentTotal, 200);
  const step = 5 * 10 ** (Math.floor(Math.log10(baseAmount)) - 2);
  return {
    min: Math.ceil(baseAmount / 2 / step) * step,
    max: Math.ceil((baseAmount * 2.5) / step) * step,
    step,
  };
}

export function CapField({ control, inputs }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field } = useController({
    control,
    name: 'monthlyCap',
    rules: { deps: DEPENDENT_FIELDS },
  });
  // Setting the native slider's value during a drag makes its thumb jump.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const currentTotal = sumCurrentPayments(inputs.loans);
  const { min, max, step } = getSliderRange(currentTotal);
  const cap = getFieldSchemas(formatter).money.safeParse(field.value).data ?? currentTotal;
  const sliderValue = Math.min(max, Math.max(min, cap));

  return (
    <View>
      <NumberField
        control={control}
        name="monthlyCap"
        deps={DEPENDENT_FIELDS}
        kind="money"
        label={t('budget.cap')}
        hint={t('budget.capHint', { amount: formatter.formatMoney(currentTotal) })}
      />
      <Slider
        accessibilityLabel={t('budget.capSlider')}
        aria-valuenow={sliderValue}
        aria-valuemin={min}
        aria-valuemax={max}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={dragStartValue ?? sliderValue}
        onSlidingStart={() => setDragStartValue(sliderValue)}
        onSlidingComplete={() => setDragStartValue(null)}
        onValueChange={(value) => field.onChange(formatter.formatInput(Math.round(value), 'money'))}
        minimumTrackTintColor={colors.teal}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.navy}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
