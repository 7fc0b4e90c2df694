import { unparse } from 'papaparse';

import { compareDays, getDueDate } from '@/shared/domain/calendar/calendar';
import { getDecimalMark } from '@/shared/domain/money/parseNumber';
import {
  buildScheduleRows,
  type LoanSchedule,
  SCHEDULE_COLUMNS,
} from '@/shared/domain/plans/schedule';
import { t } from '@/shared/lib/i18n';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;

/** Returns one row for each loan and due date, with the separators of `locale`'s spreadsheets. */
export function buildScheduleCsv(schedules: readonly LoanSchedule[], locale: string): string {
  const decimalMark = getDecimalMark(locale);
  const data = schedules
    .flatMap((schedule) =>
      buildScheduleRows([schedule]).map((row) => ({
        row,
        name: schedule.loan.name,
        dueDate: getDueDate(row.monthIndex, schedule.loan.dueDay),
      })),
    )
    .sort((left, right) => compareDays(left.dueDate, right.dueDate))
    .map(({ row, name, dueDate }) => [
      dueDate,
      name,
      ...SCHEDULE_COLUMNS.map((column) => row[column].toFixed(2).replace('.', decimalMark)),
    ]);
  const fields = (['dueDate', 'loan', ...SCHEDULE_COLUMNS] as const).map((column) =>
    t(`plan.schedule.${column}`),
  );
  return (
    BYTE_ORDER_MARK +
    unparse(
      { fields, data },
      { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA_START },
    )
  );
}
