import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Step } from '@/shared/domain/figures/steps';
import {
  buildPlanSchedules,
  buildScheduleRows,
  groupRowsByYear,
  type ScheduleRow,
  type ScheduleYear,
} from '@/shared/domain/plans/schedule';
import { getPlannedLoans } from '@/shared/domain/runs/run';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { ScreenList } from '@/shared/ui/screen/Screen';

import { ALL_LOANS, ScheduleControls } from './ScheduleControls';
import { MonthRow, YearHeader, YearTotalRow } from './ScheduleRows';
import { StepCard } from './StepCard';
import type { ResultProps } from '../../resultProps';

type ListItem =
  | { type: 'step'; step: Step }
  | { type: 'controls' }
  | { type: 'yearHeader' | 'yearTotal'; year: ScheduleYear }
  | { type: 'month'; row: ScheduleRow };

function buildListItems(steps: readonly Step[], years: readonly ScheduleYear[]): ListItem[] {
  return [
    ...steps.map((step): ListItem => ({ type: 'step', step })),
    { type: 'controls' },
    ...years.flatMap((year): ListItem[] => [
      { type: 'yearHeader', year },
      ...year.rows.map((row): ListItem => ({ type: 'month', row })),
      { type: 'yearTotal', year },
    ]),
  ];
}

export function StepsView({ run, figures: { steps } }: ResultProps): ReactNode {
  const { formatAmount } = useFormatter();
  const [loanId, setLoanId] = useState(ALL_LOANS);
  const schedules = useMemo(
    () =>
      buildPlanSchedules(run, getPlannedLoans(run), run.inputsSnapshot.today).filter(
        ({ loan }) => loanId === ALL_LOANS || loan.id === loanId,
      ),
    [run, loanId],
  );
  const years = useMemo(() => groupRowsByYear(buildScheduleRows(schedules)), [schedules]);
  const items = useMemo(() => buildListItems(steps, years), [steps, years]);
  const figureLength = formatAmount(
    Math.max(...years.map((year) => year.balance + year.payment)),
  ).length;

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    switch (item.type) {
      case 'step':
        return (
          <StepCard step={item.step} isFirst={index === 0} isLast={index === steps.length - 1} />
        );
      case 'controls':
        return (
          <ScheduleControls
            run={run}
            schedules={schedules}
            loanId={loanId}
            onLoanChange={setLoanId}
          />
        );
      case 'yearHeader':
        return <YearHeader year={item.year} figureLength={figureLength} />;
      case 'month':
        return <MonthRow row={item.row} figureLength={figureLength} />;
      case 'yearTotal':
        return <YearTotalRow year={item.year} figureLength={figureLength} />;
    }
  }

  return <ScreenList data={items} getItemType={(item) => item.type} renderItem={renderItem} />;
}
