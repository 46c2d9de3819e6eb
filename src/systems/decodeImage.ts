import { AlphaType, ColorType, type SkImage, Skia } from '@shopify/react-native-skia';
import type { Rect, Size } from '@/document/geometry';
import type { ImageRegion } from '@/rendering/sceneTypes';
import { getAssetUri } from '@/services/assetUri';
import type { PhotoInfo } from '@/services/PhotoDecoder';
import type { Services } from '@/services/Services';

export type ImageServices = Pick<Services, 'fileStorage' | 'photoDecoder' | 'photoLibrary'>;

export function readAssetInfo(services: ImageServices, assetRef: string): Promise<PhotoInfo> {
  return services.photoDecoder.getInfo(getAssetUri(services, assetRef));
}

/**
 * Returns the region in the file's pixels. A photo that was cropped in the library after it was
 * placed no longer has `sourceSize`; it then covers its former shape, centered and undistorted.
 */
function getFileRect(region: ImageRegion, fileSize: Size): Rect {
  const { sourceSize, scaledSize } = region;
  const ratioX = fileSize.width / sourceSize.width;
  const ratioY = fileSize.height / sourceSize.height;
  const coverWidth = Math.round(scaledSize.width * Math.max(ratioX / ratioY, 1));
  const coverHeight = Math.round(scaledSize.height * Math.max(ratioY / ratioX, 1));
  const scaleX = fileSize.width / coverWidth;
  const scaleY = fileSize.height / coverHeight;
  return {
    x: (region.clipRect.x + Math.floor((coverWidth - scaledSize.width) / 2)) * scaleX,
    y: (region.clipRect.y + Math.floor((coverHeight - scaledSize.height) / 2)) * scaleY,
    width: region.clipRect.width * scaleX,
    height: region.clipRect.height * scaleY,
  };
}

/** Decodes a region of an original, whose current size is `fileSize`. The caller disposes it. */
export async function decodeImage(
  services: ImageServices,
  region: ImageRegion,
  fileSize: Size
): Promise<SkImage> {
  const { assetRef } = region;
  const { width, height } = region.clipRect;
  const pixels = await services.photoDecoder.decodeRegion(
    getAssetUri(services, assetRef),
    getFileRect(region, fileSize),
    { width, height }
  );
  const alphaType = pixels.isOpaque ? AlphaType.Opaque : AlphaType.Premul;
  const data = Skia.Data.fromBytes(pixels.data);
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType },
    data,
    width * 4
  );
  data.dispose();
  if (!image) {
    throw new Error(`cannot create an image of size ${width}x${height} for assetRef ${assetRef}`);
  }
  return image;
}
