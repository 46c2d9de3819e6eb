import { encodeJpeg } from '@/rendering/encodeJpeg';
import type { SceneDocument } from '@/rendering/sceneTypes';
import type { Systems } from '@/systems/createSystems';
import { createSlideRenderer } from '@/systems/slideRenderer';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

const JPEG_QUALITY = 95;

export interface SlideEncoding {
  document: SceneDocument;
  slideIndexes: number[];
  /** In the order of `slideIndexes`. After a failure or a stop, the remaining ones reject. */
  jpegPromises: Promise<Uint8Array>[];
  /** False after a failure or a stop. */
  isUsable(): boolean;
  /** Skips the slides that have not started, and resolves once every bitmap is released. */
  stopEncoding(): Promise<void>;
}

/** Renders the ascending `slideIndexes` from the originals and encodes them, one by one. */
export function startSlideEncoding(
  systems: Pick<Systems, 'fonts' | 'services'>,
  document: SceneDocument,
  slideIndexes: number[]
): SlideEncoding {
  const rendererPromise = createSlideRenderer(systems, document, slideIndexes);
  const jpegPromises: Promise<Uint8Array>[] = [];
  let hasStarted = false;
  let isStopped = false;
  let hasFailed = false;

  async function encodeSlide(slideIndex: number): Promise<Uint8Array> {
    const renderer = await rendererPromise;
    if (isStopped) {
      throw new Error(`encoding stopped before slideIndex ${slideIndex}`);
    }
    hasStarted = true;
    return encodeJpeg(await renderer.renderSlide(slideIndex), JPEG_QUALITY);
  }

  async function releaseBitmapsWhenSettled(): Promise<void> {
    const [renderer, ...jpegs] = await Promise.allSettled([rendererPromise, ...jpegPromises]);
    hasFailed = jpegs.some(({ status }) => status === 'rejected');
    if (renderer.status === 'fulfilled') {
      await renderer.value.releaseBitmaps();
    }
  }

  for (const slideIndex of slideIndexes) {
    const previousSlidePromise = jpegPromises.at(-1)?.then(yieldToEventLoop) ?? Promise.resolve();
    jpegPromises.push(previousSlidePromise.then(() => encodeSlide(slideIndex)));
  }
  const releasePromise = releaseBitmapsWhenSettled();

  return {
    document,
    slideIndexes,
    jpegPromises,
    isUsable: () => !hasFailed && !isStopped,
    stopEncoding() {
      isStopped = true;
      // Before the first slide nothing is held, and reading headers can take a download's time.
      return hasStarted ? releasePromise : Promise.resolve();
    },
  };
}
