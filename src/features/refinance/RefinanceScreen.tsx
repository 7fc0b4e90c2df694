import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SCENARIO_COUNT } from '@/shared/domain/limits';
import { isOpenLoan } from '@/shared/domain/loans/loan';
import { groupComparableOffers, hasMissingLoan } from '@/shared/domain/refinance/scenario';
import { describeErrorCode } from '@/shared/lib/i18n/describe/errors';
import { selectCurrentLoans } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { showToast } from '@/shared/lib/toast';
import { Button } from '@/shared/ui/components/Button';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { Notice } from '@/shared/ui/components/Notice';
import { PagedItems } from '@/shared/ui/components/PagedItems';
import { TabHeader } from '@/shared/ui/screen/Header';
import { Screen, ScreenScroll } from '@/shared/ui/screen/Screen';

import { ReferenceRate } from './components/ReferenceRate';
import { ScenarioGroup } from './components/ScenarioGroup';

const MAX_OFFERS_PER_TABLE = 3;

export function RefinanceScreen(): ReactNode {
  const { t } = useTranslation();
  const scenarios = useAppState((state) => state.scenarios);
  const loans = useAppState(selectCurrentLoans);
  const groups = useMemo(
    () => groupComparableOffers(scenarios, loans, MAX_OFFERS_PER_TABLE),
    [scenarios, loans],
  );
  const hasOpenLoan = loans.some(isOpenLoan);
  const actionLabel = t(hasOpenLoan ? 'refinance.newOffer' : 'loan.add');

  function openEditor(): void {
    if (!hasOpenLoan) router.navigate('/loans/new');
    else if (scenarios.length < MAX_SCENARIO_COUNT) router.navigate('/scenarios/new');
    else showToast('error', describeErrorCode('scenarioLimit'));
  }

  return (
    <Screen>
      <TabHeader title={t('refinance.title')} />
      <ScreenScroll>
        {scenarios.length === 0 ? (
          <EmptyState
            icon={ArrowLeftRight}
            title={t('refinance.empty.title')}
            message={t(hasOpenLoan ? 'refinance.empty.message' : 'refinance.empty.noLoans')}
            actionLabel={actionLabel}
            onAction={openEditor}
          />
        ) : (
          <Button icon={Plus} label={actionLabel} onPress={openEditor} />
        )}
        <PagedItems
          items={groups}
          initialCount={3}
          renderItem={(offers) => <ScenarioGroup offers={offers} />}
        />
        {scenarios
          .filter((scenario) => hasMissingLoan(scenario, loans))
          .map(({ id, name }) => (
            <Notice
              key={id}
              tone="warning"
              title={name}
              message={t('refinance.missingLoan')}
              actions={[
                { label: t('common.edit'), onPress: () => router.navigate(`/scenarios/${id}`) },
              ]}
            />
          ))}
        <ReferenceRate />
      </ScreenScroll>
    </Screen>
  );
}
