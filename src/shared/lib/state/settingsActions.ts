import type { Settings } from '@/shared/domain/settings/settings';

import type { AppStore } from './store';
import type { UserData } from '../storage/appData';

export function saveSettings(store: AppStore, changes: Partial<Settings>): Promise<void> {
  return store.update(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/** Replaces everything but the ledger and this phone's acceptance of the disclaimer. */
export function replaceUserData(store: AppStore, data: UserData): Promise<void> {
  return store.update(({ settings: { disclaimerAcceptedAt } }) => ({
    ...data,
    settings: { ...data.settings, disclaimerAcceptedAt },
  }));
}
