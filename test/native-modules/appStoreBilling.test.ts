import { createNativeError, emitForegroundEvent } from '@test/native-modules/support/nativeEvents';
import { Linking } from 'react-native';
import { createAppStore } from '@/native-modules/billing/createAppStore';
import { createBilling } from '@/native-modules/billing/createBilling';
import type { Billing } from '@/services/Billing';
import type { StoreKitModule } from '../../modules/store-billing';

const YEARLY_TRANSACTION = { productId: 'pro.yearly', expirationTime: Date.UTC(2020, 0, 2) };

let storeKit: jest.Mocked<StoreKitModule>;
let billing: Billing;

beforeEach(() => {
  storeKit = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    getPrice: jest.fn().mockResolvedValue('19,99 €'),
    purchaseProduct: jest.fn(),
    getEntitlements: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
  };
  billing = createBilling(createAppStore(storeKit), {
    yearly: 'pro.yearly',
    lifetime: 'pro.lifetime',
  });
});

describe('getProducts', () => {
  it('returns both products at the prices of the store', async () => {
    storeKit.getPrice.mockResolvedValueOnce('19,99 €').mockResolvedValueOnce('49,99 €');

    expect(await billing.getProducts()).toEqual([
      { id: 'pro.yearly', kind: 'yearly', localizedPrice: '19,99 €' },
      { id: 'pro.lifetime', kind: 'lifetime', localizedPrice: '49,99 €' },
    ]);
  });

  it('names a product that the store does not list', async () => {
    storeKit.getPrice.mockResolvedValueOnce(null);

    await expect(billing.getProducts()).rejects.toThrow('productId pro.yearly');
  });
});

describe('getEntitlement', () => {
  it('keeps Pro during a grace period, when the expiry is past', async () => {
    storeKit.getEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      kind: 'yearly',
      expiresAt: '2020-01-02T00:00:00.000Z',
    });
  });

  it('ranks lifetime above yearly', async () => {
    storeKit.getEntitlements.mockResolvedValue([YEARLY_TRANSACTION, { productId: 'pro.lifetime' }]);

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      kind: 'lifetime',
      expiresAt: null,
    });
  });

  it('reports no entitlement when a reachable store lists none', async () => {
    expect(await billing.getEntitlement()).toEqual({ isPro: false, kind: 'none', expiresAt: null });
  });

  it('does not trust an empty list while offline', async () => {
    storeKit.getPrice.mockRejectedValue(createNativeError('ERR_NETWORK'));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it('reports offline when the entitlement query does, despite a cached price', async () => {
    storeKit.getEntitlements.mockRejectedValue(createNativeError('ERR_NETWORK'));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it('reports no entitlement after the subscription is withdrawn from sale', async () => {
    storeKit.getPrice.mockResolvedValueOnce(null);

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
  });

  it('does not trust an empty list from a store that lists no product', async () => {
    storeKit.getPrice.mockResolvedValue(null);

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'bad-response' });
  });

  it('never shows the sign-in prompt', async () => {
    await billing.getEntitlement();

    expect(storeKit.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('grants Pro from the transaction itself', async () => {
    storeKit.purchaseProduct.mockResolvedValue({ status: 'purchased', productId: 'pro.lifetime' });

    expect(await billing.purchase('pro.lifetime')).toEqual({
      status: 'purchased',
      entitlement: { isPro: true, kind: 'lifetime', expiresAt: null },
    });
  });

  it('reports a purchase that awaits approval as pending', async () => {
    storeKit.purchaseProduct.mockResolvedValue({ status: 'pending' });

    expect(await billing.purchase('pro.yearly')).toEqual({ status: 'pending' });
  });

  it('treats a closed sign-in prompt as a cancellation', async () => {
    storeKit.purchaseProduct.mockRejectedValue(createNativeError('ERR_CANCELLED'));

    expect(await billing.purchase('pro.yearly')).toEqual({ status: 'cancelled' });
  });

  it('rejects a product that is not configured', async () => {
    await expect(billing.purchase('pro.monthly')).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('restore', () => {
  it('reads the entitlement after syncing', async () => {
    storeKit.syncPurchases.mockImplementation(async () => {
      storeKit.getEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
    });

    expect(await billing.restore()).toMatchObject({ kind: 'yearly' });
  });
});

describe('addChangeListener', () => {
  it('reports a transaction', () => {
    const listener = jest.fn();
    billing.addChangeListener(listener);

    storeKit.addListener.mock.calls[0][1]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a return to the foreground', () => {
    const listener = jest.fn();
    billing.addChangeListener(listener);

    emitForegroundEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('opens the subscriptions page of the App Store', async () => {
  await billing.openSubscriptionManagement();

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
