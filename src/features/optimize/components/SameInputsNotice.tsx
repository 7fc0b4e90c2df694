import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getStrategy, type PlanInputs } from '@/shared/domain/plans/plan';
import type { Run } from '@/shared/domain/runs/run';
import { findRunWithSameInputs } from '@/shared/domain/runs/runLifecycle';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openRun } from '@/shared/lib/navigation';
import { chooseStrategy } from '@/shared/lib/state/runActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { Notice } from '@/shared/ui/components/Notice';

interface Props {
  inputs: PlanInputs;
  runs: readonly Run[];
}

export function SameInputsNotice({ inputs, runs }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatDay } = useFormatter();
  const run = useMemo(() => findRunWithSameInputs(runs, inputs), [runs, inputs]);
  const openAction = useAsyncAction(async (runId: string) => {
    await chooseStrategy(store, runId, getStrategy(inputs.settings));
    openRun(runId);
  });
  if (!run) return null;

  return (
    <Notice
      tone="success"
      title={t('optimize.sameInputs.title')}
      message={t('optimize.sameInputs.message', { date: formatDay(run.inputsSnapshot.today) })}
      actions={[
        { label: t('optimize.sameInputs.action'), onPress: () => openAction.start(run.id) },
      ]}
    />
  );
}
