import { decodeModelOutput, type FaceModelOutput, type ScoredRect } from '@/detection/faceModel';
import { getArea, intersectRects, type Rect, type Size } from '@/document/geometry';
import type { Box } from '@/document/schema';

const MIN_FACE_SCORE = 0.6;
/** A candidate below `MIN_FACE_SCORE` is only a reason to search at a higher resolution. */
const MIN_CANDIDATE_SCORE = 0.35;
/** In pixels. The model's score falls off for narrower faces. */
const SMALL_FACE_WIDTH = 20;
/** Fraction of the photo's short side. Smaller detections are mostly texture, never a subject. */
const MIN_FACE_SIZE = 0.025;
/** Candidates are one face when they overlap by more than this fraction of the smaller one. */
const SAME_FACE_OVERLAP = 0.5;
/** A candidate is partial when its tile holds less than this fraction of it. */
const MIN_FRACTION_IN_TILE = 0.95;

/** The rectangle lies inside the photo and is normalized to 0..1. */
export interface FaceCandidate extends ScoredRect {
  /** True when the edge of the tile cut the face, which makes the rectangle unreliable. */
  isPartial: boolean;
}

/** Converts the model's output for one tile of an image. */
export function getFaceCandidates(
  output: FaceModelOutput,
  tile: Rect,
  { width, height }: Size
): FaceCandidate[] {
  return decodeModelOutput(output, MIN_CANDIDATE_SCORE).flatMap((detection) => {
    const rect = intersectRects(
      { ...detection, x: tile.x + detection.x, y: tile.y + detection.y },
      { x: 0, y: 0, width, height }
    );
    if (!rect) {
      return [];
    }
    return {
      x: rect.x / width,
      y: rect.y / height,
      width: rect.width / width,
      height: rect.height / height,
      score: detection.score,
      isPartial: getArea(intersectRects(rect, tile)) < getArea(rect) * MIN_FRACTION_IN_TILE,
    };
  });
}

/** Returns whether an image of `imageSize` may hold faces that are too small to be found. */
export function hasSmallCandidate(candidates: FaceCandidate[], imageSize: Size): boolean {
  return candidates.some(({ width }) => width * imageSize.width < SMALL_FACE_WIDTH);
}

function isSameFace(first: Rect, second: Rect): boolean {
  const smallerArea = Math.min(getArea(first), getArea(second));
  return getArea(intersectRects(first, second)) > smallerArea * SAME_FACE_OVERLAP;
}

function averageByScore(group: FaceCandidate[]): Box {
  const totalScore = group.reduce((sum, { score }) => sum + score, 0);
  const getAverage = (key: keyof Rect): number =>
    group.reduce((sum, candidate) => sum + candidate[key] * candidate.score, 0) / totalScore;
  return {
    x: getAverage('x'),
    y: getAverage('y'),
    w: getAverage('width'),
    h: getAverage('height'),
  };
}

/** Returns one box a face, left to right. Partial candidates count only without a whole one. */
export function mergeFaceCandidates(candidates: FaceCandidate[]): Box[] {
  const rankedCandidates = candidates
    .filter(({ score }) => score >= MIN_FACE_SCORE)
    .filter(({ width, height }) => Math.max(width, height) >= MIN_FACE_SIZE)
    .sort(
      (first, second) =>
        Number(first.isPartial) - Number(second.isPartial) || second.score - first.score
    );
  const groups: FaceCandidate[][] = [];
  for (const candidate of rankedCandidates) {
    const group = groups.find(([best]) => isSameFace(best, candidate));
    if (!group) {
      groups.push([candidate]);
    } else if (candidate.isPartial === group[0].isPartial) {
      group.push(candidate);
    }
  }
  return groups.map(averageByScore).sort((first, second) => first.x - second.x);
}
