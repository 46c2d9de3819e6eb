import type { Size } from '@/document/geometry';
import type { Box } from '@/document/schema';

/** Callers run at most this many detections at a time. */
export const MAX_CONCURRENT_DETECTIONS = 3;

/** Boxes are normalized to 0..1 from the top left of the upright photo. */
export interface DetectedSubjects {
  /** Brow to chin, without hair. */
  faceBoxes: Box[];
  salientBox: Box | null;
}

export interface SubjectDetector {
  detectSubjects(uri: string, sourceSize: Size): Promise<DetectedSubjects>;
}
