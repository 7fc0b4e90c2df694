import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from './Screen';
import { EmptyState } from '../components/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon={LifeBuoy}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          actionLabel={t('common.tryAgain')}
          onAction={retry}
        />
      </ScreenScroll>
    </Screen>
  );
}
