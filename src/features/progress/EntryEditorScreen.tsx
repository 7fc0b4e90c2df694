import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isOpenLoan } from '@/shared/domain/loans/loan';
import type { EntryInput } from '@/shared/domain/progress/entry';
import { createId } from '@/shared/lib/ids';
import {
  selectCurrentLoans,
  selectProgress,
  selectTrackedFrom,
} from '@/shared/lib/state/selectors';
import type { AppState } from '@/shared/lib/state/store';
import { useInitialAppState } from '@/shared/lib/state/StoreContext';
import { NotFoundScreen } from '@/shared/ui/screen/NotFoundScreen';

import { EntryEditor } from './components/EntryEditor';

function createBlankEntry(state: AppState, kind: EntryInput['kind']): EntryInput | undefined {
  const loans = selectCurrentLoans(state);
  const loan = selectProgress(state)?.nextPayment?.loan ?? loans.find(isOpenLoan) ?? loans[0];
  if (!loan || selectTrackedFrom(state) === null) return undefined;
  return { id: createId(), loanId: loan.id, kind, date: state.today, amount: 0, dueDate: null };
}

export function EntryEditorScreen(): ReactNode {
  const { entryId, kind } = useLocalSearchParams<{ entryId?: string; kind?: string }>();
  const isNew = entryId === undefined;
  const entry = useInitialAppState((state) =>
    isNew
      ? createBlankEntry(state, kind === 'statement' ? kind : 'payment')
      : state.entries.find(({ id }) => id === entryId),
  );
  return entry ? <EntryEditor entry={entry} isNew={isNew} /> : <NotFoundScreen />;
}
