import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { BudgetSettings } from '@/shared/domain/budget/budget';
import { evaluateWhatIf, type WhatIf } from '@/shared/domain/budget/whatIf';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { useParsedValues } from '@/shared/ui/forms/useParsedValues';

import { type BudgetFormValues, createBudgetFormSchema, toBudgetFormValues } from './budgetForm';

interface BudgetDraft {
  form: UseFormReturn<BudgetFormValues, unknown, BudgetSettings>;
  inputs: PlanInputs;
  /** Null while a field cannot be read. */
  whatIf: WhatIf | null;
  savedWhatIf: WhatIf;
  applySettings(settings: BudgetSettings): void;
}

export function useBudgetDraft(): BudgetDraft {
  const formatter = useFormatter();
  const savedInputs = useAppState(selectPlanInputs);
  const schema = useMemo(() => createBudgetFormSchema(formatter), [formatter]);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: toBudgetFormValues(savedInputs.settings, formatter),
  });
  const [settings, setSettings] = useState(savedInputs.settings);
  const parsedSettings = useParsedValues(form, schema);
  const isValid = parsedSettings !== null;
  if (isValid && parsedSettings !== settings) setSettings(parsedSettings);

  const inputs = useMemo(() => ({ ...savedInputs, settings }), [savedInputs, settings]);
  return {
    form,
    inputs,
    whatIf: useMemo(() => (isValid ? evaluateWhatIf(inputs) : null), [isValid, inputs]),
    savedWhatIf: useMemo(() => evaluateWhatIf(savedInputs), [savedInputs]),
    applySettings: (nextSettings) =>
      form.reset(toBudgetFormValues(nextSettings, formatter), { keepDefaultValues: true }),
  };
}
