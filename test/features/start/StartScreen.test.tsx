import { createProject } from '@test/builders';
import { createFakeServices } from '@test/fakes/FakeServices';
import { renderApp } from '@test/renderApp';
import { readSamplePhoto } from '@test/samplePhotos';
import { storeProject } from '@test/seededServices';
import { act, screen } from '@testing-library/react-native';

function getButtonLabels(): string[] {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

it('offers only Settings and New project on a fresh install', async () => {
  await renderApp();

  expect(getButtonLabels()).toEqual(['Settings', 'New project']);
});

it('offers Continue project when a project exists', async () => {
  const services = createFakeServices();
  await storeProject(services, createProject());

  await renderApp(services);

  expect(getButtonLabels()).toContain('Continue project');
});

it('offers Projects to a paid user', async () => {
  const { billing } = await renderApp();

  await act(async () => billing.setEntitlement('lifetime'));

  expect(await screen.findByRole('button', { name: 'Projects' })).toBeOnTheScreen();
});

it('offers the Shelf when it holds a photo', async () => {
  const { shareReceiver } = await renderApp();

  await act(() => shareReceiver.sharePhotos([readSamplePhoto('food-coffee.jpg')]));

  expect(await screen.findByRole('button', { name: 'Shelf, 1 photo' })).toBeOnTheScreen();
});
