import type { RunFigures } from '@/shared/domain/figures/runFigures';
import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import type { RefinancePreview } from '@/shared/domain/refinance/preview';
import type { Run } from '@/shared/domain/runs/run';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';

import type { PaperName, Size } from './paper';

export interface ReportOptions {
  paper: PaperName;
  preparedBy: string;
  preparedFor: string;
  hasFullSchedule: boolean;
  hasNeutralLabels: boolean;
}

export interface ReportScenario {
  preview: RefinancePreview;
  replacedLoans: LoanSnapshot[];
}

export interface ReportSubject {
  run: Run;
  /** Saved scenarios to show beside the run's own. */
  scenarios: readonly ReportScenario[];
}

/** What every section is built from. The size is that of a page's content. */
export interface ReportContext extends ReportSubject, Size {
  figures: RunFigures;
  options: ReportOptions;
  formatter: Formatter;
}

/** Replaces every name that the user typed with a numbered label. */
export function applyNeutralLabels({ run, scenarios }: ReportSubject): ReportSubject {
  const { inputsSnapshot, refinance } = run;
  const loanIds = [
    ...new Set(
      [...inputsSnapshot.loans, ...scenarios.flatMap(({ replacedLoans }) => replacedLoans)].map(
        ({ id }) => id,
      ),
    ),
  ];
  const relabelLoan = (loan: LoanSnapshot): LoanSnapshot => ({
    ...loan,
    name: t('report.neutralLoan', { number: loanIds.indexOf(loan.id) + 1 }),
  });
  const relabelOffer = (preview: RefinancePreview, number: number): RefinancePreview => {
    const name = t('refinance.form.defaultName', { number });
    return { ...preview, offer: { ...preview.offer, name }, newLoan: { ...preview.newLoan, name } };
  };

  return {
    run: {
      ...run,
      inputsSnapshot: { ...inputsSnapshot, loans: inputsSnapshot.loans.map(relabelLoan) },
      refinance: refinance && relabelOffer(refinance, 1),
    },
    scenarios: scenarios.map(({ preview, replacedLoans }, index) => ({
      preview: relabelOffer(preview, index + (refinance ? 2 : 1)),
      replacedLoans: replacedLoans.map(relabelLoan),
    })),
  };
}
