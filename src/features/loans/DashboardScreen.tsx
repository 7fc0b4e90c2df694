import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LOAN_COUNT } from '@/shared/domain/limits';
import { isOpenLoan } from '@/shared/domain/loans/loan';
import { describeErrorCode } from '@/shared/lib/i18n/describe/errors';
import { selectTrackedLoans } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { showToast } from '@/shared/lib/toast';
import { Heading } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { DisclaimerStrip } from '@/shared/ui/components/DisclaimerStrip';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { SpreadRow } from '@/shared/ui/components/Layout';
import { Screen, ScreenList } from '@/shared/ui/screen/Screen';

import { DashboardHeader } from './components/DashboardHeader';
import { LoanCard } from './components/LoanCard';
import { PlanBanner } from './components/PlanBanner';
import { Totals } from './components/Totals';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const trackedLoans = useAppState(selectTrackedLoans);
  const openLoansFirst = useMemo(
    () =>
      [...trackedLoans].sort(
        (left, right) => Number(isOpenLoan(right.current)) - Number(isOpenLoan(left.current)),
      ),
    [trackedLoans],
  );

  function openNewLoan(): void {
    if (trackedLoans.length < MAX_LOAN_COUNT) router.navigate('/loans/new');
    else showToast('error', describeErrorCode('loanLimit'));
  }

  return (
    <Screen>
      <DashboardHeader />
      <ScreenList
        data={openLoansFirst}
        keyExtractor={(loan) => loan.current.id}
        renderItem={({ item }) => <LoanCard loan={item.current} isRefinanced={item.isRefinanced} />}
        header={
          <>
            <DisclaimerStrip />
            <Totals />
            <PlanBanner />
            {trackedLoans.length > 0 && (
              <SpreadRow>
                <Heading>{t('dashboard.yourLoans')}</Heading>
                <Button variant="pill" icon={Plus} label={t('loan.add')} onPress={openNewLoan} />
              </SpreadRow>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Wallet}
            title={t('dashboard.empty.title')}
            message={t('dashboard.empty.message')}
            actionLabel={t('loan.add')}
            onAction={openNewLoan}
          />
        }
      />
    </Screen>
  );
}
