import { createPhotoFrame, createPhotoSource, createProject } from '@test/builders';
import { selectFrame } from '@test/canvasActions';
import { pressPhotos } from '@test/photoGridActions';
import {
  createSampleServices,
  pressButton,
  readStoredProject,
  renderEditor,
} from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { dropPhoto } from '@/document/dropPhoto';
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

  it('shows a message instead of the grid at the limit', async () => {
    await renderEditor(FULL_PROJECT);

    await pressButton('Add photo');

    expect(screen.getByRole('heading', { name: '12 of 12 photos' })).toBeOnTheScreen();
    expect(screen.queryByTestId('library-photo-0')).toBeNull();
  });

  it('names a corrupt file and stays open', async () => {
    const services = await createSampleServices();
    await services.photoLibrary.addLibraryPhotos([
      { fileName: 'broken.jpg', bytes: new Uint8Array(3) },
    ]);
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

describe('dropPhoto', () => {
  const source = createPhotoSource({ sourceWidth: 1000, sourceHeight: 1000 });

  it('centers the frame on the point', () => {
    const project = dropPhoto(createProject(), 'dropped', source, { x: 2, y: 0.5 });

    expect(project.frames).toMatchObject([{ id: 'dropped', x: 2, y: 0.5 }]);
  });

  it('keeps a frame dropped in a corner inside the canvas', () => {
    const [frame] = dropPhoto(createProject(), 'dropped', source, { x: 3, y: 0 }).frames;

    expect(frame.x).toBeCloseTo(2.65);
    expect(frame.y).toBeCloseTo(0.35);
  });

  it('adds nothing at the limit', () => {
    expect(dropPhoto(FULL_PROJECT, 'dropped', source, { x: 2, y: 0.5 })).toBe(FULL_PROJECT);
  });
});

describe('Replace photo', () => {
  it('keeps the geometry and adjustments of the frame', async () => {
    const frame = createPhotoFrame({ width: 0.5, rotation: 10, warmth: 20 });
    const services = await renderEditor(createProject({ frames: [frame] }));
    await selectFrame('photo-1');
    await pressButton('Replace');

    await pressPhotos([1]);

    await waitFor(async () =>
      expect((await readStoredProject(services, 'project-1')).frames).toMatchObject([
        { assetRef: 'library://travel-bridge.jpg', width: 0.5, rotation: 10, warmth: 20 },
      ])
    );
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
