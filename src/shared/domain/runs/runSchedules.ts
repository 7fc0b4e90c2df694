import { getPlannedLoans, type RunResult } from './run';
import type { Plan } from '../plans/plan';
import { buildPlanSchedules, type LoanSchedule } from '../plans/schedule';

/** Replays the run's chosen plan, or one of its alternatives. */
export function buildRunSchedules(run: RunResult, plan: Plan = run): LoanSchedule[] {
  return buildPlanSchedules(plan, getPlannedLoans(run), run.inputsSnapshot.today);
}
