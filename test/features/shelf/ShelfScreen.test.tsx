import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { openFromSettings } from '@test/renderApp';
import { readSamplePhoto } from '@test/samplePhotos';
import { layOutLists, pressButton } from '@test/screenActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

let services: FakeServices;

async function fireCellEvent(eventName: string, event?: object): Promise<void> {
  const cell = await screen.findByRole('checkbox', { name: 'Shelf photo 1' });
  await act(async () => fireEvent(cell, eventName, event));
}

beforeEach(async () => {
  services = createFakeServices();
  services.photoLibrary.setPhotoAccess('denied');
  await services.shareReceiver.sharePhotos(
    ['food-coffee.jpg', 'travel-lake.jpg'].map(readSamplePhoto)
  );
  await openFromSettings('Shelf', services);
  await screen.findByText('2 photos added to your Shelf.');
  await screen.findByTestId('screen-grid');
  await layOutLists();
});

it('shows the photos of a cold-start share, without library access', async () => {
  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

it('removes a photo on a long press', async () => {
  await fireCellEvent('longPress');

  expect(screen.getByText('1 photo from other apps')).toBeOnTheScreen();
});

it('removes a photo through the screen reader action', async () => {
  await fireCellEvent('accessibilityAction', { nativeEvent: { actionName: 'remove' } });

  expect(screen.getByText('1 photo from other apps')).toBeOnTheScreen();
});

it('restores removed photos on Undo', async () => {
  await pressButton('Remove all');

  await pressButton('Undo');

  expect(screen.getByText('2 photos from other apps')).toBeOnTheScreen();
});

it('explains sharing once it is empty', async () => {
  await pressButton('Remove all');

  expect(screen.getByText(/tap Share on a photo and choose Frieze/)).toBeOnTheScreen();
});

it('deletes the removed files when the screen closes', async () => {
  await pressButton('Remove all');

  await pressButton('Back');

  await waitFor(() => expect(services.fileStorage.getPaths()).toEqual([]));
});

it('hides Undo when the screen closes', async () => {
  await pressButton('Remove all');

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
