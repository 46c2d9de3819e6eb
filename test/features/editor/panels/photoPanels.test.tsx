import { createPhotoFrame, createProject } from '@test/builders';
import { selectFrame, waitForStoredProject } from '@test/editorActions';
import { pressPhotos } from '@test/photoGridActions';
import { renderEditor } from '@test/renderApp';
import { CORRUPT_FILE } from '@test/samplePhotos';
import { pressButton } from '@test/screenActions';
import { createSampleServices } from '@test/seededServices';
import { screen, waitFor } from '@testing-library/react-native';
import { createRange } from '@/utils/createRange';

const FULL_PROJECT = createProject({
  frames: createRange(12).map((index) => createPhotoFrame({ id: `photo-${index}` })),
});

describe('Add photo', () => {
  it('adds the tapped photo and selects it', async () => {
    await renderEditor(createProject());
    await pressButton('Add photo');

    await pressPhotos([1]);

    expect(
      await screen.findByRole('button', { name: 'Photo 1, slide 1, selected' })
    ).toBeOnTheScreen();
  });

  it('adds it to the visible slide', async () => {
    await renderEditor(createProject());
    await pressButton('Go to slide 3');
    await pressButton('Add photo');

    await pressPhotos([1]);

    expect(await screen.findByRole('button', { name: /^Photo 1, slide 3/ })).toBeOnTheScreen();
  });

  it('reports a photo that arrives after a later edit', async () => {
    const { subjectDetector } = await renderEditor(createProject());
    let finishDetection = (): void => {};
    subjectDetector.detectSubjects = () =>
      new Promise((resolve) => {
        finishDetection = () => resolve({ faceBoxes: [], salientBox: null });
      });
    const detectSubjects = jest.spyOn(subjectDetector, 'detectSubjects');
    await pressButton('Add photo');
    await pressPhotos([1]);
    await waitFor(() => expect(detectSubjects).toHaveBeenCalled());
    await pressButton('Done');
    await pressButton('Add slide');

    finishDetection();

    expect(await screen.findByText(/Choose it again/)).toBeOnTheScreen();
  });

  it('shows a message instead of the grid at the limit', async () => {
    await renderEditor(FULL_PROJECT);

    await pressButton('Add photo');

    expect(screen.getByRole('heading', { name: '12 of 12 photos' })).toBeOnTheScreen();
    expect(screen.queryByTestId('library-photo-0')).toBeNull();
  });

  it('names a corrupt file and stays open', async () => {
    const services = await createSampleServices();
    await services.photoLibrary.addLibraryPhotos([CORRUPT_FILE]);
    await renderEditor(createProject(), services);
    await pressButton('Add photo');

    await pressPhotos([0]);

    expect(await screen.findByText(/“broken.jpg” is damaged/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Add photo' })).toBeOnTheScreen();
  });

  it('offers the settings while access is denied', async () => {
    const services = await createSampleServices();
    services.photoLibrary.setPhotoAccess('denied');
    await renderEditor(createProject(), services);

    await pressButton('Add photo');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('Replace photo', () => {
  it('keeps the geometry and adjustments of the frame', async () => {
    const frame = createPhotoFrame({ width: 0.5, rotation: 10, warmth: 20 });
    const services = await renderEditor(createProject({ frames: [frame] }));
    await selectFrame('photo-1');
    await pressButton('Replace');

    await pressPhotos([1]);

    await waitForStoredProject(services, {
      frames: [{ assetRef: 'library://travel-bridge.jpg', width: 0.5, rotation: 10, warmth: 20 }],
    });
  });

  it('closes when Undo removes the frame', async () => {
    await renderEditor(createProject({ frames: [createPhotoFrame()] }));
    await selectFrame('photo-1');
    await pressButton('Duplicate');
    await pressButton('Replace');

    await pressButton('Undo');

    expect(screen.queryByRole('heading', { name: 'Replace photo' })).toBeNull();
  });
});
