import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openOptimize } from '@/shared/lib/navigation';
import { selectProgress, selectTrackedFrom } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { Deferred } from '@/shared/ui/screen/Deferred';
import { TabHeader } from '@/shared/ui/screen/Header';
import { Screen, ScreenScroll } from '@/shared/ui/screen/Screen';

import { DuePayments } from './components/DuePayments';
import { LoanProgressCard } from './components/LoanProgressCard';
import { PendingRefinanceNotice } from './components/PendingRefinanceNotice';
import { ProgressChart } from './components/ProgressChart';
import { ProgressLinks } from './components/ProgressLinks';
import { ProgressSummary } from './components/ProgressSummary';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useAppState(selectProgress);
  const isTracking = useAppState(selectTrackedFrom) !== null;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.progress')} />
      <ScreenScroll>
        {progress ? (
          <>
            <ProgressSummary progress={progress} />
            <PendingRefinanceNotice run={progress.run} />
            {progress.balance > 0 && <DuePayments progress={progress} />}
            <Deferred>
              <ProgressChart progress={progress} />
              <LoanProgressCard loans={progress.loans} />
            </Deferred>
          </>
        ) : (
          <EmptyState
            icon={Lock}
            title={t('progress.empty.title')}
            message={t('progress.empty.message')}
            actionLabel={t('progress.empty.action')}
            onAction={openOptimize}
          />
        )}
        <Deferred>{isTracking && <ProgressLinks runId={progress?.run.id} />}</Deferred>
      </ScreenScroll>
    </Screen>
  );
}
