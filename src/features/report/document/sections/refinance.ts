import { getChosenLoans } from '@/shared/domain/refinance/scenario';
import { t } from '@/shared/lib/i18n';
import {
  describeOfferTerms,
  describeOwnCash,
  describeRefinanceFacts,
  describeReplacedLoans,
  describeVerdict,
} from '@/shared/lib/i18n/describe/refinance';

import { measureBlocks, type Section } from '../paginate';
import { createNote, createParagraph } from '../paragraphs';
import type { ReportContext, ReportScenario } from '../reportData';
import { createTable } from '../table';

function createScenarioSections(
  { run, formatter, width }: ReportContext,
  { preview, replacedLoans }: ReportScenario,
): Section[] {
  const { offer, newLoan } = preview;
  const table = createTable(
    t(preview === run.refinance ? 'report.refinance.usedTitle' : 'report.refinance.title', {
      name: offer.name,
    }),
    [
      t('report.refinance.asOf', { date: formatter.formatDay(newLoan.startDate) }),
      t('refinance.keep'),
      t('refinance.thisOffer'),
    ],
    describeRefinanceFacts(preview, formatter).map((fact) => ({
      label: fact.label,
      figures: [fact.keep, fact.offer],
    })),
    width,
  );
  const details = [
    `${describeReplacedLoans(replacedLoans)}:`,
    describeOfferTerms(offer, formatter),
    describeOwnCash(preview, formatter),
  ];
  const notes = [
    createParagraph(details.filter(Boolean).join(' '), width),
    createNote('', width, describeVerdict(preview, formatter)),
  ];
  return [
    { ...table, minStartHeight: measureBlocks([...table.blocks, ...notes]) },
    { title: null, blocks: notes },
  ];
}

export function createRefinanceSections(context: ReportContext): Section[] {
  const { refinance, inputsSnapshot } = context.run;
  const ownScenarios = refinance
    ? [{ preview: refinance, replacedLoans: getChosenLoans(refinance.offer, inputsSnapshot.loans) }]
    : [];
  return [...ownScenarios, ...context.scenarios].flatMap((scenario) =>
    createScenarioSections(context, scenario),
  );
}
