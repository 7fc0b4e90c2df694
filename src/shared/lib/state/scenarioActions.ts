import { getById, removeById, upsertById } from '@/shared/domain/arrays';
import { closeRefinancedLoan, createLoan } from '@/shared/domain/loans/editLoan';
import { findPendingRefinance } from '@/shared/domain/progress/followedLoans';
import { createScenario } from '@/shared/domain/refinance/preview';
import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';

import { selectCurrentLoans } from './selectors';
import type { AppStore } from './store';

export function saveScenario(store: AppStore, offer: RefinanceOffer): Promise<void> {
  return store.update((state, { today, timestamp }) => {
    const createdAt = state.scenarios.find(({ id }) => id === offer.id)?.createdAt ?? timestamp;
    const scenario = createScenario(offer, selectCurrentLoans(state), {
      today,
      timestamp: createdAt,
    });
    return { scenarios: upsertById(state.scenarios, scenario) };
  });
}

export function chooseScenario(store: AppStore, scenarioId: string | null): void {
  store.setState({ selectedScenarioId: scenarioId });
}

export function deleteScenario(store: AppStore, scenarioId: string): Promise<void> {
  return store.update(({ scenarios }) => ({ scenarios: removeById(scenarios, scenarioId) }));
}

/** Closes the run's refinanced loans and opens the new one. The run keeps its status. */
export function takeRefinance(store: AppStore, runId: string): Promise<void> {
  return store.update(({ loans, scenarios, runs }, time) => {
    const refinance = findPendingRefinance(getById(runs, runId), loans);
    if (!refinance) return {};
    const { offer, newLoan } = refinance;
    return {
      loans: [
        ...loans.map((loan) =>
          offer.loanIds.includes(loan.id) ? closeRefinancedLoan(loan, time) : loan,
        ),
        createLoan(newLoan.id, newLoan, time),
      ],
      scenarios: removeById(scenarios, offer.id),
    };
  });
}
