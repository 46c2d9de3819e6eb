import { createNativeError } from '@test/native-modules/support/nativeEvents';
import type { Size } from '@/document/geometry';
import { computeDecodePlan } from '@/native-modules/computeDecodePlan';
import { createPhotoDecoder } from '@/native-modules/createPhotoDecoder';
import type { PhotoDecoderModule, PhotoHeader } from '../../modules/photo-decoder';

const URI = 'ph://A/L0/001';
const URIS = ['ph://A', 'ph://B', 'ph://C', 'ph://D', 'ph://E'];
const SOURCE = { width: 4000, height: 3000 };
const WHOLE_PHOTO = { x: 0, y: 0, ...SOURCE };
const SLIDE_REGION = { x: 0, y: 0, width: 1080, height: 1350 };

function createHeader({ width, height }: Size, isRegionDecodable = false): PhotoHeader {
  return { width, height, byteCount: 1000, isOpaque: true, isRegionDecodable };
}

function createDecoderModule(
  source: Size,
  isRegionDecodable = false
): jest.Mocked<PhotoDecoderModule> {
  return {
    getInfo: jest.fn().mockResolvedValue(createHeader(source, isRegionDecodable)),
    decodePixels: jest.fn().mockResolvedValue(new Uint8Array([9, 8, 7, 255]).buffer),
    getFileName: jest.fn(),
  };
}

it('returns the pixels with their size and opacity', async () => {
  const decoder = createPhotoDecoder(createDecoderModule(SOURCE));

  const pixels = await decoder.decodeRegion(URI, WHOLE_PHOTO, { width: 1, height: 1 });

  expect(pixels).toEqual({
    width: 1,
    height: 1,
    data: new Uint8Array([9, 8, 7, 255]),
    isOpaque: true,
  });
});

it('positions the photo so that the region fills the output', async () => {
  const decoderModule = createDecoderModule(SOURCE);
  const region = { x: 1000, y: 500, width: 2000, height: 1000 };

  await createPhotoDecoder(decoderModule).decodeRegion(URI, region, { width: 500, height: 250 });

  expect(decoderModule.decodePixels).toHaveBeenCalledWith(
    URI,
    expect.objectContaining({ photoX: -250, photoY: -125, photoWidth: 1000, photoHeight: 750 })
  );
});

describe('computeDecodePlan', () => {
  it.each([
    { width: 4000, height: 3000, sampleSize: 1 },
    { width: 2004, height: 1503, sampleSize: 1 },
    { width: 2000, height: 1500, sampleSize: 2 },
    { width: 1200, height: 900, sampleSize: 2 },
    { width: 400, height: 300, sampleSize: 8 },
  ])('decodes no fewer pixels than an output of width $width', ({ sampleSize, ...output }) => {
    const plan = computeDecodePlan(createHeader(SOURCE, true), WHOLE_PHOTO, output);

    expect(plan).toMatchObject({ sampleSize, halvingCount: 0, maxPixelSize: output.width });
  });

  it('reduces a JPEG beyond one eighth by halving', () => {
    const output = { width: 120, height: 90 };

    const plan = computeDecodePlan(createHeader(SOURCE, true), WHOLE_PHOTO, output);

    expect(plan).toMatchObject({ sampleSize: 8, halvingCount: 2 });
  });

  it.each([
    { width: 4000, height: 3000, sampleSize: 1, halvingCount: 2 },
    { width: 8160, height: 6120, sampleSize: 2, halvingCount: 2 },
  ])('reduces a HEIC of width $width by averaging from 13 MP', ({ width, height, ...expected }) => {
    const region = { x: 0, y: 0, width, height };

    const plan = computeDecodePlan(createHeader(region), region, { width: 1000, height: 750 });

    expect(plan).toMatchObject(expected);
  });

  it.each([
    { width: 8160, height: 6120, sampleSize: 1, maxPixelSize: 8160 },
    { width: 16320, height: 12240, sampleSize: 2, maxPixelSize: 8327 },
  ])('decodes at most 52 MP of a photo of width $width', ({ width, height, ...expected }) => {
    const plan = computeDecodePlan(createHeader({ width, height }), SLIDE_REGION, SLIDE_REGION);

    expect(plan).toMatchObject(expected);
  });

  it('decodes a region of a 200 MP JPEG at full size on Android', () => {
    const header = createHeader({ width: 16320, height: 12240 }, true);

    expect(computeDecodePlan(header, SLIDE_REGION, SLIDE_REGION).sampleSize).toBe(1);
  });
});

it.each([
  { width: 4000, height: 3000, isRegionDecodable: false, decodeCount: 3 },
  { width: 8064, height: 6048, isRegionDecodable: false, decodeCount: 1 },
  { width: 8064, height: 6048, isRegionDecodable: true, decodeCount: 3 },
])(
  'runs $decodeCount decodes at a time for width $width and isRegionDecodable $isRegionDecodable',
  async ({ isRegionDecodable, decodeCount, ...source }) => {
    const decoderModule = createDecoderModule(source, isRegionDecodable);
    decoderModule.decodePixels.mockReturnValue(new Promise(() => {}));
    const decoder = createPhotoDecoder(decoderModule);

    for (const uri of URIS) {
      void decoder.decodeRegion(uri, SLIDE_REGION, SLIDE_REGION);
    }
    await new Promise(setImmediate);

    expect(decoderModule.decodePixels).toHaveBeenCalledTimes(decodeCount);
  }
);

it('reads four headers at a time', async () => {
  const decoderModule = createDecoderModule(SOURCE);
  decoderModule.getInfo.mockReturnValue(new Promise(() => {}));
  const decoder = createPhotoDecoder(decoderModule);

  for (const uri of URIS) {
    void decoder.getInfo(uri);
  }
  await new Promise(setImmediate);

  expect(decoderModule.getInfo).toHaveBeenCalledTimes(4);
});

it.each([
  ['ERR_ACCESS_DENIED', 'access-denied'],
  ['ERR_NOT_FOUND', 'not-found'],
  ['ERR_CLOUD_ONLY', 'cloud-only'],
  ['ERR_UNSUPPORTED_FILE', 'unsupported-file'],
  ['ERR_UNEXPECTED', 'unknown'],
])('reports %s as %s', async (nativeCode, code) => {
  const decoderModule = createDecoderModule(SOURCE);
  decoderModule.getInfo.mockRejectedValue(createNativeError(nativeCode));

  await expect(createPhotoDecoder(decoderModule).getInfo(URI)).rejects.toMatchObject({ code });
});
