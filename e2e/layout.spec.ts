import { expect, type Page } from '@playwright/test';
import { isCutByFrame } from '@test/layout/faceChecks';
import { buildLandscapes } from '@test/layout/layoutBuilders';
import { getPhotoFrames } from '@/document/photoFrame';
import type { PhotoFrame } from '@/document/schema';
import { getButton, openProject, readStoredProject } from './support/app';
import { test } from './support/fixtures';
import { buildFromSamples, openLayoutPanel } from './support/layout';
import { dragSlider } from './support/touch';

const FACE_PHOTO = 'people-face-left-edge.jpg';
/** Model-labelled from the photo itself, so that it does not depend on the detector. */
const FACE_BOX = { x: 0.02, y: 0.33, w: 0.52, h: 0.52 };
const SELECTIONS = [
  { title: 'alone', fileNames: [FACE_PHOTO] },
  { title: 'in a strip', fileNames: ['travel-bridge.jpg', FACE_PHOTO, 'travel-beach-cliff.jpg'] },
  {
    title: 'in a wall',
    fileNames: [
      'travel-bridge.jpg',
      'travel-beach-cliff.jpg',
      FACE_PHOTO,
      'city-street.jpg',
      'nature-dahlia.jpg',
    ],
  },
];

async function readFaceFrame(page: Page): Promise<PhotoFrame> {
  const frames = getPhotoFrames(await readStoredProject(page));
  return frames.filter(({ assetRef }) => assetRef.endsWith(FACE_PHOTO))[0];
}

for (const format of ['carousel', 'story'] as const) {
  for (const { title, fileNames } of SELECTIONS) {
    test(`a face at the left edge is whole ${title} (${format})`, async ({ page }) => {
      await buildFromSamples(page, fileNames, format);

      const frame = await readFaceFrame(page);
      const cutFaces = [FACE_BOX, ...frame.faceBoxes].filter((face) => isCutByFrame(frame, face));
      expect(frame.faceBoxes).toHaveLength(1);
      expect(cutFaces).toEqual([]);
    });
  }
}

test('a drag of Spacing is one undo entry', async ({ page }) => {
  await openProject(page, buildLandscapes(4));
  await openLayoutPanel(page);
  const slider = page.getByRole('slider', { name: 'Spacing' });
  await dragSlider(page, 'Spacing', 0.7);
  await expect(slider).not.toHaveAttribute('aria-valuenow', '4');

  await getButton(page, 'Undo').click();

  await expect(slider).toHaveAttribute('aria-valuenow', '4');
});
