import { createFakeServices } from '@test/fakes/FakeServices';
import { launchSystems } from '@test/launchSystems';
import { createSeededServices } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import type { Entitlement } from '@/services/Billing';

beforeEach(silenceWarnings);

it('keeps a purchase after a restart with the store unreachable', async () => {
  const services = createFakeServices();
  await (await launchSystems(services)).entitlement.purchaseProduct('pro.lifetime');
  services.billing.setStoreReachable(false);

  const { entitlement } = await launchSystems(services);

  expect(entitlement.entitlement$.peek()).toEqual({
    isPro: true,
    kind: 'lifetime',
    expiresAt: null,
  });
});

it('stays Pro past expiresAt until the store answers', async () => {
  const services = createFakeServices();
  const expired = { isPro: true, kind: 'yearly', expiresAt: '2020-01-01T00:00:00.000Z' };
  await services.keyValueStorage.setItem('entitlement', JSON.stringify(expired));
  services.billing.setStoreReachable(false);

  const { entitlement } = await launchSystems(services);

  expect(entitlement.entitlement$.peek().isPro).toBe(true);
});

it('lapses when the store says so', async () => {
  const services = await createSeededServices([], 'yearly');
  const { entitlement } = await launchSystems(services);

  services.billing.setEntitlement('none');
  await entitlement.refreshEntitlement();

  expect(entitlement.entitlement$.peek().isPro).toBe(false);
});

it('ignores an answer that was requested before a purchase and arrives after it', async () => {
  const services = createFakeServices();
  const { entitlement } = await launchSystems(services);
  const outdatedAnswer: Entitlement = { isPro: false, kind: 'none', expiresAt: null };
  jest.spyOn(services.billing, 'getEntitlement').mockImplementationOnce(async () => {
    await entitlement.purchaseProduct('pro.yearly');
    return outdatedAnswer;
  });

  await entitlement.refreshEntitlement();

  expect(entitlement.entitlement$.peek().kind).toBe('yearly');
});

it('unlocks a purchase that cannot be stored', async () => {
  const services = createFakeServices();
  const { entitlement } = await launchSystems(services);
  services.keyValueStorage.setFull(true);

  await entitlement.purchaseProduct('pro.yearly');

  expect(entitlement.entitlement$.peek().isPro).toBe(true);
});
