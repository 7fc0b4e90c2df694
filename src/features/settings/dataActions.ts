import { getDocumentAsync } from 'expo-document-picker';

import { readClock } from '@/shared/lib/clock';
import { deleteExportedFiles, shareText } from '@/shared/lib/files/exportFiles';
import { JSON_FILE } from '@/shared/lib/files/fileTypes';
import { openPickedFile } from '@/shared/lib/files/openPickedFile';
import { type AsyncAction, useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { t } from '@/shared/lib/i18n';
import { replaceUserData } from '@/shared/lib/state/settingsActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import type { UserData } from '@/shared/lib/storage/appData';
import { assertBackupSize, parseBackup, serializeBackup } from '@/shared/lib/storage/backup';
import { showToast } from '@/shared/lib/toast';
import { useConfirm } from '@/shared/ui/overlays/ConfirmProvider';

export function useBackUpAction(): AsyncAction<[]> {
  const store = useAppStore();
  return useAsyncAction(async () => {
    const { today, timestamp } = readClock();
    await shareText(
      `Downslope-backup-${today}.json`,
      serializeBackup(store.getState(), timestamp),
      JSON_FILE,
    );
  }, t('errors.shareFailed'));
}

/** Returns null if the user cancels the picker. */
async function pickBackup(): Promise<UserData | null> {
  // Mail and chat apps relabel JSON files, so the picker does not filter by type.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const file = openPickedFile(asset);
  assertBackupSize(file.size);
  return parseBackup(await file.text());
}

export function useRestoreAction(): AsyncAction<[]> {
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  return useAsyncAction(async () => {
    const backup = await pickBackup();
    if (!backup) return;
    const message = t('settings.restoreMessage', {
      loans: t('common.loans', { count: backup.loans.length }),
      runs: t('settings.runs', { count: backup.runs.length }),
      scenarios: t('settings.scenarios', { count: backup.scenarios.length }),
      entries: t('settings.entries', { count: backup.entries.length }),
    });
    if (
      await requestConfirmation({
        title: t('settings.restoreTitle'),
        message,
        confirmLabel: t('settings.restoreConfirm'),
        isDestructive: true,
      })
    ) {
      await replaceUserData(store, backup);
      showToast('success', t('settings.restored'));
    }
  }, t('errors.readFailed'));
}

export function useResetAction(): AsyncAction<[]> {
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  return useAsyncAction(async () => {
    const questions = [
      {
        title: t('settings.resetTitle'),
        message: t('settings.resetMessage'),
        confirmLabel: t('settings.resetContinue'),
      },
      {
        title: t('settings.resetFinalTitle'),
        message: t('settings.resetFinalMessage'),
        confirmLabel: t('settings.resetConfirm'),
      },
    ];
    for (const question of questions) {
      if (!(await requestConfirmation({ ...question, isDestructive: true }))) return;
    }
    await store.eraseUserData();
    await deleteExportedFiles().then(
      () => showToast('success', t('settings.resetDone')),
      () => showToast('error', t('errors.exportsNotDeleted')),
    );
  });
}
