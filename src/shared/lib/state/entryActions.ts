import { removeById, upsertById } from '@/shared/domain/arrays';
import { createDueEntry, type DuePayment } from '@/shared/domain/progress/duePayments';
import { recordBalances } from '@/shared/domain/progress/editEntries';
import type { Entry, EntryInput } from '@/shared/domain/progress/entry';

import { createId } from '../ids';
import { selectTrackedFrom } from './selectors';
import type { AppStore } from './store';

function updateEntries(
  store: AppStore,
  getEntries: (entries: Entry[]) => EntryInput[],
): Promise<void> {
  return store.update((state) => ({
    entries: recordBalances(
      state.loans,
      getEntries(state.entries),
      selectTrackedFrom(state),
      state.today,
    ),
  }));
}

export function saveEntry(store: AppStore, entry: EntryInput): Promise<void> {
  return updateEntries(store, (entries) => upsertById(entries, entry));
}

export function logDuePayments(store: AppStore, duePayments: readonly DuePayment[]): Promise<void> {
  return updateEntries(store, (entries) => [
    ...entries,
    ...duePayments.map((due) => createDueEntry(due, createId(), store.getState().today)),
  ]);
}

export function deleteEntry(store: AppStore, entryId: string): Promise<void> {
  return updateEntries(store, (entries) => removeById(entries, entryId));
}
