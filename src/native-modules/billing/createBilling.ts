import { Linking } from 'react-native';
import { addForegroundListener } from '@/native-modules/addForegroundListener';
import type { OwnedProduct, Store, StoreProduct } from '@/native-modules/billing/Store';
import { callNative } from '@/native-modules/nativeError';
import type {
  Billing,
  Entitlement,
  Product,
  ProductKind,
  PurchaseResult,
} from '@/services/Billing';
import { ServiceError } from '@/services/ServiceError';

function createEntitlement(kind: ProductKind, { expirationTime }: OwnedProduct): Entitlement {
  const expiresAt = expirationTime === undefined ? null : new Date(expirationTime).toISOString();
  return { isPro: true, kind, expiresAt };
}

export function createBilling(store: Store, productIds: Record<ProductKind, string>): Billing {
  const { errorPatterns } = store;
  const yearlyProduct: StoreProduct = { id: productIds.yearly, kind: 'yearly' };
  const lifetimeProduct: StoreProduct = { id: productIds.lifetime, kind: 'lifetime' };
  const products = [yearlyProduct, lifetimeProduct];

  async function fetchProduct(product: StoreProduct): Promise<Product> {
    const localizedPrice = await store.getPrice(product);
    if (localizedPrice === null) {
      throw new ServiceError('bad-response', `the store does not list productId ${product.id}`);
    }
    return { ...product, localizedPrice };
  }

  /** One listed product suffices, so that Pro still lapses after the other is delisted. */
  async function assertStoreIsReachable(): Promise<void> {
    if ((await store.getPrice(yearlyProduct)) === null) {
      await fetchProduct(lifetimeProduct);
    }
  }

  async function fetchEntitlement(): Promise<Entitlement> {
    const ownedProducts = await store.getOwnedProducts();
    for (const { id, kind } of [lifetimeProduct, yearlyProduct]) {
      const ownedProduct = ownedProducts.find(({ productId }) => productId === id);
      if (ownedProduct) {
        return createEntitlement(kind, ownedProduct);
      }
    }
    // Both stores answer from a cache on the device, which can be empty while offline.
    await assertStoreIsReachable();
    return { isPro: false, kind: 'none', expiresAt: null };
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    const product = products.find(({ id }) => id === productId);
    if (!product) {
      throw new ServiceError('not-found', `productId ${productId} is not configured`);
    }
    const result = await store.purchaseProduct(product);
    return result.status === 'purchased'
      ? { status: 'purchased', entitlement: createEntitlement(product.kind, result) }
      : result;
  }

  return {
    getProducts: () =>
      callNative('fetch the products', errorPatterns, () =>
        Promise.all(products.map(fetchProduct))
      ),
    purchase: (productId) =>
      callNative(`purchase productId ${productId}`, errorPatterns, () =>
        purchaseProduct(productId)
      ),
    restore: () =>
      callNative('restore purchases', errorPatterns, async () => {
        await store.syncPurchases?.();
        return fetchEntitlement();
      }),
    getEntitlement: () => callNative('fetch the entitlement', errorPatterns, fetchEntitlement),
    openSubscriptionManagement: () =>
      callNative(`open url ${store.subscriptionsUrl}`, [], () =>
        Linking.openURL(store.subscriptionsUrl)
      ),
    addChangeListener(listener) {
      const removeForegroundListener = addForegroundListener(listener);
      const subscription = store.events.addListener('onPurchasesChange', () => listener());
      return () => {
        removeForegroundListener();
        subscription.remove();
      };
    },
  };
}
