import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

import type { AppState, AppStore } from './store';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

/** Reads the state once, so that an editor keeps its record after deleting it. */
export function useInitialAppState<Value>(selector: (state: AppState) => Value): Value {
  const store = useAppStore();
  const [value] = useState(() => selector(store.getState()));
  return value;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}
