import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WhatIfOutcome } from '@/shared/domain/budget/whatIf';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { FactGrid } from '@/shared/ui/components/Facts';
import { HeroPanel } from '@/shared/ui/components/HeroPanel';

import { qualifyFigure, type WhatIfComparison } from '../describeWhatIf';

export function WhatIfCard({
  whatIf: { outcome },
  savedWhatIf,
  inputs,
}: WhatIfComparison): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  if (!outcome) return null;

  const describeSaved = (formatFigure: (source: WhatIfOutcome) => string): string | null =>
    savedWhatIf.outcome && formatFigure(savedWhatIf.outcome) !== formatFigure(outcome)
      ? t('budget.whatIf.saved', { value: formatFigure(savedWhatIf.outcome) })
      : null;

  return (
    <HeroPanel
      label={t('budget.whatIf.title')}
      figure={qualifyFigure(formatMonth(outcome.debtFreeDate), inputs)}
      notes={[
        describeSaved(({ debtFreeDate }) => formatMonth(debtFreeDate)),
        inputs.scenario && t('budget.whatIf.withScenario', { name: inputs.scenario.name }),
      ]}
    >
      <FactGrid
        facts={[
          {
            label: t('plan.monthlyPayment'),
            value: formatMoney(outcome.totalPayment),
            note: describeSaved(({ totalPayment }) => formatMoney(totalPayment)),
          },
          {
            label: t('plan.totalInterest'),
            value: qualifyFigure(formatMoney(outcome.totalInterest), inputs),
            note: describeSaved(({ totalInterest }) => formatMoney(totalInterest)),
          },
        ]}
      />
    </HeroPanel>
  );
}
