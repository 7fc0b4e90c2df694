import { t } from '@/shared/lib/i18n';
import {
  describeBaseline,
  describeLeadIn,
  describePaymentChange,
  describePlanLength,
  describeSaving,
  describeStrategy,
  describeUnusualFirstMonth,
} from '@/shared/lib/i18n/describe/plan';
import { describeScenario } from '@/shared/lib/i18n/describe/refinance';
import { joinDetails } from '@/shared/lib/i18n/formatter';

import { html } from '../html';
import type { Block, Section } from '../paginate';
import { createNote, createParagraph } from '../paragraphs';
import type { ReportContext } from '../reportData';
import { estimateHeight, estimateWidth, LINE_HEIGHT } from '../textMetrics';

export const HEADLINE = {
  titleHeight: 36,
  margin: 10,
  padding: 9,
  figureHeight: 26,
  maxFontSize: 19,
};

function createKeyFigures({ figures, formatter, width }: ReportContext): Block {
  const tiles = [
    {
      label: t('plan.newPayment'),
      figure: formatter.formatMoney(figures.totalPayment),
      note: describePaymentChange(figures, formatter),
    },
    {
      label: t('plan.debtFree'),
      figure: formatter.formatDay(figures.debtFreeDate),
      note: describePlanLength(figures),
    },
    {
      label: t('plan.totalInterest'),
      figure: formatter.formatMoney(figures.totalInterest),
      note: describeSaving(figures.saving, formatter),
    },
  ];
  const textWidth = width / tiles.length - 2 * HEADLINE.padding;
  const fontSize = Math.min(
    HEADLINE.maxFontSize,
    ...tiles.map(({ figure }) => textWidth / estimateWidth(figure, 1)),
  );
  const noteHeight = Math.max(...tiles.map(({ note }) => estimateHeight(note, textWidth)));
  const contents = tiles.map(
    ({ label, figure, note }) =>
      html`<div><b>${label}</b><strong style="font-size:${fontSize}pt">${figure}</strong>${note}</div>`,
  );
  return {
    content: html`<div class="headline">${contents}</div>`,
    height:
      HEADLINE.margin +
      2 * (HEADLINE.padding + 1) +
      LINE_HEIGHT +
      HEADLINE.figureHeight +
      noteHeight,
  };
}

export function createHeadlineSection(context: ReportContext): Section {
  const { run, figures, options, formatter, width } = context;
  const parties = joinDetails(
    (['preparedBy', 'preparedFor'] as const).map(
      (key) => options[key] && `${t(`report.${key}`)} ${options[key]}`,
    ),
  );
  const overview = t('report.overview', {
    loans: t('common.loans', { count: figures.split.length }),
    balance: formatter.formatMoney(figures.totalBalance),
    strategy: describeStrategy(run.strategy),
    hint: t(`plan.strategyHints.${run.strategy}`),
  });
  const explanation = [
    describeUnusualFirstMonth(figures, formatter),
    describeBaseline(figures, run.asToday, formatter),
    describeLeadIn(figures, formatter),
  ];

  const blocks: Block[] = [
    { content: html`<h1>${t('report.title')}</h1>`, height: HEADLINE.titleHeight },
  ];
  if (parties) blocks.push(createParagraph(parties, width));
  blocks.push(createParagraph(overview, width));
  if (run.status === 'stale' || run.status === 'superseded') {
    blocks.push(
      createNote(
        t(`plan.statusNotes.${run.status}`),
        width,
        t('report.statusTitle', { status: t(`plan.statuses.${run.status}`) }),
      ),
    );
  }
  blocks.push(
    createKeyFigures(context),
    createParagraph(explanation.filter(Boolean).join(' '), width),
  );
  if (run.refinance) {
    blocks.push(
      createParagraph(
        describeScenario(run.refinance, formatter),
        width,
        `${t('plan.usesRefinance', { name: run.refinance.offer.name })}:`,
      ),
    );
  }
  return { title: null, blocks };
}
