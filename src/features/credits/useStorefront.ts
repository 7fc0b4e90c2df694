import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CREDITS_BY_PRODUCT_ID } from '@/shared/domain/credits/ledger';
import { rejectOnTimeout } from '@/shared/lib/async';
import { AppError } from '@/shared/lib/errors';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { describeErrorCode } from '@/shared/lib/i18n/describe/errors';
import { type Billing, type Product, PurchaseCancelledError } from '@/shared/lib/services/billing';
import { useServices } from '@/shared/lib/services/ServicesContext';
import { buyPack, restorePurchases } from '@/shared/lib/state/creditActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { showToast } from '@/shared/lib/toast';

interface Storefront {
  products: Product[];
  isWaiting: boolean;
  isUnreachable: boolean;
  loadProducts(): void;
  buyProduct(productId: string): void;
  restoreProducts(): void;
}

const STORE_TIMEOUT_MS = 15_000;

export function useStorefront(): Storefront {
  const { t } = useTranslation();
  const store = useAppStore();
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[]>([]);
  const [isUnreachable, setIsUnreachable] = useState(!billing);

  function handleFailure(error: unknown): void {
    if (error instanceof AppError) showToast('error', describeErrorCode(error.code));
    else setIsUnreachable(!(error instanceof PurchaseCancelledError));
  }

  // The timeout changes only what is shown: `request` goes on, and a late purchase is credited.
  const storeAction = useAsyncAction(async (request: (service: Billing) => Promise<void>) => {
    if (!billing) return;
    setIsUnreachable(false);
    await rejectOnTimeout(
      request(billing).then(() => setIsUnreachable(false), handleFailure),
      STORE_TIMEOUT_MS,
    ).catch(handleFailure);
  });

  function announceCredits(count: number): void {
    showToast('success', t('credits.added', { count }));
  }

  function loadProducts(): void {
    void storeAction.start(async (service) => {
      // A product that the app could not credit must not be sold.
      setProducts(
        (await service.getProducts()).filter(({ productId }) =>
          CREDITS_BY_PRODUCT_ID.has(productId),
        ),
      );
    });
  }

  const handleMount = useEffectEvent(loadProducts);
  useEffect(() => handleMount(), []);

  return {
    products,
    isWaiting: storeAction.isPending,
    isUnreachable,
    loadProducts,
    buyProduct: (productId) =>
      storeAction.start((service) => buyPack(store, service, productId).then(announceCredits)),
    restoreProducts: () =>
      storeAction.start((service) => restorePurchases(store, service).then(announceCredits)),
  };
}
