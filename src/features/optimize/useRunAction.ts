import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RUN_COST } from '@/shared/domain/credits/ledger';
import type { Block } from '@/shared/domain/plans/warning';
import { type AsyncAction, useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openRun } from '@/shared/lib/navigation';
import { runOptimization } from '@/shared/lib/state/runActions';
import { selectCreditBalance } from '@/shared/lib/state/selectors';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { showToast } from '@/shared/lib/toast';

export function useRunAction([firstBlock]: readonly Block[]): AsyncAction<[]> {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  // A small run finishes between the two taps of a double tap, so one visit allows one run.
  const hasRunSinceFocus = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasRunSinceFocus.current = false;
    }, []),
  );

  return useAsyncAction(async () => {
    if (hasRunSinceFocus.current) return;
    if (firstBlock) {
      showToast('error', t('optimize.blocked', { reason: t(`alerts.titles.${firstBlock.code}`) }));
    } else if (selectCreditBalance(store.getState()) < RUN_COST) {
      router.navigate('/credits');
    } else {
      const runId = await runOptimization(store, formatter);
      hasRunSinceFocus.current = true;
      openRun(runId);
    }
  });
}
