import { uniteBoxes } from '@/document/faces';
import { clampValue } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';
import { type FaceRegions, getFaceRegions } from '@/document/subjectCrop';

const MIN_ASPECT = 0.4;
const MAX_ASPECT = 8;

/** A photo with the values that the search reads many times. Aspects are width over height. */
export interface LayoutPhoto {
  frame: PhotoFrame;
  /** In pick order. */
  index: number;
  aspect: number;
  /** The range of cell aspects that shows every head. */
  minAspect: number;
  maxAspect: number;
  /** The union of the padded faces, which no crop may cut. */
  faceBounds: Box | null;
  faceRegions: FaceRegions;
}

export function getFaceBounds(frame: PhotoFrame): Box | null {
  return uniteBoxes(getFaceRegions(frame.faceBoxes).paddedFaces);
}

/** Returns the faces with padding for hair, or null when there is no face. */
export function getHeadBounds(frame: PhotoFrame): Box | null {
  const faceBounds = getFaceBounds(frame);
  return faceBounds && uniteBoxes([faceBounds, frame.subjectBox ?? faceBounds]);
}

export function createLayoutPhoto(frame: PhotoFrame, index: number): LayoutPhoto {
  const aspect = clampValue(frame.sourceWidth / frame.sourceHeight, MIN_ASPECT, MAX_ASPECT);
  const headBounds = getHeadBounds(frame);
  return {
    frame,
    index,
    aspect,
    minAspect: headBounds ? aspect * headBounds.w : 0,
    maxAspect: headBounds ? aspect / headBounds.h : Number.POSITIVE_INFINITY,
    faceBounds: getFaceBounds(frame),
    faceRegions: getFaceRegions(frame.faceBoxes),
  };
}
