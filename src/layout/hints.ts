import { getCanvasSize } from '@/document/canvas';
import { getVisibleBox } from '@/document/crop';
import { convertBoxesToCanvas, countDividers, uniteBoxes } from '@/document/faces';
import { EPSILON, getFrameBounds, intersectRects } from '@/document/geometry';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Project } from '@/document/schema';

interface DividedFace {
  frameId: string;
  /** The slide to the left of the divider. */
  slideIndex: number;
}

/** True when a format switch, swap or replacement left a template's frame unable to hold its faces. */
export function hasFaceCutByTemplate(project: Project): boolean {
  return (
    project.templateId !== null &&
    getPhotoFrames(project).some((frame) => {
      const faces = uniteBoxes(frame.faceBoxes);
      const { w, h } = getVisibleBox(frame);
      return faces && !frame.isCropManual && Math.max(faces.w - w, faces.h - h) > EPSILON;
    })
  );
}

/** Returns the faces whose visible part lies on more than one slide. */
export function findDividedFaces(project: Project): DividedFace[] {
  const canvasRect = { x: 0, y: 0, ...getCanvasSize(project) };
  return getPhotoFrames(project).flatMap((frame) => {
    const visibleRect = intersectRects(getFrameBounds(frame), canvasRect);
    return convertBoxesToCanvas(frame, frame.faceBoxes)
      .map((rect) => visibleRect && intersectRects(rect, visibleRect))
      .filter((rect) => rect !== null)
      .filter(({ x, width }) => countDividers(x, x + width) > 0)
      .map(({ x }) => ({ frameId: frame.id, slideIndex: Math.floor(x + EPSILON) }));
  });
}
