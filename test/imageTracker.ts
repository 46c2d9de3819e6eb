import { type SkImage, Skia } from '@shopify/react-native-skia';

interface ImageTracker {
  /** The byte count of each decoded image that is not disposed yet. */
  liveImages: Map<SkImage, number>;
  getLiveByteCount(): number;
  /** Counts an image twice at its creation, when the decoder's buffer is alive too. */
  getPeakByteCount(): number;
}

/** Observes the images that Skia creates from pixels, until `jest.restoreAllMocks`. */
export function trackImages(): ImageTracker {
  const liveImages = new Map<SkImage, number>();
  const makeImage = Skia.Image.MakeImage.bind(Skia.Image);
  let peakByteCount = 0;

  function getLiveByteCount(): number {
    return [...liveImages.values()].reduce((total, byteCount) => total + byteCount, 0);
  }

  jest.spyOn(Skia.Image, 'MakeImage').mockImplementation((info, data, bytesPerRow) => {
    const image = makeImage(info, data, bytesPerRow);
    if (image) {
      const byteCount = info.height * bytesPerRow;
      const dispose = image.dispose.bind(image);
      liveImages.set(image, byteCount);
      peakByteCount = Math.max(peakByteCount, getLiveByteCount() + byteCount);
      image.dispose = () => {
        liveImages.delete(image);
        dispose();
      };
    }
    return image;
  });

  return { liveImages, getLiveByteCount, getPeakByteCount: () => peakByteCount };
}
