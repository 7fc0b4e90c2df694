import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from './Header';
import { Screen, ScreenScroll } from './Screen';
import { EmptyState } from '../components/EmptyState';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <DetailHeader title={t('common.notFound.header')} />
      <ScreenScroll>
        <EmptyState
          icon={SearchX}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          actionLabel={t('common.notFound.action')}
          onAction={() => router.replace('/')}
        />
      </ScreenScroll>
    </Screen>
  );
}
