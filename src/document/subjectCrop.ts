import { getBorderInsets } from '@/document/border';
import { clampCrop, getDrawnPhotoSize } from '@/document/crop';
import {
  convertBoxToCanvas,
  countDividers,
  type FaceGeometry,
  padFaceBox,
  uniteBoxes,
} from '@/document/faces';
import { SLIDE_WIDTH_PT } from '@/document/formats';
import { clampValue, convertToRadians, EPSILON, type Point, type Rect } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';

type EdgeStyle = Pick<PhotoFrame, 'borderWidth' | 'borderStyle' | 'cornerRadius'>;
export type SubjectGeometry = FaceGeometry & EdgeStyle & Pick<PhotoFrame, 'subjectBox'>;

/** An interval on one axis of the photo, normalized to 0..1. */
interface Interval {
  start: number;
  end: number;
}

const WHOLE_PHOTO: Box = { x: 0, y: 0, w: 1, h: 1 };
/** How far a rounded corner cuts into the frame on each axis, as a share of its radius. */
const CORNER_INSET_SHARE = 1 - Math.SQRT1_2;
/** Share of the free height that goes above the heads, which puts the eyes in the upper half. */
const HEADROOM_SHARE = 0.3;

/** Returns the distance from the frame's edges within which the photo may be hidden. */
export function getEdgeClearance(style: EdgeStyle): Point {
  'worklet';
  const border = getBorderInsets(style);
  const cornerInset = (style.cornerRadius / SLIDE_WIDTH_PT) * CORNER_INSET_SHARE;
  return { x: border.x + cornerInset, y: border.y + cornerInset };
}

/**
 * Returns the crop centers at which a window of `length` covers only the photo and holds each of
 * `regions`, most important first. A region that is too long is held as nearly as possible.
 */
function findCenterInterval(length: number, clearance: number, regions: Interval[]): Interval {
  'worklet';
  const radius = length / 2 - clearance;
  let start = Math.min(length / 2, 0.5);
  let end = 1 - start;
  for (const region of regions) {
    const first = clampValue(region.end - radius, start, end);
    const second = clampValue(region.start + radius, start, end);
    start = Math.min(first, second);
    end = Math.max(first, second);
  }
  return { start, end };
}

/** Returns the sum, over `rects` moved by `shift`, of the share that a divider cuts off. */
function measureDividerCuts(rects: Rect[], shift: number): number {
  'worklet';
  let total = 0;
  for (const { x, width } of rects) {
    if (countDividers(x + shift, x + shift + width) > 0) {
      const center = x + shift + width / 2;
      total += 0.5 - Math.abs(center - Math.round(center)) / width;
    }
  }
  return total;
}

/** Returns the `cropX` within `interval` that cuts the faces least, nearest to the current one. */
function avoidDividers(frame: FaceGeometry, faces: Box[], interval: Interval): number {
  'worklet';
  const direction = Math.cos(convertToRadians(frame.rotation)) * (frame.mirrored ? 1 : -1);
  const shiftPerCropUnit = getDrawnPhotoSize(frame).width * direction;
  if (Math.abs(shiftPerCropUnit) * (interval.end - interval.start) < EPSILON) {
    return frame.cropX;
  }
  const rects = faces.map((face) => convertBoxToCanvas(frame, face));
  let best = { cropX: frame.cropX, cuts: measureDividerCuts(rects, 0) };
  if (best.cuts === 0) {
    return frame.cropX;
  }
  // The cuts have their minimum where an edge of a face meets a divider, or at an end of `interval`.
  const candidates = rects
    .flatMap(({ x, width }) => [x, x + width].map((edge) => Math.round(x + width / 2) - edge))
    .map((shift) =>
      clampValue(frame.cropX + shift / shiftPerCropUnit, interval.start, interval.end)
    )
    .sort((first, second) => Math.abs(first - frame.cropX) - Math.abs(second - frame.cropX));
  for (const cropX of new Set(candidates)) {
    const cuts = measureDividerCuts(rects, (cropX - frame.cropX) * shiftPerCropUnit);
    if (cuts < best.cuts - EPSILON) {
      best = { cropX, cuts };
    }
  }
  return best.cropX;
}

/**
 * Replaces the crop with the automatic one. In order of priority, it covers the frame, holds the
 * faces, keeps them off the dividers and holds the subject. With no subject it is centered.
 */
export function cropToSubject<T extends SubjectGeometry>(frame: T): T {
  'worklet';
  const cropped = { ...frame, cropScale: 1, isCropManual: false };
  const photoSize = getDrawnPhotoSize(cropped);
  const clearance = getEdgeClearance(frame);
  const paddedFaces = frame.faceBoxes.map(padFaceBox);
  const regions = [uniteBoxes(frame.faceBoxes), uniteBoxes(paddedFaces)].filter(
    (region) => region !== null
  );
  const visibleHeight = frame.height / photoSize.height;
  const xInterval = findCenterInterval(
    frame.width / photoSize.width,
    clearance.x / photoSize.width,
    regions.map(({ x, w }) => ({ start: x, end: x + w }))
  );
  const yInterval = findCenterInterval(
    visibleHeight,
    clearance.y / photoSize.height,
    regions.map(({ y, h }) => ({ start: y, end: y + h }))
  );

  const hasFaces = paddedFaces.length > 0;
  const subject = frame.subjectBox ?? uniteBoxes(paddedFaces) ?? WHOLE_PHOTO;
  const freeHeight = Math.max(visibleHeight - (2 * clearance.y) / photoSize.height - subject.h, 0);
  const offsetY = hasFaces ? freeHeight * (0.5 - HEADROOM_SHARE) : 0;
  cropped.cropX = clampValue(subject.x + subject.w / 2, xInterval.start, xInterval.end);
  cropped.cropY = clampValue(subject.y + subject.h / 2 + offsetY, yInterval.start, yInterval.end);
  if (hasFaces) {
    cropped.cropX = avoidDividers(cropped, paddedFaces, xInterval);
  }
  return cropped;
}

/** Updates the crop after a change of shape: a manual crop keeps its focal point. */
export function refitCrop(frame: PhotoFrame): PhotoFrame {
  'worklet';
  return frame.isCropManual ? clampCrop(frame) : cropToSubject(frame);
}
