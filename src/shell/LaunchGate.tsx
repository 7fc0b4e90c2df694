import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { deleteExportedFiles } from '@/shared/lib/files/exportFiles';
import { t } from '@/shared/lib/i18n';
import { useServices } from '@/shared/lib/services/ServicesContext';
import { recoverCreditsAtLaunch } from '@/shared/lib/state/creditActions';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { showToast } from '@/shared/lib/toast';
import { fontAssets } from '@/shared/ui/theme/fontAssets';

import { useDayRollover } from './useDayRollover';

interface Props {
  children: ReactNode;
}

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts and data are loaded, then does the launch work. */
export function LaunchGate({ children }: Props): ReactNode {
  const store = useAppStore();
  const { billing } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = useAppState((state) => state.isLoaded) && (areFontsLoaded || fontError !== null);
  useDayRollover();

  useEffect(() => {
    void store.load();
  }, [store]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    const problems = [...store.loadProblems.values()];
    if (problems.length > 0) {
      showToast('error', t(problems.includes('newer') ? 'errors.newerData' : 'errors.loadFailed'));
    }
    void Promise.allSettled([recoverCreditsAtLaunch(store, billing), deleteExportedFiles()]);
  }, [isReady, store, billing]);

  return isReady ? children : null;
}
