import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { FormSummary } from '@/shared/ui/forms/FormSummary';

import { describeWhatIfChange, qualifyFigure, type WhatIfComparison } from '../describeWhatIf';

export function WhatIfSummary({ whatIf, savedWhatIf, inputs }: WhatIfComparison): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { outcome, alerts } = whatIf;
  if (!outcome) {
    return alerts[0] && <FormSummary tone="error" text={t(`alerts.titles.${alerts[0].code}`)} />;
  }

  const summary = t('budget.whatIf.summary', {
    month: formatter.formatMonth(outcome.debtFreeDate),
    interest: formatter.formatMoney(outcome.totalInterest),
  });
  return (
    <FormSummary
      tone="info"
      text={qualifyFigure(summary, inputs)}
      detail={describeWhatIfChange(whatIf, savedWhatIf, formatter)}
    />
  );
}
