import type { Store } from '@/native-modules/billing/Store';
import { describeNativeError } from '@/native-modules/nativeError';
import type { StoreKitModule } from '../../../modules/store-billing';

/** StoreKit throws when the user closes its sign-in prompt, which is not a failure. */
function handleCancellation(error: unknown): { status: 'cancelled' } {
  if (!describeNativeError(error).startsWith('ERR_CANCELLED')) {
    throw error;
  }
  return { status: 'cancelled' };
}

export function createAppStore(storeKit: StoreKitModule): Store {
  return {
    errorPatterns: [[/^ERR_NETWORK/, 'offline']],
    events: storeKit,
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    getPrice: (product) => storeKit.getPrice(product.id),
    purchaseProduct: (product) => storeKit.purchaseProduct(product.id).catch(handleCancellation),
    getOwnedProducts: () => storeKit.getEntitlements(),
    async syncPurchases() {
      await storeKit.syncPurchases().catch(handleCancellation);
    },
  };
}
