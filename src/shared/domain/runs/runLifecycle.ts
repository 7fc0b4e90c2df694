import type { Run } from './run';
import { getNextDueDate, toMonthIndex } from '../calendar/calendar';
import { hasSameDetails, type LoanSnapshot } from '../loans/loan';
import { getStrategy, type PlanInputs, planInputsSchema, type Strategy } from '../plans/plan';

/** Returns the plan being followed. A stale plan can still be tracked. */
export function findActiveRun(runs: readonly Run[]): Run | null {
  return runs.find((run) => run.status === 'locked' || run.status === 'stale') ?? null;
}

export function markRunLocked(runs: readonly Run[], runId: string): Run[] {
  const activeRun = findActiveRun(runs);
  return runs.map((run) => {
    if (run.id === runId) return { ...run, status: 'locked' };
    return run === activeRun ? { ...run, status: 'superseded' } : run;
  });
}

/** Returns `runs` itself when no run is locked, so that nothing needs to be written. */
export function markLockedRunStale(runs: Run[]): Run[] {
  if (!runs.some((run) => run.status === 'locked')) return runs;
  return runs.map((run) => (run.status === 'locked' ? { ...run, status: 'stale' } : run));
}

/** True if a loan was added, edited or deleted since the run. Entries are not changes. */
export function haveLoansChanged(run: Run, currentLoans: readonly LoanSnapshot[]): boolean {
  const runLoans = run.inputsSnapshot.loans;
  const isUnchanged = (loan: LoanSnapshot): boolean =>
    runLoans.some(
      (runLoan) =>
        runLoan.id === loan.id &&
        (runLoan.revision === loan.revision || hasSameDetails(runLoan, loan)),
    );
  return runLoans.length !== currentLoans.length || !currentLoans.every(isUnchanged);
}

export function switchStrategy(run: Run, nextStrategy: Strategy): Run {
  const nextPlan = run.alternatives.find((plan) => plan.strategy === nextStrategy);
  if (!nextPlan || run.status !== 'draft') return run;
  const { strategy, totalPayment, totalInterest, allocations, warnings } = run;
  return {
    ...run,
    ...nextPlan,
    alternatives: [
      ...run.alternatives.filter((plan) => plan !== nextPlan),
      { strategy, totalPayment, totalInterest, allocations, warnings },
    ],
  };
}

/** Serializes what a run's figures depend on. A run holds every strategy, so that is left out. */
function serializeInputs(inputs: PlanInputs): string {
  const { today, loans, settings, scenario } = planInputsSchema.parse(inputs);
  return JSON.stringify({
    // A new loan's due day is the day of the run.
    period: scenario ? today : toMonthIndex(today),
    loans: loans.map((loan) => ({
      ...loan,
      revision: null,
      nextDueDate: getNextDueDate(today, loan.dueDay),
    })),
    settings: { ...settings, goal: null, method: null },
    scenario,
  });
}

/** Returns the newest run that already holds the answer for `inputs`, which must be valid. */
export function findRunWithSameInputs(runs: readonly Run[], inputs: PlanInputs): Run | null {
  const serializedInputs = serializeInputs(inputs);
  const strategy = getStrategy(inputs.settings);
  const match = [...runs]
    .reverse()
    .filter((run) => toMonthIndex(run.inputsSnapshot.today) === toMonthIndex(inputs.today))
    .filter(
      (run) =>
        run.strategy === strategy ||
        (run.status === 'draft' && run.alternatives.some((plan) => plan.strategy === strategy)),
    )
    .find((run) => serializeInputs(run.inputsSnapshot) === serializedInputs);
  return match ?? null;
}
