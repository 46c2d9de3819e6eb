import { countDividers, measureDividerCuts } from '@/document/faces';
import { EPSILON, getArea, intersectRects, type Rect } from '@/document/geometry';
import { shrinkToContainBox } from '@/layout/faceFit';
import type { MeasuredCell } from '@/layout/search/measureCell';
import { getOverhangs, MIN_OVERHANG, SLIVER_WIDTH } from '@/layout/search/slivers';
import type { Cell } from '@/layout/Template';

/** A cost of 1 is about as bad as cropping 40% of one photo. */
const WEIGHTS = {
  stretch: 4,
  excessCrop: 6,
  croppedSubject: 1.5,
  croppedHair: 12,
  reshape: 6,
  reshapedArea: 30,
  smallCell: 6,
  sliver: 30,
  shortOverhang: 1.5,
  dividedSubject: 0.5,
  dividedFace: 3,
  dividedFaceFraction: 24,
  coveredSubject: 5,
  coveredFace: 12,
  smallCover: 4,
};
/** A crop that keeps a smaller fraction of the photo is excessive. */
const MIN_VISIBLE_FRACTION = 0.6;
/** A cell with a shorter side, in slide widths, is small. */
const MIN_CELL_SIDE = 0.45;
/** The fraction of slide 1 that the first photo must fill to have no cover cost. */
const COVER_FRACTION = 0.6;
/** A subject that is wider than this, in slide widths, may cross a divider at no cost. */
const MAX_COMPACT_SUBJECT_WIDTH = 0.8;

function isDivided({ x, width }: Rect): boolean {
  return countDividers(x, x + width) > 0;
}

/** Returns the cost of showing one photo at `stretch` times its natural aspect. */
export function getStretchCost(stretch: number): number {
  return WEIGHTS.stretch * Math.log(stretch) ** 2;
}

function getCropCost({ photo, rect }: Cell): number {
  const stretch = rect.width / rect.height / photo.aspect;
  const visibleFraction = Math.min(stretch, 1 / stretch);
  const { subjectBox } = photo.frame;
  const subjectLength = (stretch < 1 ? subjectBox?.w : subjectBox?.h) ?? 0;
  const subjectLoss = subjectLength > visibleFraction ? 1 - visibleFraction / subjectLength : 0;
  return (
    WEIGHTS.excessCrop * Math.max(MIN_VISIBLE_FRACTION - visibleFraction, 0) +
    (photo.faceBounds ? WEIGHTS.croppedHair : WEIGHTS.croppedSubject) * subjectLoss
  );
}

function getReshapeCost({ photo, rect }: Cell): number {
  if (!photo.faceBounds) {
    return 0;
  }
  const areaLoss =
    1 - getArea(shrinkToContainBox(rect, photo.frame, photo.faceBounds)) / getArea(rect);
  return areaLoss > EPSILON ? WEIGHTS.reshape + WEIGHTS.reshapedArea * areaLoss : 0;
}

function getSizeCost({ rect }: Cell): number {
  const shortSide = Math.min(rect.width, rect.height);
  return shortSide < MIN_CELL_SIDE
    ? WEIGHTS.smallCell * Math.log(shortSide / MIN_CELL_SIDE) ** 2
    : 0;
}

function getDividerCost({ bounds, faces, subject }: MeasuredCell): number {
  if (!isDivided(bounds)) {
    return 0;
  }
  const { left, right } = getOverhangs(bounds);
  const overhang = Math.min(left, right);
  const isSubjectDivided =
    subject !== null && subject.width < MAX_COMPACT_SUBJECT_WIDTH && isDivided(subject);
  return (
    (overhang < SLIVER_WIDTH ? WEIGHTS.sliver : 0) +
    (overhang < MIN_OVERHANG ? WEIGHTS.shortOverhang : 0) +
    (isSubjectDivided ? WEIGHTS.dividedSubject : 0) +
    WEIGHTS.dividedFace * faces.filter(isDivided).length +
    WEIGHTS.dividedFaceFraction * measureDividerCuts(faces, 0)
  );
}

function getOcclusionCost({ bounds, faces, subject }: MeasuredCell, upperBounds: Rect): number {
  const coveredRect = subject && intersectRects(bounds, upperBounds);
  if (!coveredRect) {
    return 0;
  }
  return (
    WEIGHTS.coveredFace * faces.filter((face) => intersectRects(face, coveredRect)).length +
    (WEIGHTS.coveredSubject * getArea(intersectRects(subject, coveredRect))) / getArea(subject)
  );
}

/** Returns the cost, never negative, of the cell's size and aspect. */
export function getShapeCost(cell: Cell): number {
  return getCropCost(cell) + getReshapeCost(cell) + getSizeCost(cell);
}

/** Returns the cost, never negative, of what the dividers cut and what `measured` covers. */
export function getPositionCost(measured: MeasuredCell, lowerCells: MeasuredCell[]): number {
  return lowerCells.reduce(
    (cost, lowerCell) => cost + getOcclusionCost(lowerCell, measured.bounds),
    getDividerCost(measured)
  );
}

/** Returns a cost that grows as the first photo fills less of slide 1. */
export function getCoverCost({ rect }: Cell, slideHeight: number): number {
  const firstSlide = { x: 0, y: 0, width: 1, height: slideHeight };
  const fraction = getArea(intersectRects(rect, firstSlide)) / slideHeight;
  return WEIGHTS.smallCover * Math.max(1 - fraction / COVER_FRACTION, 0);
}
