import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { selectTrackedLoans } from '@/shared/lib/state/selectors';
import { useInitialAppState } from '@/shared/lib/state/StoreContext';
import { NotFoundScreen } from '@/shared/ui/screen/NotFoundScreen';

import { LoanEditor } from './components/LoanEditor';

export function LoanEditorScreen(): ReactNode {
  const { loanId } = useLocalSearchParams<{ loanId?: string }>();
  const loan = useInitialAppState((state) =>
    selectTrackedLoans(state).find(({ current }) => current.id === loanId),
  );
  if (loanId !== undefined && !loan) return <NotFoundScreen />;
  return <LoanEditor loan={loan?.current ?? null} isRefinanced={loan?.isRefinanced ?? false} />;
}
