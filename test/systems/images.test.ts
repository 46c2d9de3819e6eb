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
import type { Project } from '@/document/schema';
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

describe('after opening 50 other projects', () => {
  async function openOtherProjects(): Promise<void> {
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

    await openOtherProjects();

    expect(tracker.getLiveByteCount()).toBe(32_000_000);
  });

  it('has not disposed a bitmap that a view still shows', async () => {
    const snapshot = await openView(project, 800).waitUntilLoaded();

    await openOtherProjects();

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

it('reports a photo that is deleted while it decodes', async () => {
  const { decodeRegion } = services.photoDecoder;
  jest
    .spyOn(services.photoDecoder, 'decodeRegion')
    .mockImplementationOnce(async (...parameters) => {
      const pixels = await decodeRegion(...parameters);
      await changeLibrary(() => services.photoLibrary.removeLibraryPhoto('photo.jpg'));
      return pixels;
    });

  const { assetErrors } = await openView(project, 200).waitUntilLoaded();

  expect([...assetErrors]).toEqual([['library://photo.jpg', 'not-found']]);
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
