import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isOpenLoan } from '@/shared/domain/loans/loan';
import { previewPlan } from '@/shared/domain/plans/computePlan';
import { selectCreditBalance, selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { AppText } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { SpreadRow } from '@/shared/ui/components/Layout';
import { PagedItems } from '@/shared/ui/components/PagedItems';
import { Footer } from '@/shared/ui/screen/Footer';
import { TabHeader } from '@/shared/ui/screen/Header';
import { Screen, ScreenScroll } from '@/shared/ui/screen/Screen';
import { spacing } from '@/shared/ui/theme';

import { InputsCard } from './components/InputsCard';
import { PastRunRow } from './components/PastRunRow';
import { PreChecks } from './components/PreChecks';
import { SameInputsNotice } from './components/SameInputsNotice';
import { useRunAction } from './useRunAction';

export function OptimizeScreen(): ReactNode {
  const { t } = useTranslation();
  const inputs = useAppState(selectPlanInputs);
  const runs = useAppState((state) => state.runs);
  const creditBalance = useAppState(selectCreditBalance);
  const preview = useMemo(() => previewPlan(inputs), [inputs]);
  const runAction = useRunAction(preview.blocks);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.optimize')} />
      <ScreenScroll>
        {inputs.loans.some(isOpenLoan) ? (
          <>
            {preview.plan ? (
              <SameInputsNotice inputs={inputs} runs={runs} />
            ) : (
              <PreChecks alerts={preview.blocks} inputs={inputs} />
            )}
            <InputsCard inputs={inputs} />
          </>
        ) : (
          <EmptyState
            icon={Target}
            title={t('alerts.titles.no_loans')}
            message={t('alerts.no_loans')}
            actionLabel={t('loan.add')}
            onAction={() => router.navigate('/loans/new')}
          />
        )}
        {preview.plan && <PreChecks alerts={preview.plan.warnings} inputs={inputs} />}
        {runs.length > 0 && (
          <Card title={t('optimize.pastRuns')}>
            <PagedItems
              items={[...runs].reverse()}
              initialCount={5}
              renderItem={(run) => <PastRunRow run={run} />}
            />
          </Card>
        )}
      </ScreenScroll>
      <Footer style={styles.footer}>
        <SpreadRow>
          <AppText variant="label" color="darkGrey">
            {t('optimize.cost', { balance: creditBalance })}
          </AppText>
          <Button
            variant="text"
            label={t('optimize.getCredits')}
            onPress={() => router.navigate('/credits')}
          />
        </SpreadRow>
        <Button label={t('optimize.run')} isBusy={runAction.isPending} onPress={runAction.start} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The tab bar below already clears the home indicator.
  footer: { gap: 0, paddingTop: 0, paddingBottom: spacing.md },
});
