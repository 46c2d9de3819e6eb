import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { createPhotoFrame, createProject } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { addGeneratedPhoto, createQuadrantImage } from '@test/generatedPhotos';
import { trackImages } from '@test/imageTracker';
import { waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import type { Project } from '@/document/schema';
import { ServiceError } from '@/services/ServiceError';
import { createSystems, type Systems } from '@/systems/createSystems';
import { createSaveSession, type SaveSession } from '@/systems/saveSession';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

let services: FakeServices;
let systems: Systems;
let session: SaveSession;
let project$: ObservablePrimitive<Project>;
let flushAutosave: jest.Mock<Promise<boolean>>;

async function setEntitlement(kind: 'none' | 'yearly'): Promise<void> {
  services.billing.setEntitlement(kind);
  await systems.entitlement.refreshEntitlement();
}

async function getSavedSlideNumbers(): Promise<number[]> {
  const slides = await services.photoLibrary.getSavedSlides();
  return slides.map(({ fileName }) => Number(fileName.slice(-6, -4)));
}

async function readCaptureTimes(): Promise<(string | undefined)[]> {
  const slides = await services.photoLibrary.getSavedSlides();
  const metadata = await Promise.all(slides.map(({ bytes }) => sharp(bytes).metadata()));
  return metadata.map(({ exif }) => exif?.toString('latin1').match(/\d{4}:[\d: ]{14}/)?.[0]);
}

function runDuringFirstWrite(runAction: () => unknown): void {
  const { savePhoto } = services.photoLibrary;
  jest.spyOn(services.photoLibrary, 'savePhoto').mockImplementationOnce(async (fileUri) => {
    await runAction();
    await savePhoto(fileUri);
  });
}

// A paid user's three slides, with one photo across slides 2 and 3.
beforeEach(async () => {
  services = createFakeServices();
  systems = createSystems(services);
  const image = createQuadrantImage(540, 540).withExif({ IFD0: { Make: 'CameraMaker' } });
  const source = await addGeneratedPhoto(services, 'photo.jpg', image);
  const frames = [createPhotoFrame({ ...source, x: 2, width: 0.5, height: 0.5 })];
  project$ = observablePrimitive(createProject({ frames }));
  flushAutosave = jest.fn(async () => true);
  session = createSaveSession(systems, { project$, flushAutosave });
  await setEntitlement('yearly');
});

afterEach(() => jest.restoreAllMocks());

it('writes the requested slides in slide order', async () => {
  await session.saveSlides([2, 0]);

  expect(await getSavedSlideNumbers()).toEqual([1, 3]);
});

it('writes only slide 1 for a free user, whatever is requested', async () => {
  await setEntitlement('none');

  await session.saveSlides([0, 1, 2]);

  expect(await getSavedSlideNumbers()).toEqual([1]);
});

it('finishes a running save when the subscription lapses', async () => {
  runDuringFirstWrite(() => setEntitlement('none'));

  await session.saveSlides([0, 1, 2]);

  expect(await getSavedSlideNumbers()).toEqual([1, 2, 3]);
});

it('finishes a running save when prepared slides are discarded', async () => {
  runDuringFirstWrite(session.discardPreparedSlides);

  await session.saveSlides([0, 1, 2]);

  expect(await getSavedSlideNumbers()).toEqual([1, 2, 3]);
});

it('ignores a second request while saving', async () => {
  await Promise.all([session.saveSlides([0]), session.saveSlides([0])]);

  expect(await getSavedSlideNumbers()).toEqual([1]);
});

it('flushes autosave before it reads a photo', async () => {
  const getInfo = jest.spyOn(services.photoDecoder, 'getInfo');

  await session.saveSlides([1]);

  expect(flushAutosave.mock.invocationCallOrder[0]).toBeLessThan(
    getInfo.mock.invocationCallOrder[0]
  );
});

it('names a slide differently each time it is saved', async () => {
  await session.saveSlides([0]);
  await createSaveSession(systems, { project$, flushAutosave }).saveSlides([0]);

  const [first, second] = await services.photoLibrary.getSavedSlides();
  expect(first.fileName).not.toBe(second.fileName);
});

it('gives slides ascending capture times within one clock second', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 9, 10, 30, 59).getTime());

  await session.saveSlides([0, 1]);

  expect(await readCaptureTimes()).toEqual(['2027:01:09 10:30:59', '2027:01:09 10:31:00']);
});

it('copies no metadata from a photo', async () => {
  await session.saveSlides([1]);

  const [{ bytes }] = await services.photoLibrary.getSavedSlides();
  expect(Buffer.from(bytes).includes('CameraMaker')).toBe(false);
});

describe('with prepared slides', () => {
  let decodeRegion: jest.SpyInstance;

  beforeEach(async () => {
    decodeRegion = jest.spyOn(services.photoDecoder, 'decodeRegion');
    session.prepareSlides();
    await waitFor(() => expect(decodeRegion).toHaveBeenCalled());
  });

  afterEach(() => session.cancelSave());

  it('saves them without decoding again', async () => {
    await session.saveSlides([0, 1, 2]);

    expect(await getSavedSlideNumbers()).toEqual([1, 2, 3]);
    expect(decodeRegion).toHaveBeenCalledTimes(1);
  });

  it('decodes again once they are discarded', async () => {
    session.discardPreparedSlides();

    await session.saveSlides([0, 1, 2]);

    expect(decodeRegion).toHaveBeenCalledTimes(2);
  });

  it('writes only the requested ones', async () => {
    await session.saveSlides([2]);

    expect(await getSavedSlideNumbers()).toEqual([3]);
  });

  it('saves the project as it is at the request', async () => {
    project$.set({ ...project$.peek(), format: 'story' });

    await session.saveSlides([0, 1, 2]);

    const [{ bytes }] = await services.photoLibrary.getSavedSlides();
    expect(await sharp(bytes).metadata()).toMatchObject({ height: 1920 });
  });
});

it('encodes again when preparing the slides failed', async () => {
  const getInfo = jest.spyOn(services.photoDecoder, 'getInfo');
  getInfo.mockRejectedValueOnce(new ServiceError('cloud-only', 'the network is unavailable'));
  session.prepareSlides();
  await yieldToEventLoop();

  await session.saveSlides([0, 1, 2]);

  expect(await getSavedSlideNumbers()).toEqual([1, 2, 3]);
});

it('prepares no slide after the sheet has closed', () => {
  const getInfo = jest.spyOn(services.photoDecoder, 'getInfo');
  session.cancelSave();

  session.prepareSlides();

  expect(getInfo).not.toHaveBeenCalled();
});

describe('when cancelled', () => {
  beforeEach(() => runDuringFirstWrite(session.cancelSave));

  it('stops after the slide that is being written', async () => {
    await session.saveSlides([0, 1, 2]);

    expect(session.state$.peek()).toMatchObject({ status: 'cancelled', savedIndexes: [0] });
  });

  it('disposes the bitmaps of the remaining slides', async () => {
    const tracker = trackImages();

    await session.saveSlides([0, 1, 2]);

    expect(tracker.getLiveByteCount()).toBe(0);
  });
});

describe('when storage is full', () => {
  it('stops and reports the saved slides', async () => {
    services.photoLibrary.setRemainingSaveCount(1);

    await session.saveSlides([0, 1, 2]);

    expect(session.state$.peek()).toMatchObject({
      savedIndexes: [0],
      error: { code: 'storage-full' },
    });
  });

  it('stops when the temporary file does not fit', async () => {
    services.fileStorage.setRemainingWriteCount(0);

    await session.saveSlides([0]);

    expect(session.state$.peek()).toMatchObject({
      savedIndexes: [],
      error: { code: 'storage-full' },
    });
  });

  it('writes only the rest on retry', async () => {
    services.photoLibrary.setRemainingSaveCount(1);
    await session.saveSlides([0, 1, 2]);
    services.photoLibrary.setRemainingSaveCount(null);

    await session.saveSlides([0, 1, 2]);

    expect(await getSavedSlideNumbers()).toEqual([1, 2, 3]);
  });

  it('leaves no temporary file', async () => {
    services.photoLibrary.setRemainingSaveCount(1);

    await session.saveSlides([0, 1]);

    expect(services.fileStorage.getPaths()).toEqual([]);
  });
});

describe('when a photo is missing', () => {
  beforeEach(() => services.photoLibrary.removeLibraryPhoto('photo.jpg'));

  it('writes nothing and reports every slide that shows it', async () => {
    await session.saveSlides([0, 1, 2]);

    expect(session.state$.peek()).toMatchObject({
      savedIndexes: [],
      error: { code: 'not-found', slideIndexes: [1, 2] },
    });
  });

  it('still saves a slide that does not show it', async () => {
    await session.saveSlides([0]);

    expect(await getSavedSlideNumbers()).toEqual([1]);
  });
});
