import type { FakeServices } from '@test/fakes/FakeServices';
import { renderApp } from '@test/renderApp';
import { readSamplePhoto } from '@test/samplePhotos';
import { layOutLists, pressButton, pressByRole } from '@test/screenActions';
import { act, screen } from '@testing-library/react-native';
import type { PhotoAccess } from '@/services/PhotoLibrary';

export async function openPicker(
  services: FakeServices,
  access: PhotoAccess = 'full'
): Promise<void> {
  services.photoLibrary.setPhotoAccess(access);
  await renderApp(services);
  await pressButton('New project');
  await layOutLists();
}

export async function selectSharedPhoto(services: FakeServices): Promise<void> {
  await act(() => services.shareReceiver.sharePhotos([readSamplePhoto('food-coffee.jpg')]));
  await screen.findByRole('heading', { name: 'Shelf · 1' });
  await layOutLists();
  await pressByRole('checkbox', 'Shelf photo 1');
}
