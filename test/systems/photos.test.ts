import { roundBox } from '@test/detection/builders';
import { createFakeServices } from '@test/fakes/FakeServices';
import { readSamplePhoto } from '@test/samplePhotos';
import { ServiceError } from '@/services/ServiceError';
import type { DetectedSubjects } from '@/services/SubjectDetector';
import { describePhotoFailures } from '@/systems/photoFailures';
import { buildPhotoSource, createPhotoStore } from '@/systems/photos';

const SAMPLE = readSamplePhoto('food-coffee.jpg');
const ASSET_REF = 'library://food-coffee.jpg';
const INFO = { width: 600, height: 400, byteCount: 1000 };
const SALIENT_BOX = { x: 0.6, y: 0.6, w: 0.2, h: 0.2 };
const SUBJECTS: DetectedSubjects = { faceBoxes: [], salientBox: SALIENT_BOX };

async function createFixture() {
  const services = createFakeServices();
  await services.photoLibrary.addLibraryPhotos([SAMPLE]);
  return {
    ...createPhotoStore(services),
    photoLibrary: services.photoLibrary,
    getInfo: jest.spyOn(services.photoDecoder, 'getInfo'),
    detectSubjects: jest
      .spyOn(services.subjectDetector, 'detectSubjects')
      .mockResolvedValue(SUBJECTS),
  };
}

/** Switches to fake timers, with a detector that takes `durationMs`. */
async function createSlowFixture(durationMs: number) {
  const fixture = await createFixture();
  jest.useFakeTimers();
  fixture.getInfo.mockResolvedValue(INFO);
  fixture.detectSubjects.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, durationMs, SUBJECTS))
  );
  return fixture;
}

afterEach(() => jest.useRealTimers());

describe('buildPhotoSource', () => {
  it('prefers the faces, with padding for hair, to the salient region', () => {
    const faceBoxes = [{ x: 0.2, y: 0.3, w: 0.2, h: 0.2 }];

    const { subjectBox } = buildPhotoSource(ASSET_REF, INFO, { ...SUBJECTS, faceBoxes });

    expect(roundBox(subjectBox)).toEqual({ x: 0.15, y: 0.18, w: 0.3, h: 0.36 });
  });

  it('clips a face that extends past the photo', () => {
    const faceBoxes = [{ x: -0.1, y: 0.8, w: 0.3, h: 0.3 }];

    const source = buildPhotoSource(ASSET_REF, INFO, { ...SUBJECTS, faceBoxes });

    expect(source.faceBoxes.map(roundBox)).toEqual([{ x: 0, y: 0.8, w: 0.2, h: 0.2 }]);
  });
});

describe('detection', () => {
  it('returns the size and the salient region', async () => {
    const { analyzePhoto } = await createFixture();

    expect(await analyzePhoto(ASSET_REF)).toEqual({
      status: 'ready',
      source: {
        assetRef: ASSET_REF,
        sourceWidth: 600,
        sourceHeight: 400,
        faceBoxes: [],
        subjectBox: SALIENT_BOX,
      },
    });
  });

  it('runs once a photo', async () => {
    const { analyzePhoto, detectSubjects } = await createFixture();

    await Promise.all([analyzePhoto(ASSET_REF), analyzePhoto(ASSET_REF)]);
    await analyzePhoto(ASSET_REF);

    expect(detectSubjects).toHaveBeenCalledTimes(1);
  });

  it('runs again after the photo is edited', async () => {
    const { analyzePhoto, detectSubjects, photoLibrary } = await createFixture();
    await analyzePhoto(ASSET_REF);

    await photoLibrary.addLibraryPhotos([
      { ...SAMPLE, bytes: readSamplePhoto('travel-lake.jpg').bytes },
    ]);
    await analyzePhoto(ASSET_REF);

    expect(detectSubjects).toHaveBeenCalledTimes(2);
  });

  it('gives no subject when the detector fails', async () => {
    const { analyzePhoto, detectSubjects } = await createFixture();
    detectSubjects.mockRejectedValue(new Error('the model did not load'));

    expect(await analyzePhoto(ASSET_REF)).toMatchObject({ source: { subjectBox: null } });
  });

  it('gives no subject after 20 s', async () => {
    const { analyzePhoto } = await createSlowFixture(60_000);

    const analysis = analyzePhoto(ASSET_REF);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await analysis).toMatchObject({ source: { subjectBox: null } });
  });

  it('runs on three photos at a time', async () => {
    const { analyzePhoto, detectSubjects } = await createSlowFixture(1000);

    void Promise.all(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'].map(analyzePhoto));
    await jest.advanceTimersByTimeAsync(999);

    expect(detectSubjects).toHaveBeenCalledTimes(3);
  });

  it('does not count queue time toward the timeout', async () => {
    const { analyzePhoto } = await createSlowFixture(15_000);

    const queuedAnalysis = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'].map(analyzePhoto).at(-1);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await queuedAnalysis).toMatchObject({ source: { subjectBox: SALIENT_BOX } });
  });
});

describe('unusable photos', () => {
  it.each([
    ['too-many-pixels', { ...INFO, width: 20_000, height: 12_501 }],
    ['too-many-bytes', { ...INFO, byteCount: 200_000_001 }],
  ])('refuses %s before decoding', async (cause, info) => {
    const { analyzePhoto, detectSubjects, getInfo } = await createFixture();
    getInfo.mockResolvedValue(info);

    expect(await analyzePhoto(ASSET_REF)).toMatchObject({ status: 'failed', cause });
    expect(detectSubjects).not.toHaveBeenCalled();
  });

  it('accepts exactly 250 megapixels and 200 MB', async () => {
    const { analyzePhoto, getInfo } = await createFixture();
    getInfo.mockResolvedValue({ width: 20_000, height: 12_500, byteCount: 200_000_000 });

    expect(await analyzePhoto(ASSET_REF)).toMatchObject({ status: 'ready' });
  });

  it('refuses a file with a valid header and a truncated body', async () => {
    const { analyzePhoto, detectSubjects, photoLibrary } = await createFixture();
    await photoLibrary.addLibraryPhotos([{ ...SAMPLE, bytes: SAMPLE.bytes.subarray(0, 5000) }]);
    detectSubjects.mockRejectedValue(new Error('the image did not decode'));

    expect(await analyzePhoto(ASSET_REF)).toMatchObject({ cause: 'unsupported-file' });
    expect(detectSubjects).toHaveBeenCalledTimes(1);
  });

  it('names a photo that was deleted after its analysis', async () => {
    const { analyzePhoto, photoLibrary } = await createFixture();
    await analyzePhoto(ASSET_REF);

    await photoLibrary.removeLibraryPhoto('food-coffee.jpg');

    expect(await analyzePhoto(ASSET_REF)).toEqual({
      status: 'failed',
      fileName: 'food-coffee.jpg',
      cause: 'not-found',
    });
  });

  it('reads an iCloud photo once the connection returns', async () => {
    const { analyzePhoto, getInfo } = await createFixture();
    getInfo.mockRejectedValueOnce(new ServiceError('cloud-only', 'the network is unavailable'));

    expect(await analyzePhoto(ASSET_REF)).toMatchObject({ cause: 'cloud-only' });
    expect(await analyzePhoto(ASSET_REF)).toMatchObject({ status: 'ready' });
  });
});

describe('describePhotoFailures', () => {
  it('groups the files by cause', () => {
    const message = describePhotoFailures([
      { fileName: 'a.jpg', cause: 'cloud-only' },
      { fileName: 'b.tif', cause: 'too-many-bytes' },
      { fileName: 'c.jpg', cause: 'cloud-only' },
    ]);

    expect(message).toBe(
      '“a.jpg” and “c.jpg” are only in iCloud, which needs a connection. “b.tif” is larger than 200 MB.'
    );
  });

  it('counts the photos that have no name', () => {
    expect(describePhotoFailures([{ fileName: null, cause: 'not-found' }])).toBe(
      '1 photo is no longer on this device.'
    );
  });
});
