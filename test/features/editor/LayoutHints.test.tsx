import { createPhotoFrame, createPhotoSource, createProject } from '@test/builders';
import { selectFrame } from '@test/editorActions';
import { addFaces, buildFromSources, buildLandscapes } from '@test/layout/layoutBuilders';
import { renderEditor } from '@test/renderApp';
import { getSampleSource } from '@test/samplePhotos';
import { pressButton } from '@test/screenActions';
import { screen } from '@testing-library/react-native';
import { changeFormat } from '@/document/formatEdits';
import type { Project } from '@/document/schema';
import { setMargin } from '@/layout/gapEdits';

const OFFER = 'Show the whole panorama?';
const FACE_HINT = 'A face is split between slides 1 and 2. Drag its photo to one side.';

function buildPanorama(): Project {
  return buildFromSources([getSampleSource('panorama-sunset.jpg')]);
}

/** The face is 0.15 slide widths wide and centered on `x`. */
function createFaceProject(x: number): Project {
  const faceBoxes = [{ x: 0.4, y: 0.3, w: 0.2, h: 0.3 }];
  return createProject({ frames: [createPhotoFrame({ x, width: 0.75, height: 0.5, faceBoxes })] });
}

/** A duplicate lies 0.05 slide widths to the right of its original. */
async function duplicateFaceOntoDivider(): Promise<void> {
  await renderEditor(createFaceProject(0.92));
  await selectFrame('photo-1');
  await pressButton('Duplicate');
}

describe('whole panorama offer', () => {
  it('adds the slides that the panorama needs in one press', async () => {
    await renderEditor(buildPanorama());

    await pressButton('Use 4 slides');

    expect(screen.getByText('4 slides · 4:5')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await renderEditor(buildPanorama());

    await pressButton('Dismiss');

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it('is absent when three slides show the whole width', async () => {
    await renderEditor(buildLandscapes(1));

    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

describe('close-up offer', () => {
  it('drops the slides that the photo does not fill', async () => {
    const faceBoxes = [{ x: 0.3, y: 0.05, w: 0.4, h: 0.9 }];
    await renderEditor(buildFromSources([addFaces(createPhotoSource(), faceBoxes)]));

    await pressButton('Use 1 slide');

    expect(screen.getByText('1 slide · 4:5')).toBeOnTheScreen();
  });

  it.each([0, 17])('is absent when the photo spans every slide with margin %d', async (margin) => {
    await renderEditor(setMargin(buildLandscapes(1), margin));

    expect(screen.queryByText('This close-up suits fewer slides.')).toBeNull();
  });
});

it('offers fewer slides when a row of faces leaves no room for a divider', async () => {
  const faceBoxes = [0, 1, 2, 3].map((index) => ({ x: 0.02 + index / 4, y: 0.4, w: 0.21, h: 0.2 }));
  await renderEditor(buildFromSources([addFaces(createPhotoSource(), faceBoxes)]));

  await pressButton('Use 2 slides');

  expect(screen.getByText('2 slides · 4:5')).toBeOnTheScreen();
});

describe('refit offer', () => {
  const REFIT_OFFER = 'A face no longer fits its frame.';
  const faceBoxes = [0.02, 0.88].map((x) => ({ x, y: 0.4, w: 0.1, h: 0.15 }));
  const wall = buildFromSources(Array(4).fill(addFaces(createPhotoSource(), faceBoxes)));

  it('is absent after Build', async () => {
    await renderEditor(wall);

    expect(screen.queryByText(REFIT_OFFER)).toBeNull();
  });

  it('fits the faces that a format switch cut', async () => {
    await renderEditor(changeFormat(wall, 'story'));

    await pressButton('Refit layout');

    expect(screen.queryByText(REFIT_OFFER)).toBeNull();
  });
});

describe('face hint', () => {
  it('names the slides when an edit puts a face on a divider', async () => {
    await duplicateFaceOntoDivider();

    expect(screen.getByText(FACE_HINT)).toBeOnTheScreen();
  });

  it.each(['Dismiss', 'Undo'])('disappears on %s', async (buttonName) => {
    await duplicateFaceOntoDivider();

    await pressButton(buttonName);

    expect(screen.queryByText(FACE_HINT)).toBeNull();
  });

  it('is absent for a face that was on a divider when the editor opened', async () => {
    await renderEditor(createFaceProject(1));

    expect(screen.queryByText(FACE_HINT)).toBeNull();
  });
});
