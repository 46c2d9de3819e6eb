import {
  type FaceCandidate,
  getFaceCandidates,
  hasSmallCandidate,
  mergeFaceCandidates,
} from '@/detection/faceCandidates';
import { createInputTensor, type RunFaceModel } from '@/detection/faceModel';
import { halveImage, type RgbaImage } from '@/detection/pixels';
import { findSalientBox } from '@/detection/saliency';
import { getDetectionSize, getTiles } from '@/detection/tiles';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { SubjectDetector } from '@/services/SubjectDetector';

interface ModelDetectorOptions {
  photoDecoder: PhotoDecoder;
  runFaceModel: RunFaceModel;
}

/** Finds faces with BlazeFace at two or three scales, and the salient region in TypeScript. */
export function createModelDetector({
  photoDecoder,
  runFaceModel,
}: ModelDetectorOptions): SubjectDetector {
  // One tile at a time: the JavaScript thread handles input while the model runs.
  async function scanImage(image: RgbaImage): Promise<FaceCandidate[]> {
    const candidates: FaceCandidate[] = [];
    for (const tile of getTiles(image)) {
      const output = await runFaceModel(createInputTensor(image, tile));
      candidates.push(...getFaceCandidates(output, tile, image));
    }
    return candidates;
  }

  return {
    async detectSubjects(uri, { width, height }) {
      const region = { x: 0, y: 0, width, height };
      const decodePhoto = (magnification: number): Promise<RgbaImage> =>
        photoDecoder.decodeRegion(uri, region, getDetectionSize(region, magnification));

      const image = await decodePhoto(1);
      const candidates = await scanImage(image);
      // Halving this small image costs less than decoding the original again.
      const halfImage = halveImage(image);
      candidates.push(...(await scanImage(halfImage)));
      if (image.width < width && hasSmallCandidate(candidates, image)) {
        candidates.push(...(await scanImage(await decodePhoto(2))));
      }
      return {
        faceBoxes: mergeFaceCandidates(candidates),
        salientBox: findSalientBox(halveImage(halveImage(halfImage))),
      };
    },
  };
}
