import { createAvalancheOrder, createStandardRateOrder, simulateOrder } from './extraOrder';
import { hasPromoInPlan, type PlanLoan } from './planLoan';
import type { PlanSetup } from './planSetup';
import {
  createDeadlineWindows,
  createInitialWindows,
  createNextMonthRateOrder,
  createWindowOrder,
  type PriorityWindow,
  setWindowStart,
} from './priorityWindows';
import type { ExtraOrder, Simulation } from './simulate';
import type { Task } from './task';

const MAX_SIMULATION_COUNT = 600;
const STEP_SIZES = [8, 4, 2, 1, 1 / 2, 1 / 4, 1 / 8, 1 / 16, 1 / 32];

interface SearchState {
  setup: PlanSetup;
  fallbackOrder: ExtraOrder;
  /** The total payments of each simulated set of windows. */
  paidCentsByKey: Map<string, number>;
  /** The cheapest windows so far, and their total payments. */
  windows: PriorityWindow[];
  paidCents: number;
  result: Simulation;
  /** Avalanche's last month. The free preview promises its date "or better". */
  deadlineMonth: number;
}

function updateResult(state: SearchState, simulation: Simulation): void {
  if (
    simulation.paidCents < state.result.paidCents &&
    simulation.lastMonth <= state.deadlineMonth
  ) {
    state.result = simulation;
  }
}

function* evaluateWindows(state: SearchState, windows: PriorityWindow[]): Task<void> {
  const key = windows.map(({ start }) => start).join();
  if (!state.paidCentsByKey.has(key) && !isExhausted(state)) {
    const simulation = simulateOrder(state.setup, createWindowOrder(windows, state.fallbackOrder));
    updateResult(state, simulation);
    state.paidCentsByKey.set(
      key,
      simulation.lastMonth === Infinity ? Infinity : simulation.paidCents,
    );
    yield;
  }
  const paidCents = state.paidCentsByKey.get(key) ?? Infinity;
  if (paidCents < state.paidCents) {
    state.windows = windows;
    state.paidCents = paidCents;
  }
}

function isExhausted(state: SearchState): boolean {
  return state.paidCentsByKey.size >= MAX_SIMULATION_COUNT;
}

function* refinePair(
  state: SearchState,
  first: PlanLoan,
  second: PlanLoan,
  stepSize: number,
): Task<void> {
  const getStart = (loan: PlanLoan): number => state.windows[loan.index]?.start ?? 0;
  const evaluateStarts = (firstStart: number, secondStart: number): Task<void> =>
    evaluateWindows(
      state,
      setWindowStart(setWindowStart(state.windows, first, firstStart), second, secondStart),
    );

  yield* evaluateStarts(getStart(first) - stepSize, getStart(second) - stepSize);
  yield* evaluateStarts(getStart(first) + stepSize, getStart(second) + stepSize);
  yield* evaluateStarts(getStart(second), getStart(first));
}

function* refineStarts(state: SearchState): Task<void> {
  for (const stepSize of STEP_SIZES) {
    let previousPaidCents: number;
    do {
      previousPaidCents = state.paidCents;
      const movableLoans = state.windows
        .filter(({ loan, start, end }) => hasPromoInPlan(loan) || start < end)
        .map(({ loan }) => loan);
      for (const [index, first] of movableLoans.entries()) {
        if (isExhausted(state)) return;
        for (const second of movableLoans.slice(index)) {
          yield* refinePair(state, first, second, stepSize);
        }
      }
    } while (state.paidCents < previousPaidCents);
  }
}

function* scanStarts(state: SearchState): Task<void> {
  for (const { loan, end } of state.windows) {
    for (let start = 0; start <= end && !isExhausted(state); start += 1) {
      yield* evaluateWindows(state, setWindowStart(state.windows, loan, start));
    }
  }
}

function* searchFrom(state: SearchState, windows: PriorityWindow[]): Task<void> {
  state.windows = windows;
  state.paidCents = Infinity;
  yield* evaluateWindows(state, windows);
  yield* refineStarts(state);
  yield* scanStarts(state);
  yield* refineStarts(state);
}

/** Local search over priority windows. The result is never dearer or later than avalanche. */
export function* searchLowestCost(setup: PlanSetup): Task<Simulation> {
  const avalanche = simulateOrder(setup, createAvalancheOrder(setup.loans));
  if (avalanche.lastMonth === Infinity || !setup.loans.some(hasPromoInPlan)) return avalanche;

  const state: SearchState = {
    setup,
    fallbackOrder: createNextMonthRateOrder(setup.loans),
    paidCentsByKey: new Map(),
    windows: [],
    paidCents: Infinity,
    result: avalanche,
    deadlineMonth: avalanche.lastMonth,
  };
  updateResult(state, simulateOrder(setup, createStandardRateOrder(setup.loans)));
  yield* searchFrom(state, createInitialWindows(setup.loans));
  // A second starting point escapes the plateaus where two windows must open together.
  yield* searchFrom(state, createDeadlineWindows(setup.loans, setup.policy.budgetCents));
  return state.result;
}
