import type {
  OwnedProduct,
  Store,
  StoreProduct,
  StorePurchaseResult,
} from '@/native-modules/billing/Store';
import { describeNativeError } from '@/native-modules/nativeError';
import type { ProductKind } from '@/services/Billing';
import { ServiceError } from '@/services/ServiceError';
import { runBestEffort } from '@/utils/runBestEffort';
import type {
  PlayBillingModule,
  PlayOffer,
  PlayProductType,
  PlayPurchase,
} from '../../../modules/store-billing';

const PRODUCT_TYPES: Record<ProductKind, PlayProductType> = { yearly: 'subs', lifetime: 'inapp' };

const USER_CANCELED_PATTERN = /^ERR_PLAY_1\b/;
const ITEM_ALREADY_OWNED_PATTERN = /^ERR_PLAY_7\b/;
/**
 * SERVICE_DISCONNECTED, SERVICE_UNAVAILABLE and NETWORK_ERROR. BILLING_UNAVAILABLE (3) is not one
 * of them: it reports a declined payment or an account that cannot buy.
 */
const UNREACHABLE_PATTERN = /^ERR_PLAY_(-1|2|12)\b/;

export function createPlayStore(playBilling: PlayBillingModule): Store {
  async function getRegularOffer({ id, kind }: StoreProduct): Promise<PlayOffer | undefined> {
    const offers = await playBilling.getOffers(id, PRODUCT_TYPES[kind]);
    return offers.find((offer) => offer.offerId === null);
  }

  /** Acknowledges each paid purchase, and returns the products that the purchases unlock. */
  async function completePurchases(purchases: PlayPurchase[]): Promise<OwnedProduct[]> {
    const paidPurchases = purchases.filter((purchase) => purchase.isPurchased);
    // Play refunds a purchase that stays unacknowledged for three days. Each query retries.
    for (const { purchaseToken, productIds, isAcknowledged } of paidPurchases) {
      if (!isAcknowledged) {
        await runBestEffort(`acknowledge productIds ${productIds}`, () =>
          playBilling.acknowledgePurchase(purchaseToken)
        );
      }
    }
    return paidPurchases
      .filter((purchase) => !purchase.isSuspended)
      .flatMap((purchase) => purchase.productIds.map((productId) => ({ productId })));
  }

  /** Returns null when the user cancels. */
  async function launchPurchase(product: StoreProduct): Promise<PlayPurchase[] | null> {
    const productType = PRODUCT_TYPES[product.kind];
    const offer = await getRegularOffer(product);
    try {
      return await playBilling.purchaseProduct(product.id, productType, offer?.offerToken ?? null);
    } catch (error) {
      const description = describeNativeError(error);
      if (USER_CANCELED_PATTERN.test(description)) {
        return null;
      }
      if (ITEM_ALREADY_OWNED_PATTERN.test(description)) {
        return playBilling.getPurchases(productType);
      }
      throw error;
    }
  }

  async function purchaseProduct(product: StoreProduct): Promise<StorePurchaseResult> {
    const purchases = await launchPurchase(product);
    if (purchases === null) {
      return { status: 'cancelled' };
    }
    const ownedProducts = await completePurchases(purchases);
    return ownedProducts.some(({ productId }) => productId === product.id)
      ? { status: 'purchased', productId: product.id }
      : { status: 'pending' };
  }

  return {
    errorPatterns: [[UNREACHABLE_PATTERN, 'offline']],
    events: playBilling,
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    getPrice: async (product) => (await getRegularOffer(product))?.formattedPrice ?? null,
    purchaseProduct,
    async getOwnedProducts() {
      const purchasesByType = await Promise.all(
        Object.values(PRODUCT_TYPES).map((productType) => playBilling.getPurchases(productType))
      );
      const purchases = purchasesByType.flat();
      // Play can list a product from its cache, so a product request does not detect this case.
      if (purchases.length === 0 && !(await playBilling.hasInternetAccess())) {
        throw new ServiceError('offline', 'purchases is empty while the device is offline');
      }
      return completePurchases(purchases);
    },
  };
}
