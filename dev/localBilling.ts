import { CREDITS_BY_PRODUCT_ID } from '@/shared/domain/credits/ledger';
import {
  type Billing,
  type Product,
  type Purchase,
  PurchaseCancelledError,
} from '@/shared/lib/services/billing';
import type { KeyValueStorage } from '@/shared/lib/storage/chunkedStorage';

export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'unreachable', 'slow'] as const;
type BillingMode = (typeof BILLING_MODES)[number];

export interface LocalBilling extends Billing {
  getMode(): BillingMode;
  setMode(mode: BillingMode): void;
}

const PURCHASES_KEY = 'local-billing/purchases';
/** Longer than the app's 15 s timeout, so that a purchase is confirmed late. */
const SLOW_DELAY_MS = 20_000;

const PRODUCTS: Product[] = [...CREDITS_BY_PRODUCT_ID].map(([productId, credits]) => ({
  productId,
  credits,
  title: credits === 1 ? 'Single run' : `Pack of ${credits}`,
  price: `$${Math.ceil(credits * 0.9)}.99`,
}));

export function createLocalBilling(storage: KeyValueStorage): LocalBilling {
  let mode: BillingMode = 'succeed';

  async function connectToStore(): Promise<void> {
    if (mode === 'unreachable') throw new Error('Local store is unreachable');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  async function readPurchases(): Promise<Purchase[]> {
    return JSON.parse((await storage.getItem(PURCHASES_KEY)) ?? '[]');
  }

  return {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    getProducts: () => connectToStore().then(() => PRODUCTS),
    restore: () => connectToStore().then(readPurchases),
    async purchase(productId) {
      await connectToStore();
      if (mode === 'cancel') {
        throw new PurchaseCancelledError(`Purchase of ${productId} was cancelled`);
      }
      if (mode === 'fail') throw new Error(`Purchase of ${productId} was declined`);
      const purchases = await readPurchases();
      const purchase = { transactionId: `local-${purchases.length + 1}`, productId };
      await storage.setItem(PURCHASES_KEY, JSON.stringify([...purchases, purchase]));
      return purchase;
    },
  };
}
