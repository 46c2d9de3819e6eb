import { createNativeError } from '@test/native-modules/support/nativeEvents';
import type { Rect, Size } from '@/document/geometry';
import { createPhotoDecoder } from '@/native-modules/createPhotoDecoder';
import type { DecodePlan, PhotoDecoderModule } from '../../modules/photo-decoder';

const URI = 'ph://A/L0/001';
const SOURCE = { width: 4000, height: 3000 };
const WHOLE_PHOTO = { x: 0, y: 0, ...SOURCE };

function createDecoderModule(source: Size): jest.Mocked<PhotoDecoderModule> {
  return {
    getInfo: jest.fn().mockResolvedValue({ ...source, byteCount: 1000, isOpaque: true }),
    decodePixels: jest.fn().mockResolvedValue(new Uint8Array([9, 8, 7, 255]).buffer),
    getFileName: jest.fn(),
  };
}

async function getDecodePlan(source: Size, region: Rect, outputSize: Size): Promise<DecodePlan> {
  const decoderModule = createDecoderModule(source);
  await createPhotoDecoder(decoderModule).decodeRegion(URI, region, outputSize);
  return decoderModule.decodePixels.mock.calls[0][1];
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
  const region = { x: 1000, y: 500, width: 2000, height: 1000 };

  const plan = await getDecodePlan(SOURCE, region, { width: 500, height: 250 });

  expect(plan).toMatchObject({ photoX: -250, photoY: -125, photoWidth: 1000, photoHeight: 750 });
});

it.each([
  { width: 4000, height: 3000, sampleSize: 1 },
  { width: 2004, height: 1503, sampleSize: 1 },
  { width: 2000, height: 1500, sampleSize: 2 },
  { width: 1200, height: 900, sampleSize: 2 },
  { width: 400, height: 300, sampleSize: 8 },
])('decodes no fewer pixels than an output of width $width', async ({ sampleSize, ...output }) => {
  const plan = await getDecodePlan(SOURCE, WHOLE_PHOTO, output);

  expect(plan).toMatchObject({ sampleSize, maxPixelSize: output.width });
});

it.each([
  { width: 8160, height: 6120, sampleSize: 1, maxPixelSize: 8160 },
  { width: 16320, height: 12240, sampleSize: 2, maxPixelSize: 8327 },
])('decodes at most 52 MP of a photo of width $width', async ({ width, height, ...expected }) => {
  const region = { x: 0, y: 0, width: 1080, height: 1350 };

  expect(await getDecodePlan({ width, height }, region, region)).toMatchObject(expected);
});

it('runs two decodes at a time', async () => {
  const decoderModule = createDecoderModule(SOURCE);
  decoderModule.decodePixels.mockReturnValue(new Promise(() => {}));
  const decoder = createPhotoDecoder(decoderModule);

  for (const uri of ['ph://A', 'ph://B', 'ph://C']) {
    void decoder.decodeRegion(uri, WHOLE_PHOTO, SOURCE);
  }
  await new Promise(setImmediate);

  expect(decoderModule.decodePixels).toHaveBeenCalledTimes(2);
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
