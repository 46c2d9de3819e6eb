import { drawAsPicture } from '@shopify/react-native-skia';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { getMismatchRatio, type Pixels } from '@test/pixels';
import { loadWholeResources, readImagePixels, renderScene } from '@test/renderScene';
import { createSampleServices } from '@test/seededServices';
import { waitFor } from '@testing-library/react-native';
import { type ComponentProps, createElement } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { Frame } from '@/document/schema';
import { rasterizeImage } from '@/rendering/drawing';
import { Scene } from '@/rendering/Scene';
import type { LiveAdjustment, LiveFrame } from '@/rendering/sceneTypes';

const PHOTO = createPhotoFrame({ y: 0.4, width: 0.5, height: 0.5, borderWidth: 4 });
const OTHER_PHOTO = createPhotoFrame({ id: 'photo-2', y: 0.8, width: 0.4, height: 0.4 });
const TEXT = createTextFrame({ rotation: 20, mirrored: true });

async function renderOnScreen(liveProps: Partial<ComponentProps<typeof Scene>>): Promise<Pixels> {
  const document = createProject({ slideCount: 1, frames: [PHOTO, OTHER_PHOTO, TEXT] });
  const resources = await loadWholeResources(document, await createSampleServices());
  const scene = createElement(Scene, { document, resources, ...liveProps });
  const picture = await waitFor(() => drawAsPicture(scene));
  const size = { width: 1080, height: 1350 };
  return readImagePixels(rasterizeImage(size, (canvas) => canvas.drawPicture(picture)));
}

async function getExportMismatchRatio(pixels: Pixels, frames: Frame[]): Promise<number> {
  return getMismatchRatio(pixels, await renderScene(createProject({ slideCount: 1, frames })), 0);
}

function createLiveFrame(frame: Frame): LiveFrame {
  return { id: frame.id, frame: makeMutable(frame) };
}

it('draws the same pixels as export', async () => {
  const pixels = await renderOnScreen({});

  expect(await getExportMismatchRatio(pixels, [PHOTO, OTHER_PHOTO, TEXT])).toBe(0);
});

it('draws a live photo as it exports once committed', async () => {
  const movedPhoto = { ...PHOTO, x: 0.3, cropX: 0.6 };

  const pixels = await renderOnScreen({ liveFrame: createLiveFrame(movedPhoto) });

  expect(await getExportMismatchRatio(pixels, [movedPhoto, OTHER_PHOTO, TEXT])).toBe(0);
});

it('draws live text as it exports once committed', async () => {
  const resizedText = { ...TEXT, sizePt: 60, rotation: -10 };

  const pixels = await renderOnScreen({ liveFrame: createLiveFrame(resizedText) });

  expect(await getExportMismatchRatio(pixels, [PHOTO, OTHER_PHOTO, resizedText])).toBe(0);
});

it('applies a live adjustment to its own photo only', async () => {
  const adjustment = { frameId: PHOTO.id, values: { warmth: 40 } };

  const pixels = await renderOnScreen({
    liveAdjustment: makeMutable<LiveAdjustment | null>(adjustment),
  });

  expect(await getExportMismatchRatio(pixels, [{ ...PHOTO, warmth: 40 }, OTHER_PHOTO, TEXT])).toBe(
    0
  );
});
