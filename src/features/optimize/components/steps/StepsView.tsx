import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Step } from '@/shared/domain/figures/steps';
import {
  buildScheduleRows,
  groupRowsByYear,
  type ScheduleYear,
} from '@/shared/domain/plans/schedule';
import { buildRunSchedules } from '@/shared/domain/runs/runSchedules';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Heading } from '@/shared/ui/components/AppText';
import { ScreenList } from '@/shared/ui/screen/Screen';

import { ALL_LOANS, ScheduleControls } from './ScheduleControls';
import { ScheduleLine, type ScheduleLineData } from './ScheduleLine';
import { StepCard } from './StepCard';
import { useCellWidths } from './useCellWidths';
import type { ResultProps } from '../../resultProps';

type ListItem = { type: 'step'; step: Step } | { type: 'controls' } | ScheduleLineData;

function buildYearLines(year: ScheduleYear, { formatMonthName }: Formatter): ScheduleLineData[] {
  return [
    { type: 'header', label: String(year.year), amounts: null },
    ...year.rows.map((row, index): ScheduleLineData => ({
      type: index % 2 === 0 ? 'plain' : 'stripe',
      label: formatMonthName(row.monthIndex, 'short'),
      amounts: row,
    })),
    { type: 'total', label: t('plan.schedule.total'), amounts: year },
  ];
}

export function StepsView({ run, figures: { steps } }: ResultProps): ReactNode {
  const formatter = useFormatter();
  const [loanId, setLoanId] = useState(ALL_LOANS);
  const allSchedules = useMemo(() => buildRunSchedules(run), [run]);
  const schedules = useMemo(
    () => allSchedules.filter(({ loan }) => loanId === ALL_LOANS || loan.id === loanId),
    [allSchedules, loanId],
  );
  const years = useMemo(() => groupRowsByYear(buildScheduleRows(schedules)), [schedules]);
  const widths = useCellWidths(years);
  const items = useMemo(
    (): ListItem[] => [
      ...steps.map((step): ListItem => ({ type: 'step', step })),
      { type: 'controls' },
      ...years.flatMap((year) => buildYearLines(year, formatter)),
    ],
    [steps, years, formatter],
  );

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.type === 'step') {
      return (
        <StepCard step={item.step} isFirst={index === 0} isLast={index === steps.length - 1} />
      );
    }
    if (item.type === 'controls') {
      return (
        <ScheduleControls
          run={run}
          schedules={schedules}
          loanId={loanId}
          onLoanChange={setLoanId}
        />
      );
    }
    return <ScheduleLine {...item} widths={widths} />;
  }

  return (
    <ScreenList
      header={<Heading>{t('optimize.steps.title')}</Heading>}
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}
