import { observablePrimitive, when } from '@legendapp/state';
import { createPhotoFrame, createProject } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import {
  addGeneratedPhoto,
  createQuadrantImage,
  createSolidImage,
  getQuadrantError,
} from '@test/generatedPhotos';
import { trackImages } from '@test/imageTracker';
import { decodePixels } from '@test/pixels';
import type { PhotoFrame, Project } from '@/document/schema';
import { getTotalByteCount } from '@/rendering/imageLayers';
import { getBitmapRequests } from '@/rendering/screenBitmaps';
import type { BitmapSnapshot } from '@/systems/bitmapSnapshot';
import { createFontStore } from '@/systems/fonts';
import { createImageStore, type ImageStore } from '@/systems/images';
import { renderProjectThumbnail } from '@/systems/renderProjectThumbnail';
import { createRange } from '@/utils/createRange';

interface BitmapView {
  snapshots: BitmapSnapshot[];
  waitUntilLoaded(): Promise<BitmapSnapshot>;
  unsubscribe(): void;
}

let services: FakeServices;
let images: ImageStore;
let project: Project;

async function createPhotoProject(fileName: string): Promise<Project> {
  const source = await addGeneratedPhoto(services, fileName, createQuadrantImage(800, 1000));
  return createProject({ frames: [createPhotoFrame(source)] });
}

function openView(document: Project, pixelsPerSlide: number): BitmapView {
  const snapshots: BitmapSnapshot[] = [];
  const isLoaded$ = observablePrimitive(false);
  const requests = getBitmapRequests(document, { pixelsPerSlide });
  const unsubscribe = images.subscribeToBitmaps(requests, (snapshot) => {
    snapshots.push(snapshot);
    isLoaded$.set(!snapshot.isLoading);
  });
  async function waitUntilLoaded(): Promise<BitmapSnapshot> {
    await when(isLoaded$);
    return snapshots[snapshots.length - 1];
  }
  return { snapshots, waitUntilLoaded, unsubscribe };
}

function getPhotoHeight(snapshot: BitmapSnapshot): number | undefined {
  return snapshot.bitmaps.get('photo-1')?.[0].image.height();
}

async function changeLibrary(applyChange: () => unknown): Promise<void> {
  const revision = images.libraryRevision$.peek();
  await applyChange();
  await when(() => images.libraryRevision$.get() > revision);
}

beforeEach(async () => {
  services = createFakeServices();
  project = await createPhotoProject('photo.jpg');
  images = createImageStore(services);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('getBitmapRequests', () => {
  const visibleSlideRange = { startIndex: 0, endIndex: 1 };

  function createLargeFrame(overrides: Partial<PhotoFrame>): PhotoFrame {
    return createPhotoFrame({ sourceWidth: 8000, sourceHeight: 6000, ...overrides });
  }

  it('asks for a small bitmap outside the visible slides', () => {
    const frames = [createLargeFrame({ x: 0.5 }), createLargeFrame({ x: 5.5 })];

    const requests = getBitmapRequests(createProject({ slideCount: 6, frames }), {
      pixelsPerSlide: 1080,
      visibleSlideRange,
    });

    expect(requests.map(({ region }) => region.clipRect.width)).toEqual([2048, 512]);
  });

  it('asks for the photos nearest to the visible slides first', () => {
    const frames = [0.5, 3.5, 6.5].map((x) => createPhotoFrame({ id: `photo-${x}`, x }));

    const requests = getBitmapRequests(createProject({ slideCount: 7, frames }), {
      pixelsPerSlide: 1080,
      visibleSlideRange: { startIndex: 6, endIndex: 6 },
    });

    expect(requests.map(({ layerId }) => layerId)).toEqual(['photo-6.5', 'photo-3.5', 'photo-0.5']);
  });

  it('adds the visible part of a very wide photo at screen resolution', () => {
    const frames = [createLargeFrame({ x: 3, width: 6 })];

    const requests = getBitmapRequests(createProject({ slideCount: 6, frames }), {
      pixelsPerSlide: 1080,
      visibleSlideRange,
    });

    expect(requests[1].region).toMatchObject({
      scaledSize: { width: 6144 },
      clipRect: { x: 0, width: 2572 },
    });
  });

  it('asks for no side above 4096 px at any zoom', () => {
    const frames = [createLargeFrame({ x: 1.5, width: 3 })];

    const requests = getBitmapRequests(createProject({ frames }), { pixelsPerSlide: 9000 });

    expect(Math.max(...requests.map(({ region }) => region.clipRect.width))).toBeLessThanOrEqual(
      4096
    );
  });

  it('asks for at most 128 MB', () => {
    const frames = createRange(12).map(() => createLargeFrame({ x: 1.5, width: 3 }));

    const requests = getBitmapRequests(createProject({ frames }), { pixelsPerSlide: 9000 });

    expect(getTotalByteCount(requests)).toBeLessThanOrEqual(128_000_000);
  });
});

it('shows the previous resolution until the next is decoded', async () => {
  const smallView = openView(project, 200);
  await smallView.waitUntilLoaded();

  smallView.unsubscribe();
  const largeView = openView(project, 800);
  await largeView.waitUntilLoaded();

  expect(largeView.snapshots.map(getPhotoHeight)).toEqual([256, 1000]);
});

it('decodes once for two views of similar size', async () => {
  const decodeRegion = jest.spyOn(services.photoDecoder, 'decodeRegion');

  await Promise.all([300, 400].map((width) => openView(project, width).waitUntilLoaded()));

  expect(decodeRegion).toHaveBeenCalledTimes(1);
});

describe('after fifty visits to other projects', () => {
  async function visitOtherProjects(): Promise<void> {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    for (const index of createRange(50)) {
      const view = openView(await createPhotoProject(`${index}.jpg`), 800);
      await view.waitUntilLoaded();
      view.unsubscribe();
    }
    await jest.runAllTimersAsync();
  }

  it('holds no more than the 32 MB of recently used bitmaps', async () => {
    const tracker = trackImages();

    await visitOtherProjects();

    expect(tracker.getLiveByteCount()).toBe(32_000_000);
  });

  it('has not disposed a bitmap that a view still shows', async () => {
    const snapshot = await openView(project, 800).waitUntilLoaded();

    await visitOtherProjects();

    expect(getPhotoHeight(snapshot)).toBe(1000);
  });
});

describe('after a library change', () => {
  let view: BitmapView;

  beforeEach(async () => {
    view = openView(project, 200);
    await view.waitUntilLoaded();
  });

  it('reports a deleted photo as not found', async () => {
    await changeLibrary(() => services.photoLibrary.removeLibraryPhoto('photo.jpg'));

    const { assetErrors } = await view.waitUntilLoaded();
    expect([...assetErrors]).toEqual([['library://photo.jpg', 'not-found']]);
  });

  it('shows the photo again when access returns', async () => {
    await changeLibrary(() => services.photoLibrary.setPhotoAccess('denied'));
    await view.waitUntilLoaded();

    await changeLibrary(() => services.photoLibrary.setPhotoAccess('full'));

    expect(getPhotoHeight(await view.waitUntilLoaded())).toBe(256);
  });

  it('decodes nothing again when another photo is added', async () => {
    const decodeRegion = jest.spyOn(services.photoDecoder, 'decodeRegion');

    await changeLibrary(() => createPhotoProject('unrelated.jpg'));
    await view.waitUntilLoaded();

    expect(decodeRegion).not.toHaveBeenCalled();
  });

  it('decodes an edited photo again', async () => {
    const decodeRegion = jest.spyOn(services.photoDecoder, 'decodeRegion');
    await addGeneratedPhoto(services, 'photo.jpg', createSolidImage(800, 1000, 'red'));

    await changeLibrary(() => createPhotoProject('unrelated.jpg'));
    await view.waitUntilLoaded();

    expect(decodeRegion).toHaveBeenCalledTimes(1);
  });
});

it('draws a thumbnail from the bitmap of an open view', async () => {
  await openView(project, 1080).waitUntilLoaded();
  const decodeRegion = jest.spyOn(services.photoDecoder, 'decodeRegion');

  await renderProjectThumbnail({ images, fonts: createFontStore(services) }, project);

  expect(decodeRegion).not.toHaveBeenCalled();
});

it('renders slide 1 as the project thumbnail', async () => {
  const jpegBytes = await renderProjectThumbnail(
    { images, fonts: createFontStore(services) },
    project
  );

  const rect = { x: 0, y: 0, width: 540, height: 675 };
  expect(getQuadrantError(await decodePixels(jpegBytes), rect)).toBeLessThanOrEqual(4);
});

it('rejects a project thumbnail that would show a placeholder', async () => {
  await services.photoLibrary.removeLibraryPhoto('photo.jpg');

  const thumbnail = renderProjectThumbnail({ images, fonts: createFontStore(services) }, project);

  await expect(thumbnail).rejects.toThrow('project has an unreadable image at slideIndex 0');
});
