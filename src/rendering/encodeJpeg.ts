import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

/** Takes ownership of `image` and disposes it. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  try {
    return image.encodeToBytes(ImageFormat.JPEG, quality);
  } finally {
    image.dispose();
  }
}
