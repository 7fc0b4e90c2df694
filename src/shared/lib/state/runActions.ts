import { getById, removeById, upsertById } from '@/shared/domain/arrays';
import {
  appendPendingSpend,
  getCreditBalance,
  refundPendingSpends,
  RUN_COST,
  settlePendingSpends,
} from '@/shared/domain/credits/ledger';
import { previewPlan } from '@/shared/domain/plans/computePlan';
import type { Strategy } from '@/shared/domain/plans/plan';
import { computeRun, createDraftRun } from '@/shared/domain/runs/computeRun';
import { haveLoansChanged, markRunLocked, switchStrategy } from '@/shared/domain/runs/runLifecycle';

import { runTaskInSlices } from '../async';
import { AppError } from '../errors';
import { describeAlert } from '../i18n/describe/alerts';
import type { Formatter } from '../i18n/formatter';
import { createId } from '../ids';
import { selectCurrentLoans, selectPlanInputs, selectTrackedFrom } from './selectors';
import type { AppStore } from './store';

/**
 * Charges a credit, computes the run and returns its id. The run and the settled charge are one
 * commit, so a charge that is still pending never has a run and can always be refunded.
 */
export function runOptimization(store: AppStore, formatter: Formatter): Promise<string> {
  return store.transact(async ({ commit, time: { timestamp } }) => {
    const state = store.getState();
    const inputs = selectPlanInputs(state);
    const [block] = previewPlan(inputs).blocks;
    if (block) throw new AppError('runBlocked', block.code);

    const openingLedger = refundPendingSpends(state.ledger, timestamp);
    if (getCreditBalance(openingLedger) < RUN_COST) {
      throw new AppError('noCredits', `a run costs ${RUN_COST}`);
    }

    const runId = createId();
    const chargedLedger = appendPendingSpend(openingLedger, runId, timestamp);
    await commit({ ledger: chargedLedger });
    try {
      const run = createDraftRun(
        await runTaskInSlices(computeRun(inputs)),
        { id: runId, createdAt: timestamp },
        (warning, loans) => describeAlert(warning, loans, formatter).message,
      );
      await commit({ runs: [...state.runs, run], ledger: settlePendingSpends(chargedLedger) });
      return runId;
    } catch (error) {
      await commit({ ledger: refundPendingSpends(chargedLedger, timestamp) }).catch(() => {
        throw new AppError('runRefundPending', String(error));
      });
      throw new AppError('runRefunded', String(error));
    }
  });
}

export function chooseStrategy(store: AppStore, runId: string, strategy: Strategy): Promise<void> {
  return store.update(({ runs }) => {
    const run = getById(runs, runId);
    return run.strategy === strategy
      ? {}
      : { runs: upsertById(runs, switchStrategy(run, strategy)) };
  });
}

export function lockRun(store: AppStore, runId: string): Promise<void> {
  return store.update((state) => {
    const run = getById(state.runs, runId);
    if (haveLoansChanged(run, selectCurrentLoans(state))) {
      throw new AppError('loansChanged', `runId "${runId}"`);
    }
    return {
      runs: markRunLocked(state.runs, runId),
      settings: {
        ...state.settings,
        trackedFrom: selectTrackedFrom(state) ?? run.inputsSnapshot.today,
      },
    };
  });
}

export function deleteRun(store: AppStore, runId: string): Promise<void> {
  return store.update(({ runs }) => ({ runs: removeById(runs, runId) }));
}
