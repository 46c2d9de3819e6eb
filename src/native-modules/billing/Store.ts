import type { ErrorPatterns } from '@/native-modules/nativeError';
import type { Product } from '@/services/Billing';
import type { PurchaseEvents } from '../../../modules/store-billing';

export type StoreProduct = Pick<Product, 'id' | 'kind'>;

export interface OwnedProduct {
  productId: string;
  /** Milliseconds since 1970, where the store gives it. */
  expirationTime?: number;
}

export type StorePurchaseResult =
  ({ status: 'purchased' } & OwnedProduct) | { status: 'cancelled' } | { status: 'pending' };

/** What differs between the App Store and Google Play. */
export interface Store {
  errorPatterns: ErrorPatterns;
  events: PurchaseEvents;
  subscriptionsUrl: string;
  /** Returns null for a product that the store does not list. */
  getPrice(product: StoreProduct): Promise<string | null>;
  purchaseProduct(product: StoreProduct): Promise<StorePurchaseResult>;
  getOwnedProducts(): Promise<OwnedProduct[]>;
  /** Refreshes the device's copy of the account's purchases. Google Play needs no such step. */
  syncPurchases?(): Promise<void>;
}
