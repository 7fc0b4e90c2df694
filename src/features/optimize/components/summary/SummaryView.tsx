import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlannedLoans } from '@/shared/domain/runs/run';
import { describeBaseline, describeLeadIn, describeSaving } from '@/shared/lib/i18n/describe/plan';
import { describeScenario } from '@/shared/lib/i18n/describe/refinance';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AlertList } from '@/shared/ui/components/AlertList';
import { Heading } from '@/shared/ui/components/AppText';
import { DisclaimerStrip } from '@/shared/ui/components/DisclaimerStrip';
import { Notice } from '@/shared/ui/components/Notice';
import { Deferred } from '@/shared/ui/screen/Deferred';
import { ScreenScroll } from '@/shared/ui/screen/Screen';
import { getSavingTone } from '@/shared/ui/theme';

import { AnswerPanel } from './AnswerPanel';
import { ResultActions } from './ResultActions';
import { RulesCard } from './RulesCard';
import { SplitCard } from './SplitCard';
import type { ResultProps } from '../../resultProps';

export function SummaryView({ run, figures }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const leadInText = describeLeadIn(figures, formatter);
  return (
    <ScreenScroll>
      <DisclaimerStrip />
      {(run.status === 'stale' || run.status === 'superseded') && (
        <Notice tone="warning" message={t(`plan.statusNotes.${run.status}`)} />
      )}
      <AnswerPanel run={run} figures={figures} />
      <Notice
        tone={getSavingTone(figures.saving)}
        title={describeSaving(figures.saving, formatter)}
        message={describeBaseline(figures, run.asToday, formatter)}
      />
      {run.refinance && (
        <Notice
          tone="info"
          title={t('plan.usesRefinance', { name: run.refinance.offer.name })}
          message={describeScenario(run.refinance, formatter)}
        />
      )}
      {leadInText !== null && (
        <Notice tone={figures.leadIn?.overBudgetBy ? 'warning' : 'info'} message={leadInText} />
      )}
      <Deferred>
        <SplitCard figures={figures} />
        {run.warnings.length > 0 && <Heading>{t('plan.warnings')}</Heading>}
        <AlertList alerts={run.warnings} loans={getPlannedLoans(run)} />
        <ResultActions run={run} />
        <RulesCard figures={figures} />
      </Deferred>
    </ScreenScroll>
  );
}
