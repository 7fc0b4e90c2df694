import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findCheaperMethod } from '@/shared/domain/figures/comparison';
import { findActiveRun, haveLoansChanged } from '@/shared/domain/runs/runLifecycle';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { lockRun } from '@/shared/lib/state/runActions';
import { selectCurrentLoans } from '@/shared/lib/state/selectors';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { Caption } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { useConfirm } from '@/shared/ui/overlays/ConfirmProvider';
import { colors } from '@/shared/ui/theme';

import type { ResultProps } from '../../resultProps';

export function ResultActions({ run }: Pick<ResultProps, 'run'>): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const { formatDay, formatMoney } = useFormatter();
  const currentLoans = useAppState(selectCurrentLoans);
  const isLocked = run.status === 'locked';
  const isOutdated = !isLocked && haveLoansChanged(run, currentLoans);

  const cheaperMethod = run.status === 'draft' && !isOutdated ? findCheaperMethod(run) : null;

  const lockAction = useAsyncAction(async () => {
    const question = {
      title: t('optimize.result.replaceTitle'),
      message: t('optimize.result.replaceMessage'),
      confirmLabel: t('optimize.result.lock'),
    };
    if (findActiveRun(store.getState().runs) && !(await requestConfirmation(question))) return;
    await lockRun(store, run.id);
    router.navigate('/progress');
  });

  return (
    <Card style={styles.tray}>
      {cheaperMethod && (
        <Caption align="center">
          {t('optimize.result.cheaperMethod', {
            strategy: t(`plan.strategies.${cheaperMethod.strategy}`),
            amount: formatMoney(cheaperMethod.saving),
          })}
        </Caption>
      )}
      {isLocked && (
        <Button
          label={t('optimize.result.viewProgress')}
          onPress={() => router.navigate('/progress')}
        />
      )}
      {isOutdated && (
        <>
          <Caption align="center">{t('errors.loansChanged')}</Caption>
          <Button
            label={t('optimize.result.rerun')}
            onPress={() => router.dismissTo('/optimize')}
          />
        </>
      )}
      {!isLocked && !isOutdated && (
        <Button icon={Lock} label={t('optimize.result.lock')} onPress={lockAction.start} />
      )}
      <Button
        variant="secondary"
        icon={FileText}
        label={t('optimize.result.exportPdf')}
        onPress={() => router.navigate(`/report/${run.id}`)}
      />
      <Caption variant="helper" align="center">
        {t('optimize.result.footnote', { date: formatDay(run.inputsSnapshot.today) })}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  tray: { borderColor: colors.tintStrong, backgroundColor: colors.tintPale },
});
