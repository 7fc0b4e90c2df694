import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAsTodayCurve, buildPlanCurve } from '@/shared/domain/figures/balanceCurves';
import { buildComparison, listPlans } from '@/shared/domain/figures/comparison';
import type { Strategy } from '@/shared/domain/plans/plan';
import { buildRunSchedules } from '@/shared/domain/runs/runSchedules';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { describeBalanceChart } from '@/shared/lib/i18n/describe/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { chooseStrategy } from '@/shared/lib/state/runActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { BalanceChart } from '@/shared/ui/charts/BalanceChart';
import { Caption } from '@/shared/ui/components/AppText';
import { Card } from '@/shared/ui/components/Card';
import { ListRow } from '@/shared/ui/components/ListRow';
import { ScreenScroll } from '@/shared/ui/screen/Screen';
import { colors } from '@/shared/ui/theme';

import { OptionCard } from './OptionCard';
import type { ResultProps } from '../../resultProps';

const LINE_STYLES = {
  as_today: { color: colors.outlineStrong, dashPattern: '6,4' },
  avalanche: { color: colors.navy, decoration: 'fill' },
  snowball: { color: colors.sky, dashPattern: '2,3' },
  lowest_cost: { color: colors.teal, dashPattern: '10,6' },
  lower_monthly: { color: colors.amber, dashPattern: '8,3,2,3' },
} as const;

export function CompareView({ run, figures }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  const chooseAction = useAsyncAction((strategy: Strategy) =>
    chooseStrategy(store, run.id, strategy),
  );
  const isDraft = run.status === 'draft';
  const series = useMemo(
    () => [
      {
        label: t('plan.strategies.as_today'),
        points: buildAsTodayCurve(run),
        ...LINE_STYLES.as_today,
      },
      ...listPlans(run).map((plan) => ({
        label: t(`plan.strategies.${plan.strategy}`),
        points: buildPlanCurve(run, buildRunSchedules(run, plan)),
        ...LINE_STYLES[plan.strategy],
      })),
    ],
    [run, t],
  );

  return (
    <ScreenScroll>
      <Card title={t('plan.chart.title')}>
        <BalanceChart
          series={series}
          summary={describeBalanceChart(figures, run.asToday, formatter)}
        />
      </Card>
      <Caption>{t(isDraft ? 'optimize.compare.freeHint' : 'optimize.compare.lockedHint')}</Caption>
      {buildComparison(run).map((option) => (
        <OptionCard
          key={option.key}
          option={option}
          color={LINE_STYLES[option.key].color}
          isChosen={option.key === run.strategy}
          onChoose={isDraft ? chooseAction.start : null}
        />
      ))}
      {run.blockedStrategies.map(({ strategy, isCapMissing }) => (
        <Card key={strategy}>
          <ListRow
            title={t(`plan.strategies.${strategy}`)}
            detail={t(isCapMissing ? 'optimize.compare.needsCap' : 'optimize.compare.doesNotFit')}
          />
        </Card>
      ))}
      {run.refinance && (
        <Caption>
          {t('optimize.compare.feesNote', { fees: formatter.formatMoney(figures.fees) })}
        </Caption>
      )}
    </ScreenScroll>
  );
}
