import { getLatestDay } from '@/shared/domain/calendar/calendar';
import type { SplitLine } from '@/shared/domain/figures/split';
import { sumMoney } from '@/shared/domain/money/money';
import { getPlannedLoans } from '@/shared/domain/runs/run';
import { t } from '@/shared/lib/i18n';
import { describeAlert } from '@/shared/lib/i18n/describe/alerts';

import { countFittingBlocks, measureBlocks, measureHeading, type Section } from '../paginate';
import { createNote, createParagraph } from '../paragraphs';
import type { ReportContext } from '../reportData';
import { createTable, type TableRow } from '../table';
import { createHeadlineSection } from './headline';

const MAX_WARNINGS_SHARE = 0.5;

function measureSection(section: Section, width: number): number {
  return measureHeading(section, width) + measureBlocks(section.blocks);
}

/** Lists the first `lineCount` loans and sums the others in one row. */
function createSplitTable(
  { figures, formatter, width }: ReportContext,
  lineCount: number,
): Section {
  const createRow = (label: string, lines: readonly SplitLine[]): TableRow => ({
    label,
    figures: [
      formatter.formatMoney(sumMoney(lines, (line) => line.previousPayment)),
      formatter.formatMoney(sumMoney(lines, (line) => line.payment)),
      formatter.formatDay(getLatestDay(lines.map((line) => line.payoffDate))),
      formatter.formatMoney(sumMoney(lines, (line) => line.interest)),
    ],
  });
  const rows = figures.split.slice(0, lineCount).map((line) => createRow(line.loan.name, [line]));
  const otherLines = figures.split.slice(lineCount);
  if (otherLines.length > 0) {
    rows.push(createRow(t('report.summary.otherLoans', { count: otherLines.length }), otherLines));
  }
  return createTable(
    t('plan.split', { month: formatter.formatMonth(figures.firstMonthIndex) }),
    [
      t('plan.schedule.loan'),
      t('report.summary.today'),
      t('report.summary.newPayment'),
      t('loan.paidOff'),
      t('plan.schedule.interest'),
    ],
    [...rows, { ...createRow(t('plan.schedule.total'), figures.split), isTotal: true }],
    width,
  );
}

/** Returns the part of the split that fits `maxHeight` and, if that is not all, the whole table. */
function fitSplit(
  context: ReportContext,
  fullTable: Section,
  maxHeight: number,
): [Section, ...Section[]] {
  if (measureSection(fullTable, context.width) <= maxHeight) return [fullTable];
  let lineCount = Math.min(
    context.figures.split.length - 2,
    countFittingBlocks(fullTable.blocks, maxHeight),
  );
  while (
    lineCount > 0 &&
    measureSection(createSplitTable(context, lineCount), context.width) > maxHeight
  ) {
    lineCount -= 1;
  }
  return [
    createSplitTable(context, lineCount),
    { ...fullTable, title: t('report.summary.fullSplit') },
  ];
}

/** Returns the warnings that fit `maxHeight` and, if any are left, a section of the others. */
function fitWarnings(
  { run, formatter, width }: ReportContext,
  maxHeight: number,
): [Section, ...Section[]] {
  const loans = getPlannedLoans(run);
  const notes = run.warnings.map((warning) => {
    const { title, message } = describeAlert(warning, loans, formatter);
    return createNote(message, width, `${title}.`);
  });
  const section = { title: t('plan.warnings'), blocks: notes };
  if (notes.length === 0) {
    return [{ ...section, blocks: [createParagraph(t('report.summary.noWarnings'), width)] }];
  }

  const noteCount = countFittingBlocks(notes, maxHeight - measureHeading(section, width));
  if (noteCount === notes.length) return [section];
  // The last note that fits makes way for the line that points to the others.
  const shownCount = Math.max(0, noteCount - 1);
  const pointer = createParagraph(
    t('report.summary.moreWarnings', { count: notes.length - shownCount }),
    width,
  );
  return [
    { ...section, blocks: [...notes.slice(0, shownCount), pointer] },
    { title: t('report.summary.remainingWarnings'), blocks: notes.slice(shownCount) },
  ];
}

/** Page 1 always holds the answer, the split and the warnings; what does not fit comes next. */
export function createFirstPage(context: ReportContext): {
  sections: Section[];
  overflow: Section[];
} {
  const { width, height, figures } = context;
  const headline = createHeadlineSection(context);
  const fullSplit = createSplitTable(context, figures.split.length);
  const freeHeight = height - measureSection(headline, width);
  const warningsHeight = Math.max(
    freeHeight * MAX_WARNINGS_SHARE,
    freeHeight - measureSection(fullSplit, width),
  );
  const [warnings, ...warningsOverflow] = fitWarnings(context, warningsHeight);
  const [split, ...splitOverflow] = fitSplit(
    context,
    fullSplit,
    freeHeight - measureSection(warnings, width),
  );
  return {
    sections: [headline, split, warnings],
    overflow: [...splitOverflow, ...warningsOverflow],
  };
}
