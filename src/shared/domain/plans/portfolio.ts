import { type AsToday, projectAsToday } from './asToday';
import type { PlanInputs } from './plan';
import { isOpenLoan, type LoanSnapshot } from '../loans/loan';
import { sumCurrentPayments } from '../loans/totals';
import { applyScenario, deductOwnCash } from '../refinance/closing';
import { previewRefinance, type RefinancePreview } from '../refinance/preview';

/** The part of a run that is the same for every strategy. */
export interface Portfolio {
  /** The open loans after the scenario, if any, is applied. */
  loans: LoanSnapshot[];
  previousTotal: number;
  asToday: AsToday;
  refinance: RefinancePreview | null;
}

export function createPortfolio(inputs: PlanInputs): Portfolio {
  const { loans, scenario, today } = inputs;
  const openLoans = loans.filter(isOpenLoan);
  const refinance = scenario && previewRefinance(scenario, openLoans, today);
  return {
    loans: applyScenario(inputs),
    previousTotal: sumCurrentPayments(openLoans),
    asToday: projectAsToday(scenario ? deductOwnCash(scenario, openLoans) : openLoans, today),
    refinance,
  };
}
