import { getById, removeById, upsertById } from '@/shared/domain/arrays';
import { createLoan, editTrackedLoan, editUntrackedLoan } from '@/shared/domain/loans/editLoan';
import { hasSameDetails, type LoanDetails } from '@/shared/domain/loans/loan';
import type { Entry } from '@/shared/domain/progress/entry';
import { markLockedRunStale } from '@/shared/domain/runs/runLifecycle';

import { createId } from '../ids';
import { selectCurrentLoans, selectTrackedFrom } from './selectors';
import type { AppStore } from './store';

export function addLoan(store: AppStore, details: LoanDetails): Promise<void> {
  return store.update(({ loans, runs }, time) => ({
    loans: [...loans, createLoan(createId(), details, time)],
    runs: markLockedRunStale(runs),
  }));
}

export function editLoan(store: AppStore, loanId: string, details: LoanDetails): Promise<void> {
  return store.update((state, time) => {
    const currentLoan = getById(selectCurrentLoans(state), loanId);
    if (hasSameDetails(currentLoan, details)) return {};

    const loan = getById(state.loans, loanId);
    const runs = markLockedRunStale(state.runs);
    if (selectTrackedFrom(state) === null) {
      return { runs, loans: upsertById(state.loans, editUntrackedLoan(loan, details, time)) };
    }

    const statement: Entry = {
      id: createId(),
      loanId,
      kind: 'statement',
      date: time.today,
      amount: details.balance,
      dueDate: null,
      balanceAfter: details.balance,
    };
    return {
      runs,
      loans: upsertById(state.loans, editTrackedLoan(loan, details, time)),
      entries:
        details.balance === currentLoan.balance ? state.entries : [...state.entries, statement],
    };
  });
}

export function deleteLoan(store: AppStore, loanId: string): Promise<void> {
  return store.update(({ loans, entries, settings, runs }) => ({
    loans: removeById(loans, loanId),
    entries: entries.filter((entry) => entry.loanId !== loanId),
    settings: {
      ...settings,
      loanRules: settings.loanRules.filter((rule) => rule.loanId !== loanId),
    },
    runs: markLockedRunStale(runs),
  }));
}
