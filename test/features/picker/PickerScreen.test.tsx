import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { openPicker, selectSharedPhoto } from '@test/features/picker/pickerActions';
import { findLibraryPhoto, pressPhotos } from '@test/photoGridActions';
import { CORRUPT_FILE } from '@test/samplePhotos';
import { layOutLists, pressButton, pressByRole } from '@test/screenActions';
import { createSampleServices } from '@test/seededServices';
import { screen, waitFor } from '@testing-library/react-native';
import { createRange } from '@/utils/createRange';

let services: FakeServices;

beforeEach(async () => {
  services = await createSampleServices();
});

describe('library states', () => {
  it('shows the photos after the first request is allowed', async () => {
    await openPicker(services, 'undetermined');

    await pressButton('Continue');

    expect(await findLibraryPhoto(0)).toBeOnTheScreen();
  });

  it('shows the photos after denied access is allowed in the settings', async () => {
    await openPicker(services, 'denied');

    await pressButton('Open settings');

    expect(await findLibraryPhoto(0)).toBeOnTheScreen();
  });

  it('shows only the permitted photos under limited access', async () => {
    await openPicker(services, 'limited');

    expect(await findLibraryPhoto(5)).toBeOnTheScreen();
    expect(screen.queryByTestId('library-photo-6')).toBeNull();
  });

  it('shows more photos after Select more', async () => {
    await openPicker(services, 'limited');

    await pressButton('Select more');

    expect(await findLibraryPhoto(6)).toBeOnTheScreen();
  });

  it('explains an empty library', async () => {
    services = createFakeServices();

    await openPicker(services);

    expect(screen.getByRole('heading', { name: 'No photos yet' })).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    jest.spyOn(services.photoLibrary, 'getPhotos').mockRejectedValueOnce(new Error('no cursor'));
    await openPicker(services);

    await pressButton('Try again');

    expect(await findLibraryPhoto(0)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('disables Build until a photo is selected', async () => {
    await openPicker(services);

    expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();
  });

  it('renumbers the rest when a photo is removed from the tray', async () => {
    await openPicker(services);
    await pressPhotos([2, 0, 1]);

    await pressButton('Remove number 1');

    expect(screen.getByRole('checkbox', { name: 'Photo 2, number 2' })).toBeChecked();
    expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  });

  it('blocks a 13th photo with a message', async () => {
    await openPicker(services);

    await pressPhotos(createRange(13));

    expect(screen.getByText(/That’s 12 photos/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Photo 13' })).not.toBeChecked();
  });

  it('keeps the selection in another album', async () => {
    await openPicker(services);
    await pressPhotos([4]);

    await pressButton('Album: Recents');
    await pressByRole('menuitem', 'People');
    await layOutLists();

    expect(await screen.findByRole('checkbox', { name: 'Photo 1, number 1' })).toBeChecked();
  });

  it('deselects a photo that is removed on the Shelf screen', async () => {
    await openPicker(services);
    await selectSharedPhoto(services);

    await pressButton('See all');
    await pressButton('Remove all');
    await pressButton('Back');

    expect(screen.getByText('0 of 12')).toBeOnTheScreen();
  });

  it('starts detection before Build', async () => {
    const detectSubjects = jest.spyOn(services.subjectDetector, 'detectSubjects');
    await openPicker(services);

    await pressPhotos([0]);

    await waitFor(() => expect(detectSubjects).toHaveBeenCalledTimes(1));
  });

  it('names a corrupt file as soon as it is selected', async () => {
    await services.photoLibrary.addLibraryPhotos([CORRUPT_FILE]);
    await openPicker(services);

    await pressPhotos([0]);

    expect(await screen.findByText(/^“broken.jpg” is damaged/)).toBeOnTheScreen();
  });

  it('deselects a corrupt file', async () => {
    await services.photoLibrary.addLibraryPhotos([CORRUPT_FILE]);
    await openPicker(services);

    await pressPhotos([0]);
    await screen.findByText(/is damaged/);

    expect(screen.getByText('0 of 12')).toBeOnTheScreen();
  });
});
