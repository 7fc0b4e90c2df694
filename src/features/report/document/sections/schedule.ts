import {
  groupRowsByYear,
  SCHEDULE_COLUMNS,
  type ScheduleAmounts,
  type ScheduleRow,
  sumScheduleRows,
} from '@/shared/domain/plans/schedule';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';

import type { Section } from '../paginate';
import type { ReportContext } from '../reportData';
import { createTable, type TableRow } from '../table';

function toTableRow(label: string, amounts: ScheduleAmounts, { formatMoney }: Formatter): TableRow {
  return { label, figures: SCHEDULE_COLUMNS.map((column) => formatMoney(amounts[column])) };
}

function createScheduleTable(
  { formatter, width }: ReportContext,
  title: string,
  labelHeading: string,
  rows: TableRow[],
  months: readonly ScheduleRow[],
): Section {
  const totalRow = {
    ...toTableRow(t('plan.schedule.total'), sumScheduleRows(months), formatter),
    isTotal: true,
  };
  const headings = [
    labelHeading,
    ...SCHEDULE_COLUMNS.map((column) => t(`plan.schedule.${column}`)),
  ];
  return createTable(title, headings, [...rows, totalRow], width);
}

export function createYearsSection(
  context: ReportContext,
  months: readonly ScheduleRow[],
): Section {
  const rows = groupRowsByYear(months).map((year) =>
    toTableRow(String(year.year), year, context.formatter),
  );
  return createScheduleTable(
    context,
    t('report.highlights.byYear'),
    t('common.year'),
    rows,
    months,
  );
}

export function createAppendixSection(
  context: ReportContext,
  months: readonly ScheduleRow[],
): Section {
  const { formatter } = context;
  const rows = months.map((month) =>
    toTableRow(formatter.formatMonth(month.monthIndex), month, formatter),
  );
  return {
    ...createScheduleTable(context, t('report.appendix'), t('common.month'), rows, months),
    minStartHeight: Infinity,
  };
}
