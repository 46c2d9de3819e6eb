import { createProject } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { findLibraryPhoto, layOutLists, pressPhotos } from '@test/photoGridActions';
import {
  createSampleServices,
  pressButton,
  pressByRole,
  readStoredProject,
  renderApp,
  storeProject,
} from '@test/renderApp';
import { readSamplePhoto } from '@test/samplePhotos';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Project } from '@/document/schema';
import { getDefaultProjectName } from '@/features/picker/getDefaultProjectName';
import type { PhotoAccess } from '@/services/PhotoLibrary';
import { createRange } from '@/utils/createRange';

const CORRUPT_FILE = { fileName: 'broken.jpg', bytes: new Uint8Array([1, 2, 3]) };

let services: FakeServices;

beforeEach(async () => {
  services = await createSampleServices();
});

async function openPicker(access: PhotoAccess = 'full'): Promise<void> {
  services.photoLibrary.setPhotoAccess(access);
  await renderApp(services);
  await pressButton('New project');
  await layOutLists();
}

async function selectSharedPhoto(): Promise<void> {
  await act(() => services.shareReceiver.sharePhotos([readSamplePhoto('food-coffee.jpg')]));
  await screen.findByRole('heading', { name: 'Shelf · 1' });
  await layOutLists();
  await pressByRole('checkbox', 'Shelf photo 1');
}

async function readStoredProjects(): Promise<Project[]> {
  const keys = await services.keyValueStorage.getAllKeys();
  const ids = keys.flatMap((key) => key.match(/^project:(.+)/)?.[1] ?? []);
  return Promise.all(ids.map((id) => readStoredProject(services, id)));
}

async function waitForEditor(): Promise<void> {
  await screen.findByRole('button', { name: 'Undo' });
}

/** Delays every detection until the returned function is called. */
function blockDetection(): () => void {
  let unblockDetection = (): void => {};
  jest.spyOn(services.subjectDetector, 'detectSubjects').mockReturnValue(
    new Promise((resolve) => {
      unblockDetection = () => resolve({ faceBoxes: [], salientBox: null });
    })
  );
  return unblockDetection;
}

describe('library states', () => {
  it('shows the photos after the first request is allowed', async () => {
    await openPicker('undetermined');

    await pressButton('Continue');

    expect(await findLibraryPhoto(0)).toBeOnTheScreen();
  });

  it('shows the photos after denied access is allowed in the settings', async () => {
    await openPicker('denied');

    await pressButton('Open settings');

    expect(await findLibraryPhoto(0)).toBeOnTheScreen();
  });

  it('shows more photos after Select more', async () => {
    await openPicker('limited');
    expect(screen.queryByTestId('library-photo-6')).toBeNull();

    await pressButton('Select more');

    expect(await findLibraryPhoto(6)).toBeOnTheScreen();
  });

  it('explains an empty library', async () => {
    services = createFakeServices();

    await openPicker();

    expect(screen.getByRole('heading', { name: 'No photos yet' })).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    jest.spyOn(services.photoLibrary, 'getPhotos').mockRejectedValueOnce(new Error('no cursor'));
    await openPicker();

    await pressButton('Try again');

    expect(await findLibraryPhoto(0)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('disables Build until a photo is selected', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();
  });

  it('renumbers the rest when a photo is removed from the tray', async () => {
    await openPicker();
    await pressPhotos([2, 0, 1]);

    await pressButton('Remove number 1');

    expect(screen.getByRole('checkbox', { name: 'Photo 2, number 2' })).toBeChecked();
    expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  });

  it('blocks a 13th photo with a message', async () => {
    await openPicker();

    await pressPhotos(createRange(13));

    expect(screen.getByText(/That’s 12 photos/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Photo 13' })).not.toBeChecked();
  });

  it('keeps the selection in another album', async () => {
    await openPicker();
    await pressPhotos([4]);

    await pressButton('Album: Recents');
    await pressByRole('menuitem', 'People');
    await layOutLists();

    expect(await screen.findByRole('checkbox', { name: 'Photo 1, number 1' })).toBeChecked();
  });

  it('deselects a photo that is removed on the Shelf screen', async () => {
    await openPicker();
    await selectSharedPhoto();

    await pressButton('See all');
    await pressButton('Remove all');
    await pressButton('Back');

    expect(screen.getByText('0 of 12')).toBeOnTheScreen();
  });

  it('starts detection before Build', async () => {
    const detectSubjects = jest.spyOn(services.subjectDetector, 'detectSubjects');
    await openPicker();

    await pressPhotos([0]);

    await waitFor(() => expect(detectSubjects).toHaveBeenCalledTimes(1));
  });

  it('names a corrupt file as soon as it is selected', async () => {
    await services.photoLibrary.addLibraryPhotos([CORRUPT_FILE]);
    await openPicker();

    await pressPhotos([0]);

    expect(await screen.findByText(/^“broken.jpg” is damaged/)).toBeOnTheScreen();
  });
});

describe('Build', () => {
  it('uses the chosen format', async () => {
    await openPicker();
    await pressPhotos([0, 1]);

    await pressByRole('radio', 'Story 9:16');
    await pressButton('Build');

    expect(await screen.findByText('3 slides · 9:16')).toBeOnTheScreen();
  });

  it('stores the detected faces', async () => {
    const faceBoxes = [{ x: 0.25, y: 0.25, w: 0.125, h: 0.25 }];
    services.subjectDetector.setSubjects('travel-beach-cliff.jpg', { faceBoxes, salientBox: null });
    await openPicker();
    await pressPhotos([0]);

    await pressButton('Build');
    await waitForEditor();

    expect(await readStoredProjects()).toMatchObject([{ frames: [{ faceBoxes }] }]);
  });

  it('stays open when no selected photo is usable', async () => {
    await openPicker();
    await pressPhotos([0]);
    await act(() => services.photoLibrary.removeLibraryPhoto('travel-beach-cliff.jpg'));

    await pressButton('Build');

    expect(
      screen.getByText('“travel-beach-cliff.jpg” is no longer on this device.')
    ).toBeOnTheScreen();
    expect(await readStoredProjects()).toEqual([]);
  });

  it('shows progress while detection runs', async () => {
    const unblockDetection = blockDetection();
    await openPicker();
    await pressPhotos([0]);

    await pressButton('Build');

    expect(screen.getByRole('progressbar', { name: 'Build progress' })).toBeOnTheScreen();
    unblockDetection();
    await waitForEditor();
  });

  it('stores one project after a double tap', async () => {
    services.billing.setEntitlement('yearly');
    await openPicker();
    await pressPhotos([0]);
    const buildButton = screen.getByRole('button', { name: 'Build' });

    await act(async () => {
      fireEvent.press(buildButton);
      fireEvent.press(buildButton);
    });
    await waitForEditor();

    expect(await readStoredProjects()).toHaveLength(1);
  });

  it('names a corrupt file and lays out the rest', async () => {
    await services.photoLibrary.addLibraryPhotos([CORRUPT_FILE]);
    await openPicker();
    await pressPhotos([0, 1, 2]);

    await pressButton('Build');

    expect(await screen.findByText(/“broken.jpg” is damaged.*laid out the rest/)).toBeOnTheScreen();
    expect((await readStoredProjects())[0].frames).toHaveLength(2);
  });

  it('builds from the shelf while library access is denied', async () => {
    await openPicker('denied');
    await selectSharedPhoto();

    await pressButton('Build');

    expect(await screen.findByText('3 slides · 4:5')).toBeOnTheScreen();
  });

  it.each([
    [[], 'January 9'],
    [['January 9', 'January 9 (2)'], 'January 9 (3)'],
  ])('names a project beside %j "%s"', (existingNames, expectedName) => {
    expect(getDefaultProjectName(new Date(2027, 0, 9), existingNames)).toBe(expectedName);
  });
});

describe('a free user with a project', () => {
  beforeEach(async () => {
    await storeProject(services, createProject({ id: 'old', slideCount: 7 }));
    await openPicker();
    await pressPhotos([0]);
    await pressButton('Build');
  });

  it('keeps only the new project after Replace', async () => {
    await pressButton('Replace');
    await waitForEditor();

    expect(await readStoredProjects()).toMatchObject([{ slideCount: 3 }]);
  });

  it('keeps the project and the selection after Cancel', async () => {
    await pressButton('Cancel');

    expect(await readStoredProjects()).toMatchObject([{ id: 'old' }]);
    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  it('opens the paywall from Unlock', async () => {
    await pressButton('Unlock');

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('loses nothing when storage is full', async () => {
    services.keyValueStorage.setFull(true);

    await pressButton('Replace');

    expect(await screen.findByText(/There isn’t enough space to build/)).toBeOnTheScreen();
    expect(await readStoredProjects()).toMatchObject([{ id: 'old' }]);
    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  it('keeps the project when the Picker closes during the build', async () => {
    jest
      .spyOn(services.photoDecoder, 'getInfo')
      .mockResolvedValue({ width: 4, height: 3, byteCount: 1 });
    const unblockDetection = blockDetection();
    await pressButton('Replace');

    await pressButton('Close');
    await act(async () => unblockDetection());

    expect(await readStoredProjects()).toMatchObject([{ id: 'old' }]);
  });
});
