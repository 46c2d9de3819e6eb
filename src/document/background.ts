import { getCanvasSize } from '@/document/canvas';
import { EPSILON, type FrameGeometry, getFrameBounds } from '@/document/geometry';
import { containsPoint } from '@/document/hitTest';
import { INKS } from '@/document/inks';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Background, Project } from '@/document/schema';

/** A narrower gap between photos counts as covered, in slide widths. */
const MIN_VISIBLE_GAP = 0.03;

/** Sets a background that the user chose, which templates then keep. */
export function setManualBackground(project: Project, background: Background): Project {
  return { ...project, background, isBackgroundManual: true };
}

/** Returns null for an image background. */
export function getPlainColor(background: Background): string | null {
  if (background.type === 'ink') {
    return INKS[background.value].color;
  }
  return background.type === 'color' ? background.value : null;
}

/** Returns a coordinate just past each of `edges` that lies within 0..`limit`. */
function getSampleCoordinates(edges: number[], limit: number): number[] {
  return [0, ...edges].map((edge) => edge + EPSILON).filter((value) => value > 0 && value < limit);
}

/** Two expanded frames overlap when the gap between them is under `MIN_VISIBLE_GAP`. */
function expandOverGaps(frame: FrameGeometry): FrameGeometry {
  return { ...frame, width: frame.width + MIN_VISIBLE_GAP, height: frame.height + MIN_VISIBLE_GAP };
}

/** True when rectangular photos leave no gap. A gap starts at a canvas edge or where a photo ends. */
export function isBackgroundCovered(project: Project): boolean {
  const canvasSize = getCanvasSize(project);
  const photos = getPhotoFrames(project)
    .filter(({ rotation, cornerRadius }) => rotation === 0 && cornerRadius === 0)
    .map(expandOverGaps);
  const bounds = photos.map(getFrameBounds);
  const xSamples = getSampleCoordinates(
    bounds.map(({ x, width }) => x + width),
    canvasSize.width
  );
  const ySamples = getSampleCoordinates(
    bounds.map(({ y, height }) => y + height),
    canvasSize.height
  );
  return xSamples.every((x) =>
    ySamples.every((y) => photos.some((photo) => containsPoint(photo, { x, y }, 0)))
  );
}
