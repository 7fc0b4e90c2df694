import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenLoan } from '@/shared/domain/loans/loan';
import { saveSettings } from '@/shared/lib/state/settingsActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { Caption } from '@/shared/ui/components/AppText';
import { FormScreen } from '@/shared/ui/forms/FormScreen';
import { Deferred } from '@/shared/ui/screen/Deferred';

import { BudgetAlerts } from './components/BudgetAlerts';
import { BudgetBar } from './components/BudgetBar';
import { CapField } from './components/CapField';
import { DebtFreeBySection } from './components/DebtFreeBySection';
import { GoalFields } from './components/GoalFields';
import { GuardsSection } from './components/GuardsSection';
import { LoanRulesSection } from './components/LoanRulesSection';
import { MonthsSection } from './components/MonthsSection';
import { WhatIfCard } from './components/WhatIfCard';
import { WhatIfSummary } from './components/WhatIfSummary';
import { useBudgetDraft } from './useBudgetDraft';

export function BudgetScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { form, inputs, whatIf, savedWhatIf, applySettings } = useBudgetDraft();
  const sectionProps = { control: form.control, inputs };
  const hasOpenLoan = inputs.loans.some(isOpenLoan);

  return (
    <FormScreen
      title={t('budget.title')}
      form={form}
      saveLabel={t('budget.save')}
      onSave={(settings) => saveSettings(store, settings)}
      summary={
        whatIf && <WhatIfSummary whatIf={whatIf} savedWhatIf={savedWhatIf} inputs={inputs} />
      }
    >
      <Caption>{t('budget.intro')}</Caption>
      <CapField {...sectionProps} />
      {whatIf && <BudgetBar whatIf={whatIf} settings={inputs.settings} />}
      <GoalFields {...sectionProps} />
      <Deferred>
        {whatIf && <WhatIfCard whatIf={whatIf} savedWhatIf={savedWhatIf} inputs={inputs} />}
        {whatIf && <BudgetAlerts alerts={whatIf.alerts} inputs={inputs} onApply={applySettings} />}
        <GuardsSection {...sectionProps} />
        {hasOpenLoan && <LoanRulesSection {...sectionProps} />}
        {inputs.settings.goal === 'faster_payoff' && <MonthsSection {...sectionProps} />}
        {hasOpenLoan && (
          <DebtFreeBySection
            inputs={inputs}
            debtFreeDate={whatIf?.outcome?.debtFreeDate}
            onApply={applySettings}
          />
        )}
      </Deferred>
    </FormScreen>
  );
}
