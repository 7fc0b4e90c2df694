import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { previewRefinance } from '@/shared/domain/refinance/preview';
import { getChosenLoans, type RefinanceOffer } from '@/shared/domain/refinance/scenario';
import {
  describeOfferTerms,
  describeReplacedLoans,
  describeVerdict,
} from '@/shared/lib/i18n/describe/refinance';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { openOptimize } from '@/shared/lib/navigation';
import { chooseScenario } from '@/shared/lib/state/scenarioActions';
import { selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { Heading } from '@/shared/ui/components/AppText';
import { Column } from '@/shared/ui/components/Layout';
import { Notice } from '@/shared/ui/components/Notice';
import { getSavingTone } from '@/shared/ui/theme';

import { ComparisonTable } from './ComparisonTable';

interface Props {
  /** Offers that share one "keep the loans" baseline. */
  offers: readonly RefinanceOffer[];
}

export function ScenarioGroup({ offers }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  const { loans, today } = useAppState(selectPlanInputs);
  const previews = useMemo(
    () => offers.map((offer) => previewRefinance(offer, loans, today)),
    [offers, loans, today],
  );

  function planWithScenario(scenarioId: string): void {
    chooseScenario(store, scenarioId);
    openOptimize();
  }

  return (
    <Column>
      <Heading variant="cardTitle">
        {describeReplacedLoans(getChosenLoans({ loanIds: offers[0]?.loanIds ?? [] }, loans))}
      </Heading>
      <ComparisonTable previews={previews} />
      {previews.map((preview) => (
        <Notice
          key={preview.offer.id}
          tone={getSavingTone(preview.lifetimeSaving)}
          title={preview.offer.name}
          message={`${describeOfferTerms(preview.offer, formatter)} ${describeVerdict(preview, formatter)}`}
          actions={[
            { label: t('refinance.useInPlan'), onPress: () => planWithScenario(preview.offer.id) },
            {
              label: t('common.edit'),
              onPress: () => router.navigate(`/scenarios/${preview.offer.id}`),
            },
          ].map((action) => ({
            ...action,
            accessibilityLabel: `${action.label}: ${preview.offer.name}`,
          }))}
        />
      ))}
    </Column>
  );
}
