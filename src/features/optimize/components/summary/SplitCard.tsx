import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { StackedBar } from '@/shared/ui/charts/StackedBar';
import { Card } from '@/shared/ui/components/Card';
import { PagedItems } from '@/shared/ui/components/PagedItems';
import { getSeriesColor } from '@/shared/ui/theme';

import { SplitRow } from './SplitRow';
import type { ResultProps } from '../../resultProps';

export function SplitCard({
  figures: { split, totalPayment, firstMonthIndex },
}: Pick<ResultProps, 'figures'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const largestLine = split.reduce((largest, line) =>
    line.payment > largest.payment ? line : largest,
  );
  return (
    <Card title={t('plan.split', { month: formatMonth(firstMonthIndex) })}>
      <StackedBar
        segments={split.map((line, index) => ({
          amount: line.payment,
          color: getSeriesColor(index),
        }))}
        summary={t('optimize.result.splitSummary', {
          total: formatMoney(totalPayment),
          loans: t('common.loans', { count: split.length }),
          amount: formatMoney(largestLine.payment),
          name: largestLine.loan.name,
        })}
      />
      <PagedItems
        items={split}
        renderItem={(line, index) => <SplitRow line={line} color={getSeriesColor(index)} />}
      />
    </Card>
  );
}
