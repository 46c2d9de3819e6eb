import { createPhotoFrame, createProject, createStickerFrame } from '@test/builders';
import { selectFrame, waitForStoredProject } from '@test/editorActions';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { silenceWarnings } from '@test/silenceWarnings';
import { screen } from '@testing-library/react-native';
import { createRange } from '@/utils/createRange';

const PROJECT = createProject({
  frames: [
    createPhotoFrame({ id: 'back', width: 0.5, height: 0.5 }),
    createPhotoFrame({ id: 'middle', width: 0.4, height: 0.4 }),
    createStickerFrame({ id: 'front' }),
  ],
});

// A project with an unreadable image gets no thumbnail, which logs a warning.
beforeEach(silenceWarnings);

it.each([
  ['Mirror', [{}, { id: 'middle', mirrored: true }, {}]],
  ['Bring forward', [{ id: 'back' }, { id: 'front' }, { id: 'middle' }]],
  ['Send backward', [{ id: 'middle' }, { id: 'back' }, { id: 'front' }]],
  ['Fill slide', [{}, { id: 'middle', width: 1, height: 1.25 }, {}]],
  ['Span all slides', [{ id: 'middle', width: 3, height: 1.25 }, {}, {}]],
])('applies %s from the More menu', async (itemLabel, expectedFrames) => {
  const services = await renderEditor(PROJECT);
  await selectFrame('middle');

  await pressButton('More');
  await pressByRole('menuitem', itemLabel);

  await waitForStoredProject(services, { frames: expectedFrames });
});

it('duplicates the selected frame', async () => {
  await renderEditor(PROJECT);
  await selectFrame('middle');

  await pressButton('Duplicate');

  expect(screen.getAllByTestId(/^frame-/)).toHaveLength(4);
});

it('explains why a 12-photo project cannot duplicate a photo', async () => {
  const frames = createRange(12).map((index) => createPhotoFrame({ id: `photo-${index}` }));
  await renderEditor(createProject({ frames }));
  await selectFrame('photo-0');

  await pressButton('Duplicate');

  expect(
    screen.getByText('That’s 12 photos, the most a project holds. Remove one to choose another.')
  ).toBeOnTheScreen();
});

it('deletes the selected frame', async () => {
  await renderEditor(PROJECT);
  await selectFrame('middle');

  await pressButton('Delete');

  expect(screen.queryByTestId('frame-middle')).toBeNull();
});

it('offers no Crop for a sticker', async () => {
  await renderEditor(PROJECT);

  await selectFrame('front');

  expect(screen.queryByRole('button', { name: 'Crop' })).toBeNull();
});
