import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';
import { chooseScenario, saveScenario } from '@/shared/lib/state/scenarioActions';
import { useAppStore, useInitialAppState } from '@/shared/lib/state/StoreContext';
import { NotFoundScreen } from '@/shared/ui/screen/NotFoundScreen';

import { ScenarioEditor } from './components/ScenarioEditor';

export function ScenarioEditorScreen(): ReactNode {
  const store = useAppStore();
  const { scenarioId, useInPlan } = useLocalSearchParams<{
    scenarioId?: string;
    useInPlan?: 'true';
  }>();
  const scenario = useInitialAppState((state) =>
    state.scenarios.find(({ id }) => id === scenarioId),
  );

  async function saveOffer(offer: RefinanceOffer): Promise<void> {
    await saveScenario(store, offer);
    if (useInPlan) chooseScenario(store, offer.id);
  }

  if (scenarioId !== undefined && !scenario) return <NotFoundScreen />;
  return <ScenarioEditor scenario={scenario ?? null} onSave={saveOffer} />;
}
