import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRunFigures } from '@/shared/domain/figures/runFigures';
import { goBack } from '@/shared/lib/navigation';
import { deleteRun } from '@/shared/lib/state/runActions';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { ViewTabs } from '@/shared/ui/components/ViewTabs';
import { DeleteButton } from '@/shared/ui/overlays/DeleteButton';
import { DetailHeader } from '@/shared/ui/screen/Header';
import { NotFoundScreen } from '@/shared/ui/screen/NotFoundScreen';
import { Screen } from '@/shared/ui/screen/Screen';

import { CompareView } from './components/compare/CompareView';
import { StepsView } from './components/steps/StepsView';
import { SummaryView } from './components/summary/SummaryView';

const VIEW_NAMES = ['summary', 'steps', 'compare'] as const;
const VIEWS = { summary: SummaryView, steps: StepsView, compare: CompareView };

export function ResultScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const storedRun = useAppState((state) => state.runs.find(({ id }) => id === runId));
  // A deleted run stays on screen for the exit animation.
  const [initialRun] = useState(storedRun);
  const run = storedRun ?? initialRun;
  const figures = useMemo(() => run && buildRunFigures(run), [run]);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('summary');
  if (!run || !figures) return <NotFoundScreen />;

  const ActiveView = VIEWS[viewName];
  return (
    <Screen>
      <DetailHeader
        title={t('optimize.result.title')}
        action={
          <DeleteButton
            label={t('optimize.result.delete')}
            title={t('optimize.result.deleteTitle')}
            message={t('optimize.result.deleteMessage')}
            onDelete={() => deleteRun(store, run.id).then(goBack)}
          />
        }
      />
      <ViewTabs
        tabs={VIEW_NAMES.map((value) => ({ value, label: t(`optimize.result.views.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      <ActiveView run={run} figures={figures} />
    </Screen>
  );
}
