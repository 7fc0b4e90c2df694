import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canRefinanceHelp } from '@/shared/domain/budget/fixes';
import { getStrategy, type PlanInputs } from '@/shared/domain/plans/plan';
import { type Block, getAlertSource, type Warning } from '@/shared/domain/plans/warning';
import { applyScenario } from '@/shared/domain/refinance/closing';
import { openOfferForPlan } from '@/shared/lib/navigation';
import { AlertList } from '@/shared/ui/components/AlertList';
import { Caption, Heading } from '@/shared/ui/components/AppText';
import { Column } from '@/shared/ui/components/Layout';
import { Notice, type NoticeAction } from '@/shared/ui/components/Notice';

interface Props {
  alerts: readonly (Block | Warning)[];
  inputs: PlanInputs;
}

export function PreChecks({ alerts, inputs }: Props): ReactNode {
  const { t } = useTranslation();

  function getActions(alert: Block | Warning): NoticeAction[] {
    const linkBySource = {
      loan: {
        label: t('optimize.checks.openLoan'),
        href: `/loans/${alert.loanId}`,
      },
      budget: { label: t('optimize.checks.openBudget'), href: '/budget' },
      scenario: {
        label: t('optimize.checks.openScenario'),
        href: `/scenarios/${inputs.scenario?.id}`,
      },
    };
    const { label, href } = linkBySource[getAlertSource(alert)];
    const actions: NoticeAction[] = [{ label, onPress: () => router.navigate(href) }];
    if (canRefinanceHelp(alert)) {
      actions.push({ label: t('budget.fixes.refinance'), onPress: openOfferForPlan });
    }
    return actions;
  }

  return (
    <Column>
      <Heading>{t('optimize.checks.title')}</Heading>
      {getStrategy(inputs.settings) === 'lowest_cost' && (
        <Caption>{t('optimize.checks.searchNote')}</Caption>
      )}
      {alerts.length === 0 && <Notice tone="success" title={t('optimize.checks.clear')} />}
      <AlertList
        alerts={alerts}
        loans={[...applyScenario(inputs), ...inputs.loans]}
        getActions={getActions}
      />
    </Column>
  );
}
