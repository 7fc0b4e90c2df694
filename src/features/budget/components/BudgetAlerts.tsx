import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getById } from '@/shared/domain/arrays';
import type { BudgetSettings } from '@/shared/domain/budget/budget';
import {
  applyFix,
  type BudgetFix,
  canRefinanceHelp,
  findFixes,
} from '@/shared/domain/budget/fixes';
import type { PlanInputs } from '@/shared/domain/plans/plan';
import type { Block, Warning } from '@/shared/domain/plans/warning';
import { applyScenario } from '@/shared/domain/refinance/closing';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openOfferForPlan } from '@/shared/lib/navigation';
import { AlertList } from '@/shared/ui/components/AlertList';
import type { NoticeAction } from '@/shared/ui/components/Notice';

interface Props {
  alerts: readonly (Block | Warning)[];
  inputs: PlanInputs;
  onApply(settings: BudgetSettings): void;
}

export function BudgetAlerts({ alerts, inputs, onApply }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function describeFix(fix: BudgetFix): string {
    return t(`budget.fixes.${fix.kind}`, {
      cap: 'cap' in fix ? formatMoney(fix.cap) : '',
      buffer: 'buffer' in fix ? formatMoney(fix.buffer) : '',
      floor: 'floor' in fix ? formatMoney(fix.floor) : '',
      name: 'loanId' in fix ? getById(inputs.loans, fix.loanId).name : '',
    });
  }

  function getActions(alert: Block | Warning): NoticeAction[] {
    const actions = findFixes(alert, inputs).map((fix) => ({
      label: describeFix(fix),
      onPress: () => onApply(applyFix(inputs.settings, fix)),
    }));
    if (canRefinanceHelp(alert)) {
      actions.push({
        label: t('budget.fixes.refinance'),
        onPress: openOfferForPlan,
      });
    }
    if (alert.code === 'no_loans') {
      actions.push({ label: t('loan.add'), onPress: () => router.navigate('/loans/new') });
    }
    return actions;
  }

  return (
    <AlertList
      alerts={alerts}
      loans={[...applyScenario(inputs), ...inputs.loans]}
      getActions={getActions}
    />
  );
}
