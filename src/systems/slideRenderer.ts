import type { SkImage } from '@shopify/react-native-skia';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import type { Size } from '@/document/geometry';
import { type DecodeJob, planDecodeJobs } from '@/rendering/exportPlan';
import { getTotalByteCount } from '@/rendering/imageLayers';
import { createSceneView, renderSceneImage } from '@/rendering/renderSceneImage';
import type { Bitmap, SceneDocument } from '@/rendering/sceneTypes';
import { getSingleSlideRange } from '@/rendering/slideRange';
import { getErrorCode, ServiceError, type ServiceErrorCode } from '@/services/ServiceError';
import { decodeImage, type ImageServices, readAssetInfo } from '@/systems/decodeImage';
import type { FontStore } from '@/systems/fonts';
import { loadDocumentFonts } from '@/systems/loadDocumentFonts';

/** Decoding ahead stops here. Skia's copy of the newest region keeps the total under 64 MB. */
const MAX_PREFETCH_BYTE_COUNT = 40_000_000;

export class UnreadableAssetError extends ServiceError {
  readonly slideIndexes: number[];

  constructor(code: ServiceErrorCode, slideIndexes: number[], cause: unknown) {
    super(code, `an asset on slideIndexes ${slideIndexes} is unreadable: ${code}`, { cause });
    this.slideIndexes = slideIndexes;
  }
}

interface StartedJob extends DecodeJob {
  /** Never rejects: a job can fail before its slide awaits it. */
  result: Promise<{ image: SkImage } | { error: unknown }>;
}

interface SlideRenderer {
  /** Call it in ascending order. The caller disposes the image. */
  renderSlide(slideIndex: number): Promise<SkImage>;
  releaseBitmaps(): Promise<void>;
}

/** Reads every header first, so that a missing photo stops the export before its first slide. */
async function readFileSizes(
  services: ImageServices,
  jobs: DecodeJob[],
  slideIndexes: number[]
): Promise<Record<string, Size>> {
  const fileSizes: Record<string, Size> = {};
  const errors = new Map<string, unknown>();
  const assetRefs = new Set(jobs.map(({ region }) => region.assetRef));
  await Promise.all(
    [...assetRefs].map(async (assetRef) => {
      try {
        fileSizes[assetRef] = await readAssetInfo(services, assetRef);
      } catch (error) {
        errors.set(assetRef, error);
      }
    })
  );
  if (errors.size === 0) {
    return fileSizes;
  }
  const [cause] = errors.values();
  const code = getErrorCode(cause);
  const failedJobs = jobs.filter(
    ({ region }) =>
      errors.has(region.assetRef) && getErrorCode(errors.get(region.assetRef)) === code
  );
  const failedIndexes = slideIndexes.filter((index) =>
    failedJobs.some(({ range }) => range.startIndex <= index && index <= range.endIndex)
  );
  throw new UnreadableAssetError(code, failedIndexes, cause);
}

/** Prepares to render the ascending `slideIndexes` at export size, from the originals. */
export async function createSlideRenderer(
  { services, fonts: fontStore }: { services: ImageServices; fonts: FontStore },
  document: SceneDocument,
  slideIndexes: number[]
): Promise<SlideRenderer> {
  const pendingJobs = planDecodeJobs(document, slideIndexes);
  const fileSizes = await readFileSizes(services, pendingJobs, slideIndexes);
  const fonts = await loadDocumentFonts(fontStore, document);
  let startedJobs: StartedJob[] = [];

  /** The decoder queues these itself, so it keeps working while JavaScript encodes a slide. */
  function startJobs(slideIndex: number): void {
    while (pendingJobs.length > 0) {
      const [job] = pendingJobs;
      const isRequired = job.range.startIndex <= slideIndex;
      if (!isRequired && getTotalByteCount([...startedJobs, job]) > MAX_PREFETCH_BYTE_COUNT) {
        return;
      }
      const result = decodeImage(services, job.region, fileSizes[job.region.assetRef]).then(
        (image) => ({ image }),
        (error: unknown) => ({ error })
      );
      startedJobs.push({ ...job, result });
      pendingJobs.shift();
    }
  }

  async function releaseJobs(jobs: StartedJob[]): Promise<void> {
    startedJobs = startedJobs.filter((job) => !jobs.includes(job));
    for (const job of jobs) {
      const result = await job.result;
      if ('image' in result) {
        result.image.dispose();
      }
    }
  }

  return {
    async renderSlide(slideIndex) {
      startJobs(slideIndex);
      const bitmaps = new Map<string, Bitmap[]>();
      for (const job of startedJobs.filter(({ range }) => range.startIndex <= slideIndex)) {
        const result = await job.result;
        if ('error' in result) {
          throw new UnreadableAssetError(getErrorCode(result.error), [slideIndex], result.error);
        }
        bitmaps.set(job.layerId, [{ ...result, region: job.region, sampling: job.sampling }]);
      }
      const view = createSceneView(document, getSingleSlideRange(slideIndex), SLIDE_WIDTH_PX);
      const image = renderSceneImage(view, { bitmaps, fonts });
      await releaseJobs(startedJobs.filter(({ range }) => range.endIndex <= slideIndex));
      startJobs(slideIndex);
      return image;
    },
    releaseBitmaps: () => releaseJobs(startedJobs),
  };
}
