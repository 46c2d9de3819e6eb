import { createFakeServices } from '@test/fakes/FakeServices';
import { openFromSettings, renderApp } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { screen } from '@testing-library/react-native';
import licenses from '@/features/settings/licenses.json';
import type { Entitlement } from '@/services/Billing';
import { dependencies } from '../../../package.json';

const LIFETIME: Entitlement = { isPro: true, kind: 'lifetime', expiresAt: null };

it('launches with the stored entitlement although the store never answers', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setItem('entitlement', JSON.stringify(LIFETIME));
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));

  await renderApp(services);
  await pressButton('Settings');

  expect(screen.getByText('One-time purchase. Yours to keep.')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const services = createFakeServices();
  jest.spyOn(services.billing, 'restore').mockResolvedValue(LIFETIME);

  await openFromSettings('Restore purchases', services);

  expect(screen.getByText('One-time purchase. Yours to keep.')).toBeOnTheScreen();
});

it('opens the store’s subscription management', async () => {
  const services = createFakeServices();
  const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');

  await openFromSettings('Manage subscription', services);

  expect(openManagement).toHaveBeenCalledTimes(1);
});

it('keeps the appearance across a restart', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressByRole('radio', 'Light');
  screen.unmount();

  await renderApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

it('shows a font’s license text', async () => {
  await openFromSettings('Licenses');

  await pressButton('Playfair Display');

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});

it('lists a license for every library dependency', () => {
  const libraryNames = Object.keys(dependencies).filter(
    (name) => !/^@(expo-google-fonts|mediapipe)\//.test(name)
  );

  const listedNames = licenses.groups.flatMap(({ entries }) => entries.map(({ name }) => name));

  expect(libraryNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});
