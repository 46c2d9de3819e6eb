import {
  getImageLayers,
  getRegionByteCount,
  getScaledLongSide,
  getVisibleRegion,
  getWholeRegion,
  type ImageLayer,
} from '@/rendering/imageLayers';
import type { Bitmap, SceneDocument, SlideRange } from '@/rendering/sceneTypes';
import { getSingleSlideRange, getSlideRangeRect } from '@/rendering/slideRange';

/** Three carousel slides. An image that spans more is decoded in several regions. */
const MAX_SHARED_REGION_BYTE_COUNT = 18_500_000;

/** One decode of an original, which the slides in `range` draw. */
export interface DecodeJob extends Omit<Bitmap, 'image'> {
  layerId: string;
  range: SlideRange;
}

function planLayerJobs(
  { format }: SceneDocument,
  layer: ImageLayer,
  slideIndexes: number[]
): DecodeJob[] {
  const { sourceSize, placement, blurSigma } = layer;
  const { width, height } = layer.imageRect;
  const scaledSize =
    blurSigma > 0
      ? getWholeRegion(layer, getScaledLongSide(layer, 1)).scaledSize
      : { width: Math.min(width, sourceSize.width), height: Math.min(height, sourceSize.height) };
  // At 1:1 on whole pixels, linear sampling is a plain copy.
  const isAligned =
    placement.rotation === 0 && scaledSize.width === width && scaledSize.height === height;
  const sampling = isAligned ? 'linear' : 'cubic';

  function createJob(range: SlideRange): DecodeJob | null {
    const region = getVisibleRegion(layer, getSlideRangeRect(format, range), scaledSize);
    return region && { layerId: layer.id, range, region, sampling };
  }

  const jobs: DecodeJob[] = [];
  for (const job of slideIndexes.flatMap((index) => createJob(getSingleSlideRange(index)) ?? [])) {
    const { endIndex } = job.range;
    const previousRange = jobs.at(-1)?.range;
    const mergedJob =
      previousRange?.endIndex === endIndex - 1 ? createJob({ ...previousRange, endIndex }) : null;
    if (mergedJob && getRegionByteCount(mergedJob.region) <= MAX_SHARED_REGION_BYTE_COUNT) {
      jobs[jobs.length - 1] = mergedJob;
    } else {
      jobs.push(job);
    }
  }
  return jobs;
}

/** Returns the decodes that the ascending `slideIndexes` need, in order of first use. */
export function planDecodeJobs(document: SceneDocument, slideIndexes: number[]): DecodeJob[] {
  return getImageLayers(document)
    .flatMap((layer) => planLayerJobs(document, layer, slideIndexes))
    .sort((first, second) => first.range.startIndex - second.range.startIndex);
}
