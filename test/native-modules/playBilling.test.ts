import { createNativeError } from '@test/native-modules/support/nativeEvents';
import { createBilling } from '@/native-modules/billing/createBilling';
import { createPlayStore } from '@/native-modules/billing/createPlayStore';
import type { Billing } from '@/services/Billing';
import type { PlayBillingModule, PlayProductType, PlayPurchase } from '../../modules/store-billing';

let playModule: jest.Mocked<PlayBillingModule>;
let billing: Billing;

function createPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: ['pro.yearly'],
    purchaseToken: 'token',
    isPurchased: true,
    isAcknowledged: true,
    isSuspended: false,
    ...overrides,
  };
}

function mockPurchases(purchasesByType: Partial<Record<PlayProductType, PlayPurchase[]>>): void {
  playModule.getPurchases.mockImplementation(
    async (productType) => purchasesByType[productType] ?? []
  );
}

beforeEach(() => {
  playModule = {
    addListener: jest.fn(),
    getOffers: jest.fn().mockResolvedValue([
      { offerId: 'discount', offerToken: 'discount-token', formattedPrice: '$9.99' },
      { offerId: null, offerToken: 'base-token', formattedPrice: '$19.99' },
    ]),
    purchaseProduct: jest.fn().mockResolvedValue([createPurchase({ isAcknowledged: false })]),
    getPurchases: jest.fn().mockResolvedValue([]),
    hasInternetAccess: jest.fn().mockResolvedValue(true),
    acknowledgePurchase: jest.fn(),
  };
  billing = createBilling(createPlayStore(playModule), {
    yearly: 'pro.yearly',
    lifetime: 'pro.lifetime',
  });
});

describe('getProducts', () => {
  it('shows the price of the base plan', async () => {
    const [yearlyProduct] = await billing.getProducts();

    expect(yearlyProduct.localizedPrice).toBe('$19.99');
  });

  it.each([
    [-1, 'offline'],
    [2, 'offline'],
    [12, 'offline'],
    [3, 'unknown'],
    [5, 'unknown'],
  ])('reports response code %i as %s', async (responseCode, code) => {
    playModule.getOffers.mockRejectedValue(createNativeError(`ERR_PLAY_${responseCode}`));

    await expect(billing.getProducts()).rejects.toMatchObject({ code });
  });
});

describe('purchase', () => {
  it('buys the offer whose price was shown', async () => {
    await billing.purchase('pro.yearly');

    expect(playModule.purchaseProduct).toHaveBeenCalledWith('pro.yearly', 'subs', 'base-token');
  });

  it('acknowledges the purchase', async () => {
    await billing.purchase('pro.yearly');

    expect(playModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('grants Pro when only the acknowledgement fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    playModule.acknowledgePurchase.mockRejectedValue(createNativeError('ERR_PLAY_12'));

    expect(await billing.purchase('pro.yearly')).toEqual({
      status: 'purchased',
      entitlement: { isPro: true, kind: 'yearly', expiresAt: null },
    });
  });

  it('reports an unpaid purchase as pending', async () => {
    playModule.purchaseProduct.mockResolvedValue([createPurchase({ isPurchased: false })]);

    expect(await billing.purchase('pro.yearly')).toEqual({ status: 'pending' });
  });

  it('reports USER_CANCELED as a cancellation', async () => {
    playModule.purchaseProduct.mockRejectedValue(createNativeError('ERR_PLAY_1'));

    expect(await billing.purchase('pro.yearly')).toEqual({ status: 'cancelled' });
  });

  it('rejects NETWORK_ERROR with offline', async () => {
    playModule.purchaseProduct.mockRejectedValue(createNativeError('ERR_PLAY_12'));

    await expect(billing.purchase('pro.yearly')).rejects.toMatchObject({ code: 'offline' });
  });

  it('restores a product on ITEM_ALREADY_OWNED', async () => {
    playModule.purchaseProduct.mockRejectedValue(createNativeError('ERR_PLAY_7'));
    mockPurchases({ subs: [createPurchase()] });

    expect(await billing.purchase('pro.yearly')).toMatchObject({ status: 'purchased' });
  });
});

describe('getEntitlement', () => {
  it('includes one-time products', async () => {
    mockPurchases({ inapp: [createPurchase({ productIds: ['pro.lifetime'] })] });

    expect(await billing.getEntitlement()).toMatchObject({ kind: 'lifetime' });
  });

  it.each([{ isPurchased: false }, { isSuspended: true }])(
    'grants nothing for %j',
    async (state) => {
      mockPurchases({ subs: [createPurchase(state)] });

      expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
    }
  );

  it('rejects an empty purchase list while offline, despite a cached price', async () => {
    playModule.hasInternetAccess.mockResolvedValue(false);

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it('grants a cached purchase while offline', async () => {
    playModule.hasInternetAccess.mockResolvedValue(false);
    mockPurchases({ subs: [createPurchase()] });

    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('acknowledges only the paid purchases that still need it', async () => {
    mockPurchases({
      subs: [
        createPurchase({ purchaseToken: 'acknowledged' }),
        createPurchase({ purchaseToken: 'paid', isAcknowledged: false }),
        createPurchase({ purchaseToken: 'pending', isAcknowledged: false, isPurchased: false }),
      ],
    });

    await billing.getEntitlement();

    expect(playModule.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });
});
