import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { compareDays } from '@/shared/domain/calendar/calendar';
import { selectTrackedLoans } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { IconButton } from '@/shared/ui/components/IconButton';
import { DetailHeader } from '@/shared/ui/screen/Header';
import { Screen, ScreenList } from '@/shared/ui/screen/Screen';

import { HistoryRow } from './components/HistoryRow';

function openNewEntry(): void {
  router.navigate('/entries/new');
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const trackedLoans = useAppState(selectTrackedLoans);
  const newestLinesFirst = useMemo(
    () =>
      trackedLoans
        .flatMap(({ lines, current }) => lines.map((line) => ({ line, loanName: current.name })))
        .sort((left, right) => compareDays(left.line.date, right.line.date))
        .reverse(),
    [trackedLoans],
  );

  return (
    <Screen>
      <DetailHeader
        title={t('progress.history.title')}
        action={<IconButton icon={Plus} label={t('entry.titles.payment')} onPress={openNewEntry} />}
      />
      <ScreenList
        data={newestLinesFirst}
        getItemType={({ line }) => line.kind}
        renderItem={({ item }) => <HistoryRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon={List}
            title={t('progress.history.emptyTitle')}
            message={t('progress.history.emptyMessage')}
            actionLabel={t('entry.titles.payment')}
            onAction={openNewEntry}
          />
        }
      />
    </Screen>
  );
}
