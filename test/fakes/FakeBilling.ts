import { type Observable, observable } from '@legendapp/state';
import { addYears } from 'date-fns/addYears';
import type { Billing, Entitlement, Product } from '@/services/Billing';
import { ServiceError } from '@/services/ServiceError';

const PRODUCTS: Product[] = [
  { id: 'pro.yearly', kind: 'yearly', localizedPrice: '$19.99' },
  { id: 'pro.lifetime', kind: 'lifetime', localizedPrice: '$39.99' },
];

type FakePurchaseResult = 'purchased' | 'cancelled' | 'pending' | 'failed';

export interface FakeBillingState {
  kind: Entitlement['kind'];
  purchaseResult: FakePurchaseResult;
  isStoreReachable: boolean;
}

export interface FakeBilling extends Billing {
  /** Grants a purchase, or lapses it with `none`. */
  setEntitlement(kind: Entitlement['kind']): void;
  /** Sets the result of the next purchase. */
  setPurchaseResult(result: FakePurchaseResult): void;
  setStoreReachable(isReachable: boolean): void;
}

export function createBillingState(): FakeBillingState {
  return { kind: 'none', purchaseResult: 'purchased', isStoreReachable: true };
}

export function createFakeBilling(
  state$: Observable<FakeBillingState> = observable(createBillingState())
): FakeBilling {
  function assertStoreReachable(): void {
    if (!state$.isStoreReachable.peek()) {
      throw new ServiceError('offline', 'the store is unreachable');
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertStoreReachable();
    const kind = state$.kind.peek();
    const expiresAt = kind === 'yearly' ? addYears(new Date(), 1).toISOString() : null;
    return { isPro: kind !== 'none', kind, expiresAt };
  }

  return {
    async getProducts() {
      assertStoreReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertStoreReachable();
      const product = PRODUCTS.find(({ id }) => id === productId);
      const status = state$.purchaseResult.peek();
      state$.purchaseResult.set('purchased');
      if (!product || status === 'failed') {
        throw new ServiceError('unknown', `the purchase of productId ${productId} failed`);
      }
      if (status !== 'purchased') {
        return { status };
      }
      state$.kind.set(product.kind);
      return { status, entitlement: await getEntitlement() };
    },
    restore: getEntitlement,
    getEntitlement,
    openSubscriptionManagement: async () => assertStoreReachable(),
    addChangeListener: (listener) => state$.kind.onChange(() => listener()),
    setEntitlement: (kind) => state$.kind.set(kind),
    setPurchaseResult: (result) => state$.purchaseResult.set(result),
    setStoreReachable: (isReachable) => state$.isStoreReachable.set(isReachable),
  };
}
