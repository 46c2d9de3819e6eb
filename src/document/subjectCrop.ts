import { getBorderInsets } from '@/document/border';
import { clampCrop, getDrawnPhotoSize } from '@/document/crop';
import {
  convertBoxesToCanvas,
  measureDividerCuts,
  type PhotoGeometry,
  padFaceBox,
  uniteBoxes,
} from '@/document/faces';
import { SLIDE_WIDTH_PT } from '@/document/formats';
import { clampValue, convertToRadians, EPSILON, type Point } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';

type EdgeStyle = Pick<PhotoFrame, 'borderWidth' | 'borderStyle' | 'cornerRadius'>;
export type SubjectGeometry = PhotoGeometry & EdgeStyle & Pick<PhotoFrame, 'subjectBox'>;

/** The face geometry that the crop reads. It does not depend on the frame. */
export interface FaceRegions {
  paddedFaces: Box[];
  /** The union of the faces, then that of the padded faces. Empty when there is no face. */
  unions: Box[];
}

/** An interval on one axis of the photo, normalized to 0..1. */
interface Interval {
  start: number;
  end: number;
}

const WHOLE_PHOTO: Box = { x: 0, y: 0, w: 1, h: 1 };
/** How far a rounded corner cuts into the frame on each axis, as a fraction of its radius. */
const CORNER_INSET_FRACTION = 1 - Math.SQRT1_2;
/** Fraction of the free height that goes above the heads, which puts the eyes in the upper half. */
const HEADROOM_FRACTION = 0.3;

/** Returns the distance from the frame's edges within which the photo may be hidden. */
export function getEdgeClearance(style: EdgeStyle): Point {
  'worklet';
  const border = getBorderInsets(style);
  const cornerInset = (style.cornerRadius / SLIDE_WIDTH_PT) * CORNER_INSET_FRACTION;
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

/** Returns the `cropX` within `interval` that cuts the faces least, nearest to `preferredX`. */
function avoidDividers(
  frame: PhotoGeometry,
  faces: Box[],
  preferredX: number,
  { start, end }: Interval
): number {
  'worklet';
  const direction = Math.cos(convertToRadians(frame.rotation)) * (frame.mirrored ? 1 : -1);
  const shiftPerCropUnit = getDrawnPhotoSize(frame).width * direction;
  if (Math.abs(shiftPerCropUnit) * (end - start) < EPSILON) {
    return preferredX;
  }
  const rects = convertBoxesToCanvas(frame, faces);
  const measureCuts = (cropX: number): number =>
    measureDividerCuts(rects, (cropX - frame.cropX) * shiftPerCropUnit);
  let best = { cropX: preferredX, cuts: measureCuts(preferredX) };
  if (best.cuts < EPSILON) {
    return preferredX;
  }
  // The cuts are least where an edge of a face meets a divider, or at an end of the interval.
  const candidates = new Set<number>();
  for (const { x, width } of rects) {
    const shift = Math.round(x + width / 2) - x;
    candidates.add(clampValue(frame.cropX + shift / shiftPerCropUnit, start, end));
    candidates.add(clampValue(frame.cropX + (shift - width) / shiftPerCropUnit, start, end));
  }
  for (const cropX of candidates) {
    const cuts = measureCuts(cropX);
    const isNearer = Math.abs(cropX - preferredX) < Math.abs(best.cropX - preferredX);
    if (cuts < best.cuts + (isNearer ? EPSILON : -EPSILON)) {
      best = { cropX, cuts };
    }
  }
  return best.cropX;
}

export function getFaceRegions(faceBoxes: Box[]): FaceRegions {
  'worklet';
  const paddedFaces = faceBoxes.map(padFaceBox);
  const unions = [uniteBoxes(faceBoxes), uniteBoxes(paddedFaces)].filter((box) => box !== null);
  return { paddedFaces, unions };
}

/**
 * Returns the automatic crop's center at the frame's `cropScale`. In order of priority, the crop
 * covers the frame, holds the faces, keeps them off the dividers and holds the subject.
 */
export function findCropCenter(
  frame: SubjectGeometry,
  { paddedFaces, unions }: FaceRegions
): Point {
  'worklet';
  const photoSize = getDrawnPhotoSize(frame);
  const clearance = getEdgeClearance(frame);
  const xInterval = findCenterInterval(
    frame.width / photoSize.width,
    clearance.x / photoSize.width,
    unions.map(({ x, w }) => ({ start: x, end: x + w }))
  );
  const yInterval = findCenterInterval(
    frame.height / photoSize.height,
    clearance.y / photoSize.height,
    unions.map(({ y, h }) => ({ start: y, end: y + h }))
  );
  const hasFaces = paddedFaces.length > 0;
  const subject = frame.subjectBox ?? unions[0] ?? WHOLE_PHOTO;
  const freeHeight = Math.max((frame.height - 2 * clearance.y) / photoSize.height - subject.h, 0);
  const offsetY = hasFaces ? freeHeight * (0.5 - HEADROOM_FRACTION) : 0;
  const x = clampValue(subject.x + subject.w / 2, xInterval.start, xInterval.end);
  return {
    x: hasFaces ? avoidDividers(frame, paddedFaces, x, xInterval) : x,
    y: clampValue(subject.y + subject.h / 2 + offsetY, yInterval.start, yInterval.end),
  };
}

/** Replaces the crop with the automatic one: on the subject, or centered without one. */
export function cropToSubject(frame: PhotoFrame): PhotoFrame {
  'worklet';
  const unscaled = { ...frame, cropScale: 1, isCropManual: false };
  const center = findCropCenter(unscaled, getFaceRegions(frame.faceBoxes));
  return { ...unscaled, cropX: center.x, cropY: center.y };
}

/** Updates the crop after a change of shape: a manual crop keeps its focal point. */
export function refitCrop(frame: PhotoFrame): PhotoFrame {
  'worklet';
  return frame.isCropManual ? clampCrop(frame) : cropToSubject(frame);
}
