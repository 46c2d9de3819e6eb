import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { addGeneratedPhoto, createQuadrantImage } from '@test/generatedPhotos';
import { trackImages } from '@test/imageTracker';
import { getMismatchRatio, type Pixels } from '@test/pixels';
import { loadWholeResources, readImagePixels, renderScene } from '@test/renderScene';
import { getSamplePath, getSampleSource } from '@test/samplePhotos';
import { createSampleServices } from '@test/seededServices';
import sharp from 'sharp';
import type { Project } from '@/document/schema';
import { renderSceneImage } from '@/rendering/renderSceneImage';
import { getFullSlideRange } from '@/rendering/slideRange';
import { createRange } from '@/utils/createRange';

let services: FakeServices;

beforeEach(async () => {
  services = await createSampleServices();
});

afterEach(() => jest.restoreAllMocks());

/** Renders every slide at once from whole images, with no region and no culling. */
async function renderWideImage(document: Project): Promise<Pixels> {
  const view = {
    document,
    range: getFullSlideRange(document),
    widthPx: document.slideCount * 1080,
  };
  return readImagePixels(renderSceneImage(view, await loadWholeResources(document, services)));
}

describe('joined slides', () => {
  it('match one wide render within 1/255 inside a photo that is decoded in parts', async () => {
    const image = sharp(getSamplePath('city-street.jpg')).resize(6100, 1700);
    const source = await addGeneratedPhoto(services, 'wide.jpg', image);
    const frames = [createPhotoFrame({ ...source, x: 2.5, width: 5, mirrored: true })];
    const project = createProject({ slideCount: 5, frames });

    const joined = await renderScene(project, services);

    expect(getMismatchRatio(joined, await renderWideImage(project), 1)).toBe(0);
  });

  it('match one wide render in 99.9% of pixels with rotation, shadow, blur and text', async () => {
    const source = getSampleSource('city-street.jpg');
    const style = { borderWidth: 8, cornerRadius: 12, shadowIntensity: 80, mirrored: true };
    const project = createProject({
      background: { ...source, type: 'photo', value: source.assetRef, blur: 50 },
      frames: [
        createPhotoFrame({ ...source, ...style, x: 1, width: 1.6, height: 1.2, rotation: 17 }),
        createPhotoFrame({ ...style, id: 'by-divider', x: 2.26, width: 0.5, height: 0.5 }),
        createTextFrame({ x: 2, y: 0.2, rotation: -8, outlineWidth: 3 }),
      ],
    });

    const joined = await renderScene(project, services);

    expect(getMismatchRatio(joined, await renderWideImage(project), 1)).toBeLessThan(0.001);
  });
});

describe('decoded pixels', () => {
  it('stay under 64 MB for twelve 48 MP photos across 20 story slides', async () => {
    const source = await addGeneratedPhoto(services, '48mp.jpg', createQuadrantImage(8000, 6000));
    const width = 20 / 12;
    const frames = createRange(12).map((index) =>
      createPhotoFrame({
        ...source,
        id: `photo-${index}`,
        x: (index + 0.5) * width,
        y: 8 / 9,
        width,
        height: 16 / 9,
      })
    );
    const tracker = trackImages();

    await renderScene(createProject({ format: 'story', slideCount: 20, frames }), services);

    expect(tracker.getPeakByteCount()).toBeLessThanOrEqual(64_000_000);
  });

  it('stay under 64 MB for one photo across 20 story slides', async () => {
    const source = await addGeneratedPhoto(services, 'long.jpg', createQuadrantImage(21_600, 1920));
    const frames = [createPhotoFrame({ ...source, x: 10, y: 8 / 9, width: 20, height: 16 / 9 })];
    const tracker = trackImages();

    await renderScene(createProject({ format: 'story', slideCount: 20, frames }), services);

    expect(tracker.getPeakByteCount()).toBeLessThanOrEqual(64_000_000);
  });

  it('are all disposed after the last slide', async () => {
    const tracker = trackImages();

    await renderScene(createProject({ frames: [createPhotoFrame({ x: 1 })] }), services);

    expect(tracker.getPeakByteCount()).toBeGreaterThan(0);
    expect(tracker.getLiveByteCount()).toBe(0);
  });
});
