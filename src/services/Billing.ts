export type ProductKind = 'yearly' | 'lifetime';

export interface Product {
  id: string;
  kind: ProductKind;
  /** Formatted by the store in the user's currency. */
  localizedPrice: string;
}

export interface Entitlement {
  isPro: boolean;
  kind: ProductKind | 'none';
  /** ISO 8601. For display only: it is in the past during a grace period, and null on Android. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'pending' };

/** Every request rejects with `offline` when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /**
   * Reports that the entitlement may have changed: a transaction arrived or the app returned to
   * the foreground. Returns the unsubscribe function.
   */
  addChangeListener(listener: () => void): () => void;
}
