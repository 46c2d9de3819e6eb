import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import { joinPixels, type Pixels } from '@test/pixels';
import { createSampleServices } from '@test/seededServices';
import { planDecodeJobs } from '@/rendering/exportPlan';
import type { Bitmap, SceneDocument, SceneResources } from '@/rendering/sceneTypes';
import type { Services } from '@/services/Services';
import { decodeImage } from '@/systems/decodeImage';
import { createFontStore } from '@/systems/fonts';
import { createSlideRenderer } from '@/systems/slideRenderer';
import { createRange } from '@/utils/createRange';

/** Takes ownership of `image` and disposes it. */
export function readImagePixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = new Uint8Array(image.readPixels(0, 0, { ...size, ...format }) ?? []);
  image.dispose();
  return { ...size, data };
}

/**
 * Renders each slide through the export path, before JPEG encoding, and joins them side by side.
 * The default device holds the sample photos.
 */
export async function renderScene(document: SceneDocument, device?: Services): Promise<Pixels> {
  const services = device ?? (await createSampleServices());
  const slideIndexes = createRange(document.slideCount);
  const fonts = createFontStore(services);
  const renderer = await createSlideRenderer({ services, fonts }, document, slideIndexes);
  const slides: Pixels[] = [];
  for (const slideIndex of slideIndexes) {
    slides.push(readImagePixels(await renderer.renderSlide(slideIndex)));
  }
  return joinPixels(slides);
}

/** Decodes every image whole, at the scale that export uses. */
export async function loadWholeResources(
  document: SceneDocument,
  services: Services
): Promise<SceneResources> {
  const bitmaps = new Map<string, Bitmap[]>();
  for (const job of planDecodeJobs(document, createRange(document.slideCount))) {
    const region = { ...job.region, clipRect: { x: 0, y: 0, ...job.region.scaledSize } };
    const image = await decodeImage(services, region, region.sourceSize);
    bitmaps.set(job.layerId, [{ image, region, sampling: job.sampling }]);
  }
  const fonts = await createFontStore(services).loadFonts(document.frames);
  return { bitmaps, fonts, assetErrors: new Map() };
}
