import { createProject } from '@test/builders';
import { createFakeServices } from '@test/fakes/FakeServices';
import { openFromSettings } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { createSeededServices } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

beforeEach(silenceWarnings);

it('shows the slides of the latest project', async () => {
  await openFromSettings('Unlock', await createSeededServices([createProject({ slideCount: 2 })]));

  expect(await screen.findByLabelText('Your 2 slides')).toBeOnTheScreen();
});

it('states the renewal terms with the store’s price', async () => {
  await openFromSettings('Unlock');

  expect(await screen.findByText('Renews at $19.99 a year until you cancel.')).toBeOnTheScreen();
});

it('returns to the previous screen, unlocked, after the chosen purchase', async () => {
  await openFromSettings('Unlock');

  await pressByRole('radio', /One-time, \$39\.99/);
  await pressButton('Continue');

  expect(await screen.findByText('One-time purchase. Yours to keep.')).toBeOnTheScreen();
});

it('starts one purchase for a double tap', async () => {
  const { billing } = await openFromSettings('Unlock');
  const purchase = jest.spyOn(billing, 'purchase');
  const button = screen.getByRole('button', { name: 'Continue' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(purchase.mock.calls).toEqual([['pro.yearly']]);
});

it('shows no error after a cancelled purchase', async () => {
  const { billing } = await openFromSettings('Unlock');
  billing.setPurchaseResult('cancelled');

  await pressButton('Continue');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue', busy: false })).toBeEnabled();
});

it('shows an error after a failed purchase', async () => {
  const { billing } = await openFromSettings('Unlock');
  billing.setPurchaseResult('failed');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t go through/);
});

it('unlocks when a pending purchase is approved', async () => {
  const { billing } = await openFromSettings('Unlock');
  billing.setPurchaseResult('pending');
  await pressButton('Continue');
  await screen.findByText(/waiting for approval/);

  await act(async () => billing.setEntitlement('yearly'));

  expect(await screen.findByText(/^Yearly subscription, paid until/)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openFromSettings('Unlock');

  await pressButton('Restore');

  expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
});

describe('with the store unreachable', () => {
  const { billing } = createFakeServices();

  beforeEach(async () => {
    billing.setStoreReachable(false);
    await openFromSettings('Unlock', { ...createFakeServices(), billing });
  });

  it('shows an error with Restore', async () => {
    expect(await screen.findByText('The store isn’t answering')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  it('loads the prices on retry', async () => {
    billing.setStoreReachable(true);

    await pressButton('Try again');

    expect(await screen.findByText('$39.99')).toBeOnTheScreen();
  });
});

it('opens the configured terms', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openFromSettings('Unlock');

  await pressByRole('link', 'Terms of use');

  expect(openUrl).toHaveBeenCalledWith('https://frieze.example/terms');
});
