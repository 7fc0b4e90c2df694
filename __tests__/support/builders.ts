import { DEFAULT_BUDGET_SETTINGS, createEmptyRule } from '../../src/shared/domain/budget/budget';
import { createLoan } from '../../src/shared/domain/loans/editLoan';
import { runTask } from '../../src/shared/domain/plans/task';
import { computeRun, createDraftRun } from '../../src/shared/domain/runs/computeRun';

export const TODAY = '2027-01-07';
export const TIMESTAMP = '2027-01-07T12:00:00.000Z';

export function buildLoan(overrides = {}) {
  const id = overrides.id ?? 'A';
  return {
    id,
    revision: 0,
    name: id,
    type: 'personal',
    balance: 5000,
    aprPct: 20,
    termMonths: 60,
    minPayment: 150,
    currentPayment: overrides.minPayment ?? 150,
    dueDay: 15,
    startDate: '2026-01-01',
    promo: null,
    ...overrides,
  };
}

export const LOAN_A = buildLoan({ id: 'A', name: 'Visa', type: 'card' });
export const LOAN_B = buildLoan({
  id: 'B',
  name: 'Car',
  type: 'auto',
  balance: 8000,
  aprPct: 5,
  minPayment: 160,
});

export function buildStoredLoan(loan, balanceDate = TODAY) {
  return createLoan(loan.id, loan, { today: balanceDate, timestamp: TIMESTAMP });
}

export function buildRule(loanId, overrides) {
  return { ...createEmptyRule(loanId), ...overrides };
}

export function buildOffer(overrides = {}) {
  return {
    id: 'refi',
    name: 'Credit union',
    loanIds: ['A', 'B'],
    amount: 13000,
    aprPct: 4.5,
    termMonths: 48,
    fees: 0,
    ...overrides,
  };
}

export function buildInputs({ settings, ...overrides } = {}) {
  return {
    today: TODAY,
    loans: [LOAN_A, LOAN_B],
    scenario: null,
    ...overrides,
    settings: { ...DEFAULT_BUDGET_SETTINGS, monthlyCap: 500, ...settings },
  };
}

export function buildRun(inputs = buildInputs(), overrides = {}) {
  const identity = { id: 'run-1', createdAt: TIMESTAMP };
  return {
    ...createDraftRun(runTask(computeRun(inputs)), identity, (warning) => warning.code),
    ...overrides,
  };
}

export function buildLockedRun(inputs = buildInputs()) {
  return buildRun(inputs, { status: 'locked' });
}

export function buildEntry(overrides = {}) {
  const entry = {
    loanId: 'A',
    kind: 'payment',
    date: TODAY,
    amount: 100,
    dueDate: null,
    balanceAfter: 0,
    ...overrides,
  };
  return { id: `${entry.loanId}-${entry.kind}-${entry.date}`, ...entry };
}
