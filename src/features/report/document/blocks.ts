import { sumBy } from '@/shared/domain/arrays';

import { html } from './html';
import type { Block, Section } from './paginate';
import { estimateHeight, estimateWidth, LINE_HEIGHT } from './textMetrics';

export interface TableRow {
  label: string;
  /** A second, lighter line under the label. */
  note?: string | null;
  figures: readonly string[];
  isTotal?: boolean;
}

export const CELL_PADDING = { x: 4, y: 2 };
export const NOTE_SPACING = { margin: 5, padding: 4, inset: 8 };
export const PARAGRAPH_MARGIN = 4;

const ROW_SPACING = 2 * CELL_PADDING.y + 1;
const MIN_LABEL_WIDTH = 50;
const PREFERRED_FIGURE_WIDTH = 96;
const PREFERRED_FIGURES_SHARE = 0.64;

function measureCell(text: string, columnWidth: number): number {
  return estimateHeight(text, columnWidth - 2 * CELL_PADDING.x);
}

function measureFigureColumn(figures: readonly string[], minWidth: number): number {
  const longestFigure = figures.reduce(
    (longest, figure) => (figure.length > longest.length ? figure : longest),
    '',
  );
  return Math.max(minWidth, Math.ceil(estimateWidth(longestFigure)) + 2 * CELL_PADDING.x);
}

function createRow({ label, note, figures, isTotal }: TableRow, labelWidth: number): Block {
  const cells = figures.map((figure) => html`<td>${figure}</td>`);
  return {
    content: html`<tr${isTotal ? html` class="total"` : null}><td>${label}${note ? html`<small>${note}</small>` : null}</td>${cells}</tr>`,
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
  const minFigureWidth = Math.min(
    PREFERRED_FIGURE_WIDTH,
    (width * PREFERRED_FIGURES_SHARE) / figureHeadings.length,
  );
  const columns = figureHeadings.map((heading, index) => ({
    heading,
    width: measureFigureColumn(
      rows.map((row) => row.figures[index] ?? ''),
      minFigureWidth,
    ),
  }));
  const labelWidth = Math.max(MIN_LABEL_WIDTH, width - sumBy(columns, (column) => column.width));
  const headingCells = columns.map(
    (column) => html`<th style="width:${(column.width / width) * 100}%">${column.heading}</th>`,
  );
  return {
    title,
    tableHeader: {
      content: html`<tr><th>${labelHeading}</th>${headingCells}</tr>`,
      height:
        Math.max(
          LINE_HEIGHT,
          ...columns.map((column) => measureCell(column.heading, column.width)),
        ) + ROW_SPACING,
    },
    blocks: rows.map((row) => createRow(row, labelWidth)),
  };
}

export function createParagraph(text: string, width: number, lead = ''): Block {
  return {
    content: html`<p><b>${lead}</b> ${text}</p>`,
    height: estimateHeight(`${lead} ${text}`, width) + PARAGRAPH_MARGIN,
  };
}

/** A paragraph set off by a rule at its left, which also shows in black and white. */
export function createNote(text: string, width: number, lead = ''): Block {
  const { margin, padding, inset } = NOTE_SPACING;
  return {
    content: html`<p class="note"><b>${lead}</b> ${text}</p>`,
    height: estimateHeight(`${lead} ${text}`, width - 3 * inset) + margin + 2 * padding,
  };
}
