import { createProject } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { openPicker, selectSharedPhoto } from '@test/features/picker/pickerActions';
import { pressPhotos } from '@test/photoGridActions';
import { waitForEditor } from '@test/renderApp';
import { CORRUPT_FILE } from '@test/samplePhotos';
import { pressButton, pressByRole } from '@test/screenActions';
import { createSampleServices, readStoredProject, storeProject } from '@test/seededServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Project } from '@/document/schema';
import { getDefaultProjectName } from '@/features/picker/getDefaultProjectName';
import { ServiceError } from '@/services/ServiceError';

let services: FakeServices;

beforeEach(async () => {
  services = await createSampleServices();
});

async function readStoredProjects(): Promise<Project[]> {
  const keys = await services.keyValueStorage.getAllKeys();
  const ids = keys.flatMap((key) => key.match(/^project:(.+)/)?.[1] ?? []);
  return Promise.all(ids.map((id) => readStoredProject(services, id)));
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

describe('Build', () => {
  it('uses the chosen format', async () => {
    await openPicker(services);
    await pressPhotos([0, 1]);

    await pressByRole('radio', 'Story 9:16');
    await pressButton('Build');

    expect(await screen.findByText('3 slides · 9:16')).toBeOnTheScreen();
  });

  it('stores the detected faces', async () => {
    const faceBoxes = [{ x: 0.25, y: 0.25, w: 0.125, h: 0.25 }];
    services.subjectDetector.setSubjects('travel-beach-cliff.jpg', { faceBoxes, salientBox: null });
    await openPicker(services);
    await pressPhotos([0]);

    await pressButton('Build');
    await waitForEditor();

    expect(await readStoredProjects()).toMatchObject([{ frames: [{ faceBoxes }] }]);
  });

  it('stays open when no selected photo is usable', async () => {
    await openPicker(services);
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
    await openPicker(services);
    await pressPhotos([0]);

    await pressButton('Build');

    expect(screen.getByRole('progressbar', { name: 'Build progress' })).toBeOnTheScreen();
    unblockDetection();
    await waitForEditor();
  });

  it('stores one project after a double tap', async () => {
    services.billing.setEntitlement('yearly');
    await openPicker(services);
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
    await openPicker(services);
    await pressPhotos([0, 1, 2]);

    await pressButton('Build');

    await waitForEditor();
    expect(screen.getByText(/“broken.jpg” is damaged/)).toBeOnTheScreen();
    expect((await readStoredProjects())[0].frames).toHaveLength(2);
  });

  it('names a photo that fails at Build', async () => {
    await openPicker(services);
    await pressPhotos([0, 1]);
    const error = new ServiceError('not-found', 'the photo was deleted');
    jest.spyOn(services.photoDecoder, 'getInfo').mockRejectedValueOnce(error);

    await pressButton('Build');

    expect(
      await screen.findByText(/no longer on this device.*laid out the rest/)
    ).toBeOnTheScreen();
  });

  it('builds from the shelf while library access is denied', async () => {
    await openPicker(services, 'denied');
    await selectSharedPhoto(services);

    await pressButton('Build');

    expect(await screen.findByText('3 slides · 4:5')).toBeOnTheScreen();
  });
});

describe('a free user with a project', () => {
  beforeEach(async () => {
    await storeProject(services, createProject({ id: 'old', slideCount: 7 }));
    await openPicker(services);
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

describe('getDefaultProjectName', () => {
  it.each([
    [[], 'January 9'],
    [['January 9', 'January 9 (2)'], 'January 9 (3)'],
  ])('for existingNames %j returns "%s"', (existingNames, expectedName) => {
    expect(getDefaultProjectName(new Date(2027, 0, 9), existingNames)).toBe(expectedName);
  });
});
