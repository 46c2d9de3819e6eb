import type { Box } from '@/document/schema';
import { getScaleToFit } from '@/native-modules/computeDecodePlan';
import { callNative } from '@/native-modules/nativeError';
import { createModelDetector } from '@/services/createModelDetector';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { SubjectDetector } from '@/services/SubjectDetector';
import type { LiteRtModule, VisionBox, VisionModule } from '../../modules/subject-detector';

/** Limiting the area, not the long side, keeps the faces in a panorama large enough to find. */
const VISION_PIXEL_COUNT = 1280 * 960;

function convertVisionBox({ x, y, width, height }: VisionBox): Box {
  return { x, y: 1 - y - height, w: width, h: height };
}

export function createVisionDetector(
  visionModule: VisionModule,
  photoDecoder: PhotoDecoder
): SubjectDetector {
  return {
    async detectSubjects(uri, source) {
      const scale = getScaleToFit(source, VISION_PIXEL_COUNT);
      const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
      const { data, width, height } = await photoDecoder.decodeRegion(
        uri,
        { x: 0, y: 0, width: source.width, height: source.height },
        { width: scaleLength(source.width), height: scaleLength(source.height) }
      );
      return callNative(`detect subjects in uri ${uri}`, [], async () => {
        const faces = await visionModule.detectFaces(data, width, height);
        if (faces.length > 0) {
          return { faceBoxes: faces.map(convertVisionBox), salientBox: null };
        }
        // Attention saliency yields at most one box.
        const [salientObject] = await visionModule.detectSalientObjects(data, width, height);
        return {
          faceBoxes: [],
          salientBox: salientObject ? convertVisionBox(salientObject) : null,
        };
      });
    },
  };
}

export function createLiteRtDetector(
  liteRtModule: LiteRtModule,
  photoDecoder: PhotoDecoder
): SubjectDetector {
  return createModelDetector({
    photoDecoder,
    runFaceModel: (input) =>
      callNative('run the face model', [], async () => {
        const [regressors, scores] = await liteRtModule.runFaceModel(input);
        return { regressors: new Float32Array(regressors), scores: new Float32Array(scores) };
      }),
  });
}
