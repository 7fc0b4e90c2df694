import { getById } from '@/shared/domain/arrays';
import { isOpenLoan } from '@/shared/domain/loans/loan';
import type { EntryInput } from '@/shared/domain/progress/entry';
import { t } from '@/shared/lib/i18n';
import { selectCurrentLoans } from '@/shared/lib/state/selectors';
import type { AppStore } from '@/shared/lib/state/store';
import { showToast } from '@/shared/lib/toast';

export function announceEntry(
  store: AppStore,
  { loanId, kind }: Pick<EntryInput, 'loanId' | 'kind'>,
): void {
  const loan = getById(selectCurrentLoans(store.getState()), loanId);
  showToast(
    'success',
    isOpenLoan(loan) ? t(`entry.saved.${kind}`) : t('entry.paidOff', { name: loan.name }),
  );
}
