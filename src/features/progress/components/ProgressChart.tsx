import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Progress } from '@/shared/domain/progress/progress';
import {
  buildProgressCurves,
  CHART_RANGES,
  type ChartRange,
} from '@/shared/domain/progress/progressCurves';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { selectToday } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { BalanceChart } from '@/shared/ui/charts/BalanceChart';
import type { ChartSeries } from '@/shared/ui/charts/BalancePlot';
import { Card } from '@/shared/ui/components/Card';
import { SegmentedInput } from '@/shared/ui/forms/SegmentedInput';
import { colors } from '@/shared/ui/theme';

interface Props {
  progress: Progress;
}

export function ProgressChart({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useAppState(selectToday);
  const [range, setRange] = useState<ChartRange>('so_far');
  const curves = useMemo(
    () => buildProgressCurves(progress, range, today),
    [progress, range, today],
  );
  const series: ChartSeries[] = [
    {
      label: t('progress.chart.projected'),
      color: colors.navy,
      points: curves.projected,
      decoration: 'fill',
    },
    {
      label: t('progress.chart.actual'),
      color: colors.teal,
      points: curves.actual,
      decoration: 'markers',
    },
  ];

  return (
    <Card title={t('progress.chart.title')}>
      <SegmentedInput
        label={t('progress.chart.range')}
        value={range}
        options={CHART_RANGES.map((value) => ({
          value,
          label: t(`progress.chart.ranges.${value}`),
        }))}
        onChange={setRange}
      />
      <BalanceChart
        series={series}
        summary={t('progress.chart.summary', {
          count: curves.actual.length,
          start: formatMoney(progress.startBalance),
          balance: formatMoney(progress.balance),
        })}
      />
    </Card>
  );
}
