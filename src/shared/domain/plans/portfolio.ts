import { isOpenLoan, type LoanSnapshot } from '../loans/loan';
import { sumCurrentPayments } from '../loans/totals';
import { deductOwnCash, replaceRefinancedLoans } from '../refinance/closing';
import { previewRefinance, type RefinancePreview } from '../refinance/preview';
import { type AsToday, projectAsToday } from './asToday';
import type { PlanInputs } from './plan';

/** The part of a run that is the same for every strategy. */
export interface Portfolio {
  /** The open loans after the scenario, if any, is applied. */
  loans: LoanSnapshot[];
  previousTotal: number;
  asToday: AsToday;
  refinance: RefinancePreview | null;
}

export function createPortfolio({ loans, scenario, today }: PlanInputs): Portfolio {
  const openLoans = loans.filter(isOpenLoan);
  const refinance = scenario && previewRefinance(scenario, openLoans, today);
  return {
    loans: replaceRefinancedLoans(openLoans, refinance),
    previousTotal: sumCurrentPayments(openLoans),
    asToday: projectAsToday(scenario ? deductOwnCash(scenario, openLoans) : openLoans, today),
    refinance,
  };
}
