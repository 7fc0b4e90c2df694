import {
  appendGrant,
  CREDITS_BY_PRODUCT_ID,
  getCreditBalance,
  refundPendingSpends,
} from '@/shared/domain/credits/ledger';

import { AppError } from '../errors';
import type { AppStore } from './store';
import type { Billing, Purchase } from '../services/billing';

/** Returns the number of credits added. The duplicate check runs inside the write queue. */
function creditPurchases(
  store: AppStore,
  purchases: readonly Purchase[],
  kind: 'purchase' | 'restore',
): Promise<number> {
  return store.transact(async ({ commit, time }) => {
    const openingLedger = store.getState().ledger;
    let ledger = openingLedger;
    for (const { transactionId, productId } of purchases) {
      const credits = CREDITS_BY_PRODUCT_ID.get(productId);
      // An unknown product stays unrecorded, so a release that knows it can still restore it.
      if (credits) {
        ledger = appendGrant(ledger, { kind, transactionId, productId, credits }, time.timestamp);
      }
    }
    await commit({ ledger }).catch((error: unknown) => {
      throw new AppError('purchaseNotSaved', String(error));
    });
    return getCreditBalance(ledger) - getCreditBalance(openingLedger);
  });
}

export async function buyPack(
  store: AppStore,
  billing: Billing,
  productId: string,
): Promise<number> {
  if (store.loadProblems.get('ledger') === 'newer') {
    throw new AppError('newerData', 'collection "ledger"');
  }
  return creditPurchases(store, [await billing.purchase(productId)], 'purchase');
}

export async function restorePurchases(store: AppStore, billing: Billing): Promise<number> {
  return creditPurchases(store, await billing.restore(), 'restore');
}

/** Refunds runs that were cut short and credits purchases confirmed while the app was closed. */
export async function recoverCreditsAtLaunch(
  store: AppStore,
  billing: Billing | undefined,
): Promise<void> {
  if (store.loadProblems.has('ledger')) return;
  // A failure here is silent because the next launch tries again.
  await Promise.allSettled([
    store.update(({ ledger }, { timestamp }) => ({
      ledger: refundPendingSpends(ledger, timestamp),
    })),
    billing && restorePurchases(store, billing),
  ]);
}
