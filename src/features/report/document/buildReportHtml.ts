import { buildRunFigures } from '@/shared/domain/figures/runFigures';
import { buildScheduleRows } from '@/shared/domain/plans/schedule';
import type { Run } from '@/shared/domain/runs/run';
import { buildRunSchedules } from '@/shared/domain/runs/runSchedules';
import { t } from '@/shared/lib/i18n';
import type { Formatter } from '@/shared/lib/i18n/formatter';
import { LOGO_SVG } from '@/shared/ui/theme/mark';

import { html, type Html } from './html';
import { paginateSections, type Section } from './paginate';
import { getContentSize, getPreviewPixelWidth } from './paper';
import {
  applyNeutralLabels,
  type ReportContext,
  type ReportOptions,
  type ReportSubject,
} from './reportData';
import { createChartSection } from './sections/chart';
import { createFirstPage } from './sections/firstPage';
import { createLoansSection } from './sections/loans';
import { createAssumptionsSection, createRulesSection } from './sections/notes';
import { createRefinanceSections } from './sections/refinance';
import { createAppendixSection, createYearsSection } from './sections/schedule';
import { createStepsSection } from './sections/steps';
import { buildStyles, type EmbeddedFont } from './styles';

export function getReportName(run: Run): string {
  return `Downslope-plan-${run.inputsSnapshot.today}`;
}

function createDetailSections(context: ReportContext): Section[] {
  const { run, options } = context;
  const schedules = buildRunSchedules(run);
  const months = buildScheduleRows(schedules);
  return [
    createChartSection(context, schedules),
    createLoansSection(context),
    createStepsSection(context),
    createYearsSection(context, months),
    createRulesSection(context),
    ...createRefinanceSections(context),
    createAssumptionsSection(context),
    ...(options.hasFullSchedule ? [createAppendixSection(context, months)] : []),
  ];
}

function renderPages(context: ReportContext): Html[] {
  const { sections, overflow } = createFirstPage(context);
  const details = createDetailSections(context);
  const sectionGroups =
    overflow.length > 0 ? [sections, [...overflow, ...details]] : [[...sections, ...details]];
  const pages = sectionGroups.flatMap((group) => paginateSections(group, context));
  const runDate = t('report.runDate', {
    date: context.formatter.formatDay(context.run.inputsSnapshot.today),
  });
  const header = html`<header><b class="brand">${{ markup: LOGO_SVG }}${t('common.appName')}</b><span>${runDate}</span></header>`;
  const advisory = t('report.footer');
  return pages.map(
    (content, index) => html`<section class="page">${header}<div class="content">${content}</div>
<footer><span>${advisory}</span><span>${t('report.pageNumber', { page: index + 1, pageCount: pages.length })}</span></footer></section>`,
  );
}

/** Returns a self-contained document: it has no script and fetches nothing. */
export function buildReportHtml(
  source: ReportSubject,
  options: ReportOptions,
  formatter: Formatter,
  fonts: readonly EmbeddedFont[],
): string {
  const subject = options.hasNeutralLabels ? applyNeutralLabels(source) : source;
  const context = {
    ...subject,
    ...getContentSize(options.paper),
    figures: buildRunFigures(subject.run),
    options,
    formatter,
  };
  return html`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=${getPreviewPixelWidth(options.paper)}">
<title>${getReportName(subject.run)}</title>
<style>${{ markup: buildStyles(options.paper, fonts) }}</style>
</head>
<body><main>${renderPages(context)}</main></body>
</html>`.markup;
}
