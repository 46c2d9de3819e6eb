import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { clipBox, computeHeadBounds } from '@/detection/subjectBox';
import { getDetectionSize } from '@/detection/tiles';
import type { Size } from '@/document/geometry';
import type { PhotoSource } from '@/document/schema';
import { getAssetUri, isLibraryAsset } from '@/services/assetUri';
import type { PhotoInfo } from '@/services/PhotoDecoder';
import { getErrorCode } from '@/services/ServiceError';
import type { Services } from '@/services/Services';
import { type DetectedSubjects, MAX_CONCURRENT_DETECTIONS } from '@/services/SubjectDetector';
import { getExceededLimit, type PhotoFailure } from '@/systems/photoFailures';

/** Counted from the start of a detection, not from the time that it was queued. */
const DETECTION_TIMEOUT_MS = 20_000;
const NO_SUBJECTS: DetectedSubjects = { faceBoxes: [], salientBox: null };

export type PhotoAnalysis =
  { status: 'ready'; source: PhotoSource } | ({ status: 'failed' } & PhotoFailure);

export interface PhotoStore {
  /**
   * Reads a photo's size and subjects, and never rejects. Each call reads the header, so it
   * notices a deleted or edited photo; detection runs once. Call it as soon as a photo is selected.
   */
  analyzePhoto(assetRef: string): Promise<PhotoAnalysis>;
}

export function buildPhotoSource(
  assetRef: string,
  size: Size,
  subjects: DetectedSubjects
): PhotoSource {
  const faceBoxes = subjects.faceBoxes.map(clipBox);
  return {
    assetRef,
    sourceWidth: size.width,
    sourceHeight: size.height,
    faceBoxes,
    subjectBox: computeHeadBounds(faceBoxes) ?? subjects.salientBox,
  };
}

export function createPhotoStore(services: Services): PhotoStore {
  const { photoDecoder, photoLibrary, subjectDetector } = services;
  const enqueueDetection = pLimit(MAX_CONCURRENT_DETECTIONS);
  const detections = new Map<string, Promise<DetectedSubjects>>();
  const fileNames = new Map<string, string | null>();

  async function detectSubjects(uri: string, size: Size): Promise<DetectedSubjects> {
    try {
      return await pTimeout(subjectDetector.detectSubjects(uri, size), {
        milliseconds: DETECTION_TIMEOUT_MS,
        fallback: () => NO_SUBJECTS,
      });
    } catch {
      // A corrupt body fails this decode too. Otherwise only the detector failed: center the crop.
      await photoDecoder.decodeRegion(uri, { x: 0, y: 0, ...size }, getDetectionSize(size, 1));
      return NO_SUBJECTS;
    }
  }

  function getSubjects(uri: string, info: PhotoInfo): Promise<DetectedSubjects> {
    const { width, height, byteCount } = info;
    const key = `${uri} ${width}x${height} ${byteCount}`;
    const detection =
      detections.get(key) ??
      enqueueDetection(detectSubjects, uri, { width, height }).catch((error: unknown) => {
        detections.delete(key);
        throw error;
      });
    detections.set(key, detection);
    return detection;
  }

  /** Caches the name, because the library no longer has it once the photo is deleted. */
  async function getFileName(assetRef: string): Promise<string | null> {
    if (isLibraryAsset(assetRef) && !fileNames.get(assetRef)) {
      // Messages have a form without the name, so a failed lookup does not fail the photo.
      fileNames.set(assetRef, await photoLibrary.getFileName(assetRef).catch(() => null));
    }
    return fileNames.get(assetRef) ?? null;
  }

  return {
    async analyzePhoto(assetRef) {
      const fileName = await getFileName(assetRef);
      try {
        const uri = getAssetUri(services, assetRef);
        const info = await photoDecoder.getInfo(uri);
        const exceededLimit = getExceededLimit(info);
        if (exceededLimit) {
          return { status: 'failed', fileName, cause: exceededLimit };
        }
        const subjects = await getSubjects(uri, info);
        return { status: 'ready', source: buildPhotoSource(assetRef, info, subjects) };
      } catch (error) {
        return { status: 'failed', fileName, cause: getErrorCode(error) };
      }
    },
  };
}
