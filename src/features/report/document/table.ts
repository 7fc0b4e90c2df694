import { sumBy } from '@/shared/domain/arrays';

import { html } from './html';
import type { Block, Section } from './paginate';
import { estimateHeight, estimateWidth, FONT_SIZE, LINE_HEIGHT } from './textMetrics';

export interface TableRow {
  label: string;
  /** A second, lighter line under the label. */
  note?: string | null;
  figures: readonly string[];
  isTotal?: boolean;
}

interface TableLayout {
  labelWidth: number;
  figureWidths: number[];
  /** Under 1 when the figures must be set smaller to leave room for the labels. */
  figureScale: number;
}

export const CELL_PADDING = { x: 4, y: 2 };

const ROW_SPACING = 2 * CELL_PADDING.y + 1;
const MIN_LABEL_WIDTH = 110;
const PREFERRED_FIGURE_WIDTH = 96;
const PREFERRED_FIGURES_SHARE = 0.64;

function measureCell(text: string, columnWidth: number): number {
  return estimateHeight(text, columnWidth - 2 * CELL_PADDING.x);
}

function computeLayout(rows: readonly TableRow[], columnCount: number, width: number): TableLayout {
  const padding = 2 * CELL_PADDING.x;
  const minTextWidth =
    Math.min(PREFERRED_FIGURE_WIDTH, (width * PREFERRED_FIGURES_SHARE) / columnCount) - padding;
  const textWidths = Array.from({ length: columnCount }, (_, index) => {
    const figures = rows.map((row) => row.figures[index] ?? '');
    const longestFigure = figures.reduce(
      (longest, figure) => (figure.length > longest.length ? figure : longest),
      '',
    );
    return Math.max(minTextWidth, estimateWidth(longestFigure));
  });
  const availableWidth = width - MIN_LABEL_WIDTH - columnCount * padding;
  const figureScale = Math.min(1, availableWidth / sumBy(textWidths, (textWidth) => textWidth));
  const figureWidths = textWidths.map((textWidth) => textWidth * figureScale + padding);
  return {
    labelWidth: width - sumBy(figureWidths, (figureWidth) => figureWidth),
    figureWidths,
    figureScale,
  };
}

function createRow(
  { label, note, figures, isTotal }: TableRow,
  { labelWidth, figureScale }: TableLayout,
): Block {
  const rowClass = isTotal ? html` class="total"` : null;
  const cellStyle = figureScale < 1 && html` style="font-size:${FONT_SIZE * figureScale}pt"`;
  const cells = figures.map((figure) => html`<td${cellStyle}>${figure}</td>`);
  return {
    content: html`<tr${rowClass}><td>${label}${note ? html`<small>${note}</small>` : null}</td>${cells}</tr>`,
    height:
      measureCell(label, labelWidth) + (note ? measureCell(note, labelWidth) : 0) + ROW_SPACING,
  };
}

/** A table of one wrapping label column and right-aligned figure columns that never wrap. */
export function createTable(
  title: string,
  [labelHeading = '', ...figureHeadings]: readonly string[],
  rows: readonly TableRow[],
  width: number,
): Section {
  const layout = computeLayout(rows, figureHeadings.length, width);
  const columns = layout.figureWidths.map((figureWidth, index) => ({
    heading: figureHeadings[index] ?? '',
    figureWidth,
  }));
  const headingCells = columns.map(
    ({ heading, figureWidth }) =>
      html`<th style="width:${(figureWidth / width) * 100}%">${heading}</th>`,
  );
  const headingHeights = columns.map(({ heading, figureWidth }) =>
    measureCell(heading, figureWidth),
  );
  return {
    title,
    tableHeader: {
      content: html`<tr><th>${labelHeading}</th>${headingCells}</tr>`,
      height: Math.max(LINE_HEIGHT, ...headingHeights) + ROW_SPACING,
    },
    blocks: rows.map((row) => createRow(row, layout)),
  };
}
