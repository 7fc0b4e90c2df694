import { useMemo } from 'react';

import { previewRefinance } from '@/shared/domain/refinance/preview';
import {
  getChosenLoans,
  hasMissingLoan,
  type RefinanceOffer,
} from '@/shared/domain/refinance/scenario';
import type { Run } from '@/shared/domain/runs/run';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';

import type { ReportChoices } from './components/OptionsSheet';
import { buildReportHtml, getReportName } from './document/buildReportHtml';
import type { ReportDocument } from './exportPdf';
import { useReportFonts } from './useReportFonts';

interface Report {
  /** Null until the fonts are loaded. */
  reportDocument: ReportDocument | null;
  /** The saved scenarios that can be added. */
  offers: RefinanceOffer[];
}

export function useReport(run: Run | undefined, choices: ReportChoices): Report {
  const formatter = useFormatter();
  const fonts = useReportFonts();
  const savedScenarios = useAppState((state) => state.scenarios);
  const { loans, today } = useAppState(selectPlanInputs);
  const offers = useMemo(
    () =>
      savedScenarios.filter(
        (offer) => offer.id !== run?.refinance?.offer.id && !hasMissingLoan(offer, loans),
      ),
    [savedScenarios, run, loans],
  );

  const reportDocument = useMemo(() => {
    if (!run || !fonts) return null;
    const scenarios = offers
      .filter((offer) => choices.scenarioIds.includes(offer.id))
      .map((offer) => ({
        preview: previewRefinance(offer, loans, today),
        replacedLoans: getChosenLoans(offer, loans),
      }));
    return {
      name: getReportName(run),
      paper: choices.paper,
      html: buildReportHtml({ run, scenarios }, choices, formatter, fonts),
    };
  }, [run, fonts, offers, choices, loans, today, formatter]);

  return { reportDocument, offers };
}
