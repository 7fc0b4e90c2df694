import memoizeOne from 'memoize-one';

import { pruneBudgetSettings } from '@/shared/domain/budget/budget';
import type { Day } from '@/shared/domain/calendar/calendar';
import { getCreditBalance } from '@/shared/domain/credits/ledger';
import { isOpenLoan, type LoanSnapshot } from '@/shared/domain/loans/loan';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import { buildProgress, type Progress } from '@/shared/domain/progress/progress';
import { type TrackedLoan, trackLoans } from '@/shared/domain/progress/trackLoan';
import { refinanceOfferSchema, type Scenario } from '@/shared/domain/refinance/scenario';
import { findActiveRun } from '@/shared/domain/runs/runLifecycle';
import type { Settings } from '@/shared/domain/settings/settings';

import type { AppState } from './store';

const getTrackedLoans = memoizeOne(trackLoans);
const getCurrentLoans = memoizeOne((loans: TrackedLoan[]) => loans.map((loan) => loan.current));
const getProgress = memoizeOne(buildProgress);
const getPlanInputs = memoizeOne(
  (
    loans: LoanSnapshot[],
    settings: Settings,
    scenario: Scenario | undefined,
    today: Day,
  ): PlanInputs => ({
    today,
    loans,
    settings: pruneBudgetSettings(
      settings,
      loans.filter(isOpenLoan).map((loan) => loan.id),
      today,
    ),
    scenario: scenario ? refinanceOfferSchema.parse(scenario) : null,
  }),
);

/** The runs stand in for the stored date if the settings were lost. */
export function selectTrackedFrom({ settings, runs }: AppState): Day | null {
  return (
    settings.trackedFrom ?? runs.find((run) => run.status !== 'draft')?.inputsSnapshot.today ?? null
  );
}

export function selectTrackedLoans(state: AppState): TrackedLoan[] {
  return getTrackedLoans(state.loans, state.entries, selectTrackedFrom(state), state.today);
}

/** Returns the loans as of today: tracked balances and counted-down terms. */
export function selectCurrentLoans(state: AppState): LoanSnapshot[] {
  return getCurrentLoans(selectTrackedLoans(state));
}

export function selectPlanInputs(state: AppState): PlanInputs {
  const scenario = state.scenarios.find(({ id }) => id === state.selectedScenarioId);
  return getPlanInputs(selectCurrentLoans(state), state.settings, scenario, state.today);
}

export function selectProgress(state: AppState): Progress | null {
  const run = findActiveRun(state.runs);
  return run && getProgress(run, selectTrackedLoans(state), state.entries, state.today);
}

export function selectCreditBalance(state: AppState): number {
  return getCreditBalance(state.ledger);
}

export function selectToday(state: AppState): Day {
  return state.today;
}
