import { MAX_REPEATED_PAYMENTS } from '@/shared/domain/figures/steps';
import { t } from '@/shared/lib/i18n';
import {
  describeStepNotes,
  describeStepPayoffs,
  describeStepPeriod,
} from '@/shared/lib/i18n/describe/plan';
import { joinDetails } from '@/shared/lib/i18n/formatter';

import type { Block, Section } from '../paginate';
import type { ReportContext } from '../reportData';
import { CELL_PADDING, createTable, type TableRow } from '../table';
import { estimateWidth } from '../textMetrics';

const MIN_PERIOD_WIDTH = 130;

/** One row for each step and one column for each loan. */
function createStepGrid({ figures: { steps, split }, formatter, width }: ReportContext): Section {
  const rows = steps.map((step) => ({
    label: describeStepPeriod(step, formatter),
    note: joinDetails([
      ...describeStepPayoffs(step, formatter),
      ...describeStepNotes(step, formatter),
    ]),
    figures: [
      ...split.map(
        ({ loan }) => step.payments.find((payment) => payment.loan.id === loan.id)?.payment,
      ),
      step.total,
    ].map((amount) =>
      amount === undefined ? t('common.notApplicable') : formatter.formatMoney(amount),
    ),
  }));
  const headings = [
    t('report.highlights.period'),
    ...split.map(({ loan }) => loan.name),
    t('plan.schedule.total'),
  ];
  return createTable(t('report.highlights.steps'), headings, rows, width);
}

/** One group of rows for each step. */
function createStepList({ figures, formatter, width }: ReportContext): Section {
  const { formatMoney, formatDay } = formatter;
  const rows = figures.steps.flatMap((step): TableRow[] => [
    {
      label: describeStepPeriod(step, formatter),
      figures: ['', formatMoney(step.total)],
      isTotal: true,
    },
    ...step.payments.map(({ loan, payment }) => {
      const payoff = step.payoffs.find((candidate) => candidate.loan === loan);
      return {
        label: loan.name,
        figures: [payoff ? formatDay(payoff.date) : '', formatMoney(payment)],
      };
    }),
    ...describeStepNotes(step, formatter).map((label) => ({ label, figures: ['', ''] })),
  ]);
  const headings = [t('report.highlights.period'), t('loan.paidOff'), t('plan.monthlyPayment')];
  const table = createTable(t('report.highlights.steps'), headings, rows, width);

  const blocks: Block[] = [];
  let groupHeader: Block | undefined;
  table.blocks.forEach((block, index) => {
    if (rows[index]?.isTotal) groupHeader = block;
    else blocks.push({ ...block, groupHeader });
  });
  return { ...table, blocks };
}

export function createStepsSection(context: ReportContext): Section {
  const { split, steps } = context.figures;
  const widestFigure = context.formatter.formatMoney(Math.max(...steps.map((step) => step.total)));
  const gridWidth =
    MIN_PERIOD_WIDTH + (split.length + 1) * (estimateWidth(widestFigure) + 2 * CELL_PADDING.x);
  return split.length <= MAX_REPEATED_PAYMENTS && gridWidth <= context.width
    ? createStepGrid(context)
    : createStepList(context);
}
