import { buildAsTodayCurve, buildPlanCurve } from '@/shared/domain/figures/balanceCurves';
import { type ChartPoint, createChartScale } from '@/shared/domain/figures/chartScale';
import type { LoanSchedule } from '@/shared/domain/plans/schedule';
import { t } from '@/shared/lib/i18n';
import { describeBalanceChart } from '@/shared/lib/i18n/describe/plan';
import { colors } from '@/shared/ui/theme/colors';

import { html } from '../html';
import type { Section } from '../paginate';
import { createParagraph } from '../paragraphs';
import type { ReportContext } from '../reportData';

const CHART_HEIGHT = 150;
const PLOT = { top: 18, right: 22, bottom: CHART_HEIGHT - 18, left: 36 };
const MAX_MONTH_TICKS = 9;
const LEGEND_ITEM_WIDTH = 80;

function scaleValue(
  value: number,
  [min, max]: [number, number],
  start: number,
  end: number,
): number {
  return start + ((value - min) / (max - min)) * (end - start);
}

export function createChartSection(
  { run, figures, formatter, width }: ReportContext,
  schedules: readonly LoanSchedule[],
): Section {
  const series = [
    {
      label: t('plan.strategies.as_today'),
      points: buildAsTodayCurve(run),
      stroke: html`stroke="${colors.outlineStrong}" stroke-width="1.5" stroke-dasharray="5 3"`,
    },
    {
      label: t('report.highlights.thisPlan'),
      points: buildPlanCurve(run, schedules),
      stroke: html`stroke="${colors.navy}" stroke-width="2"`,
    },
  ];
  const { domain, monthTicks, amountTicks } = createChartScale(
    series.flatMap(({ points }) => points),
    MAX_MONTH_TICKS,
  );
  const plotRight = width - PLOT.right;
  const toX = (monthIndex: number): number =>
    scaleValue(monthIndex, domain.x, PLOT.left, plotRight);
  const toY = (amount: number): number => scaleValue(amount, domain.y, PLOT.bottom, PLOT.top);

  const grid = amountTicks.map(
    (
      amount,
    ) => html`<path d="M${PLOT.left} ${toY(amount)}H${plotRight}" stroke="${colors.outline}" stroke-width="0.5"/>
<text x="${PLOT.left - 5}" y="${toY(amount) + 2.5}" text-anchor="end">${formatter.formatCompact(amount)}</text>`,
  );
  const monthLabels = monthTicks.map(
    (monthIndex) =>
      html`<text x="${toX(monthIndex)}" y="${PLOT.bottom + 12}" text-anchor="middle">${formatter.formatMonth(monthIndex)}</text>`,
  );
  const lines = series.map(({ label, points, stroke }, index) => {
    const legendX = width - (index + 1) * LEGEND_ITEM_WIDTH;
    const coordinates = points.map(({ x, y }: ChartPoint) => html`${toX(x)},${toY(y)} `);
    return html`<polyline fill="none" ${stroke} points="${coordinates}"/>
<path d="M${legendX} 6h21" ${stroke}/><text x="${legendX + 25}" y="8.5">${label}</text>`;
  });

  const summary = describeBalanceChart(figures, run.asToday, formatter);
  const content = html`<svg class="chart" role="img" aria-label="${summary}" width="100%" height="${CHART_HEIGHT}pt"
viewBox="0 0 ${width} ${CHART_HEIGHT}">${grid}${monthLabels}${lines}</svg>`;
  return {
    title: t('plan.chart.title'),
    blocks: [{ content, height: CHART_HEIGHT }, createParagraph(summary, width)],
  };
}
