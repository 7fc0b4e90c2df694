import { t } from '@/shared/lib/i18n';
import { describeRuleOutcome } from '@/shared/lib/i18n/describe/rules';

import { measureBlocks, type Section } from '../paginate';
import { createNote, createParagraph } from '../paragraphs';
import type { ReportContext } from '../reportData';

export function createRulesSection({ figures, formatter, width }: ReportContext): Section {
  const blocks = figures.ruleOutcomes.map((outcome) => {
    const { rule, result } = describeRuleOutcome(outcome, formatter);
    return createParagraph(`${result}.`, width, `${rule}.`);
  });
  return { title: t('report.rules'), blocks };
}

export function createAssumptionsSection({
  run,
  scenarios,
  formatter,
  width,
}: ReportContext): Section {
  const assumptions: string[] = [
    t('report.assumptions.inputs', { currency: formatter.currency }),
    t('report.assumptions.interest'),
    t('report.assumptions.payments'),
    t('report.assumptions.rates'),
    t('report.assumptions.baseline'),
  ];
  if (run.warnings.some(({ code }) => code === 'balance_grows')) {
    assumptions.push(t('plan.unpaidInterest'));
  }
  if (run.refinance || scenarios.length > 0) assumptions.push(t('refinance.breakEvenHint'));

  const blocks = [
    ...assumptions.map((text) => createParagraph(text, width)),
    createNote(t('disclaimer.full'), width, `${t('disclaimer.title')}.`),
  ];
  return { title: t('report.assumptions.title'), blocks, minStartHeight: measureBlocks(blocks) };
}
