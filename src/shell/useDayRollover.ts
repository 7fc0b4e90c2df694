import { useEffect } from 'react';
import { AppState } from 'react-native';

import { readClock } from '@/shared/lib/clock';
import { useAppStore } from '@/shared/lib/state/StoreContext';

const POLL_INTERVAL_MS = 60_000;

/** Keeps the store's `today` current across midnight and time in the background. */
export function useDayRollover(): void {
  const store = useAppStore();
  useEffect(() => {
    const updateToday = (): void => store.setState({ today: readClock().today });
    const timer = setInterval(updateToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [store]);
}
