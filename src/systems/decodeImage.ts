import { AlphaType, ColorType, type SkImage, Skia } from '@shopify/react-native-skia';
import type { ImageRegion } from '@/rendering/sceneTypes';
import { getAssetUri } from '@/services/assetUri';
import type { Services } from '@/services/Services';

export type ImageServices = Pick<Services, 'fileStorage' | 'photoDecoder' | 'photoLibrary'>;

/** Decodes a region of an original. The caller disposes the image. */
export async function decodeImage(services: ImageServices, region: ImageRegion): Promise<SkImage> {
  const { assetRef, sourceSize, scaledSize } = region;
  const { x, y, width, height } = region.window;
  const scaleX = sourceSize.width / scaledSize.width;
  const scaleY = sourceSize.height / scaledSize.height;
  const pixels = await services.photoDecoder.decodeRegion(
    getAssetUri(services, assetRef),
    { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY },
    { width, height }
  );
  const data = Skia.Data.fromBytes(pixels.data);
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    data,
    width * 4
  );
  data.dispose();
  if (!image) {
    throw new Error(`cannot create an image of size ${width}x${height} for assetRef ${assetRef}`);
  }
  return image;
}
