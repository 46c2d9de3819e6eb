import { clampValue } from '@/document/geometry';
import { MIN_OVERHANG } from '@/layout/search/slivers';
import type { LayoutContext } from '@/layout/Template';
import { createRange } from '@/utils/createRange';

/** Returns the x positions at which the first `arrangedCount` photos may end. */
export type ListEdges = (context: LayoutContext, arrangedCount: number) => number[];

/** The number of grid positions that one search considers, over all photos. */
const TOTAL_EDGE_COUNT = 144;
/** How far an edge may lie from its position at equal photo widths. */
const RADIUS_IN_PHOTO_WIDTHS = 2.5;
/** In slide widths. */
const MIN_RADIUS = 0.6;
const MAX_RADIUS = 1.3;

function listGridPositions(center: number, radius: number, stepsPerSlide: number): number[] {
  const firstStep = Math.ceil((center - radius) * stepsPerSlide);
  const lastStep = Math.floor((center + radius) * stepsPerSlide);
  return createRange(lastStep - firstStep + 1).map((step) => (firstStep + step) / stepsPerSlide);
}

/** For templates whose blocks fill whole slides. */
export function listSlideEdges(
  { photos, slideCount }: LayoutContext,
  arrangedCount: number
): number[] {
  const meanWidth = slideCount / photos.length;
  return listGridPositions(arrangedCount * meanWidth, meanWidth + 1, 1).filter(
    (x) => x > 0 && x < slideCount
  );
}

/** For templates whose blocks flow across the dividers. */
export function listFlowEdges(
  { photos, slideCount }: LayoutContext,
  arrangedCount: number
): number[] {
  const meanWidth = slideCount / photos.length;
  const radius = clampValue(RADIUS_IN_PHOTO_WIDTHS * meanWidth, MIN_RADIUS, MAX_RADIUS);
  const edgeCount = TOTAL_EDGE_COUNT / photos.length;
  const stepsPerSlide = Math.round(edgeCount / (2 * radius));
  const gridEdges = listGridPositions(arrangedCount * meanWidth, radius, stepsPerSlide)
    .filter((x) => x > 0 && x < slideCount)
    .filter((x) => Number.isInteger(x) || Math.abs(x - Math.round(x)) >= MIN_OVERHANG);
  // The edge of equal widths guarantees that every search has a solution.
  return [...gridEdges, arrangedCount * meanWidth];
}
