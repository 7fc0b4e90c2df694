export interface Product {
  productId: string;
  title: string;
  /** As the store formats it, with its own currency. */
  price: string;
  credits: number;
}

export interface Purchase {
  transactionId: string;
  productId: string;
}

/** The app store's in-app purchases. docs/releasing.md lists what an implementation must guarantee. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves only for a confirmed purchase. Rejects with PurchaseCancelledError on a cancel. */
  purchase(productId: string): Promise<Purchase>;
  restore(): Promise<Purchase[]>;
}

export class PurchaseCancelledError extends Error {}
