import { getDrawnPhotoSize } from '@/document/crop';
import { convertBoxesToCanvas, measureDividerCuts } from '@/document/faces';
import { EPSILON } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';
import {
  findCropCenter,
  getEdgeClearance,
  getFaceRegions,
  refitCrop,
} from '@/document/subjectCrop';
import { getHeadBounds } from '@/layout/layoutPhoto';

const MAX_ZOOM = 1.3;
const ZOOM_STEP = 0.02;
/** A zoom of 10% is worth moving 5% of a face off a divider. */
const ZOOM_WEIGHT = 0.5;

/** Returns the largest `cropScale` at which an unzoomed frame still shows `box`. */
function getMaxZoom(frame: PhotoFrame, box: Box): number {
  const photoSize = getDrawnPhotoSize(frame);
  const clearance = getEdgeClearance(frame);
  return Math.min(
    (frame.width - 2 * clearance.x) / (box.w * photoSize.width),
    (frame.height - 2 * clearance.y) / (box.h * photoSize.height),
    MAX_ZOOM
  );
}

/** Refits the crop. An automatic one zooms in a little where that moves faces off a divider. */
export function refitLayoutCrop(frame: PhotoFrame): PhotoFrame {
  const refitted = refitCrop(frame);
  const headBounds = getHeadBounds(frame);
  if (!headBounds || frame.isCropManual) {
    return refitted;
  }
  const faceRegions = getFaceRegions(frame.faceBoxes);
  const getCost = (candidate: PhotoFrame): number =>
    measureDividerCuts(convertBoxesToCanvas(candidate, faceRegions.paddedFaces), 0) +
    ZOOM_WEIGHT * (candidate.cropScale - 1);

  let best = { frame: refitted, cost: getCost(refitted) };
  const maxZoom = best.cost > EPSILON ? getMaxZoom(refitted, headBounds) : 1;
  for (let cropScale = 1 + ZOOM_STEP; cropScale <= maxZoom; cropScale += ZOOM_STEP) {
    const center = findCropCenter({ ...refitted, cropScale }, faceRegions);
    const zoomed = { ...refitted, cropScale, cropX: center.x, cropY: center.y };
    const cost = getCost(zoomed);
    if (cost < best.cost) {
      best = { frame: zoomed, cost };
    }
  }
  return best.frame;
}
