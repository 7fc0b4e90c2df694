import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDebtFreeDate } from '@/shared/domain/plans/plan';
import type { Progress } from '@/shared/domain/progress/progress';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openOptimize } from '@/shared/lib/navigation';
import { PaidBar } from '@/shared/ui/charts/PaidBar';
import { Badge } from '@/shared/ui/components/Badge';
import { Button } from '@/shared/ui/components/Button';
import { HeroPanel } from '@/shared/ui/components/HeroPanel';
import { Notice } from '@/shared/ui/components/Notice';

interface Props {
  progress: Progress;
}

const TONE_BY_PACE = { ahead: 'success', on_track: 'info', behind: 'warning' } as const;

export function ProgressSummary({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const { run, pace, gap, balance, startBalance, paidShare } = progress;
  const gapText = t(gap > 0 ? 'progress.gapAbove' : 'progress.gapBelow', {
    amount: formatMoney(Math.abs(gap)),
  });
  return (
    <>
      {run.status === 'stale' && (
        <Notice
          tone="warning"
          title={t('dashboard.banner.stale')}
          message={t('dashboard.banner.staleText')}
          actions={[{ label: t('optimize.result.rerun'), onPress: openOptimize }]}
        />
      )}
      {paidShare === 1 && (
        <Notice
          tone="success"
          title={t('progress.finished.title')}
          message={t('progress.finished.message', { amount: formatMoney(startBalance) })}
        />
      )}
      <HeroPanel
        label={t('progress.remaining')}
        figure={formatMoney(balance)}
        badge={<Badge tone={TONE_BY_PACE[pace]} label={t(`progress.paces.${pace}`)} />}
        notes={[gap === 0 ? t('progress.gapNone') : gapText]}
      >
        <PaidBar
          paidShare={paidShare}
          detail={t('progress.planEnds', { month: formatMonth(getDebtFreeDate(run)) })}
        />
        {balance > 0 && (
          <Button
            icon={Plus}
            label={t('entry.titles.payment')}
            onPress={() => router.navigate('/entries/new')}
          />
        )}
      </HeroPanel>
    </>
  );
}
