import { colors } from '@/shared/ui/theme/colors';

import { TITLE } from './paginate';
import {
  FOOTER_HEIGHT,
  getContentSize,
  HEADER_HEIGHT,
  PAGE_MARGINS,
  PAPER_SIZES,
  type PaperName,
  PREVIEW_GUTTER,
} from './paper';
import { NOTE_SPACING, PARAGRAPH_MARGIN } from './paragraphs';
import { HEADLINE } from './sections/headline';
import { CELL_PADDING } from './table';
import { FONT_SIZE, LINE_HEIGHT } from './textMetrics';

export interface EmbeddedFont {
  weight: number;
  base64: string;
}

export function buildStyles(paper: PaperName, fonts: readonly EmbeddedFont[]): string {
  const { width, height } = PAPER_SIZES[paper];
  const { top, right, bottom, left } = PAGE_MARGINS;
  const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  const fontFaces = fonts.map(
    ({ weight, base64 }) =>
      `@font-face { font-family: Manrope; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`,
  );

  return `${fontFaces.join('\n')}
@page { size: ${width}pt ${height}pt; margin: ${margins}; }
* { box-sizing: border-box; margin: 0; }
body {
  font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Manrope, Helvetica, Arial, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  font-variant-ligatures: none;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.page + .page { break-before: page; page-break-before: always; }
.content { height: ${getContentSize(paper).height}pt; display: flow-root; }
header, footer { display: flex; justify-content: space-between; color: ${colors.darkGrey}; }
header { height: ${HEADER_HEIGHT}pt; align-items: center; padding-bottom: 7pt; border-bottom: 1.5pt solid ${colors.navy}; }
footer { height: ${FOOTER_HEIGHT}pt; align-items: flex-end; font-size: 7.5pt; }
.brand { display: flex; align-items: center; font-size: 12pt; color: ${colors.navy}; }
.brand svg { width: 18pt; height: 18pt; margin-right: 6pt; }
h1 { font-size: 19pt; line-height: 24pt; padding-top: ${HEADLINE.titleHeight - 24}pt; color: ${colors.navy}; }
h2 { font-size: ${TITLE.fontSize}pt; line-height: ${TITLE.lineHeight}pt; padding: ${TITLE.marginTop}pt 0 ${TITLE.marginBottom}pt; color: ${colors.navy}; }
p { margin-top: ${PARAGRAPH_MARGIN}pt; }
small { display: block; font-size: 7.5pt; font-weight: 400; color: ${colors.darkGrey}; }
.note { margin-top: ${NOTE_SPACING.margin}pt; padding: ${NOTE_SPACING.padding}pt ${NOTE_SPACING.inset}pt; border-left: 2pt solid ${colors.navy}; background: ${colors.tintPale}; }
.headline { display: flex; margin-top: ${HEADLINE.margin}pt; border: solid ${colors.navy}; border-width: 0.75pt 0; }
.headline > div { flex: 1 1 0; min-width: 0; padding: ${HEADLINE.padding}pt; }
.headline > div + div { border-left: 0.75pt solid ${colors.outline}; }
.headline > div:first-child { background: ${colors.tintMid}; }
.headline strong { display: block; line-height: ${HEADLINE.figureHeight}pt; white-space: nowrap; color: ${colors.navy}; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${CELL_PADDING.y}pt ${CELL_PADDING.x}pt; text-align: left; vertical-align: top; border-bottom: 0.75pt solid ${colors.hairline}; }
th { vertical-align: bottom; font-size: 7.5pt; color: ${colors.navy}; border-bottom-color: ${colors.navy}; }
th + th, td + td { text-align: right; }
td + td { white-space: nowrap; font-variant-numeric: tabular-nums; }
.total td { font-weight: 700; background: ${colors.tintPale}; border-bottom-color: ${colors.outline}; }
.chart { display: block; }
.chart text { font-size: 7.5px; fill: ${colors.darkGrey}; }
@media screen {
  body { background: ${colors.hairline}; }
  .page { width: ${width}pt; height: ${height}pt; margin: ${PREVIEW_GUTTER}pt auto; padding: ${margins}; background: white; content-visibility: auto; }
}`;
}
