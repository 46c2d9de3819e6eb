import { getCanvasSize } from '@/document/canvas';
import { getVisibleBox } from '@/document/crop';
import { convertBoxesToCanvas, countDividers, uniteBoxes } from '@/document/faces';
import { getSlideHeight } from '@/document/formats';
import { EPSILON, getFrameBounds, intersectRects } from '@/document/geometry';
import { MAX_SLIDE_COUNT } from '@/document/limits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Project } from '@/document/schema';
import { strip } from '@/layout/templates/strip';

/** A panorama counts as cut when a smaller fraction of its width is visible. */
const MIN_VISIBLE_WIDTH = 0.9;

interface DividedFace {
  frameId: string;
  /** The slide to the left of the divider. */
  slideIndex: number;
}

/** Returns the slide count that shows the whole width of a cut panorama, or null. */
export function findWholePanoramaSlideCount(project: Project): number | null {
  const frames = getPhotoFrames(project);
  if (project.templateId !== strip.id || frames.length !== 1) {
    return null;
  }
  const [frame] = frames;
  const fullWidth = (frame.sourceWidth / frame.sourceHeight) * getSlideHeight(project.format);
  const slideCount = Math.ceil(fullWidth - EPSILON);
  const isCut = !frame.isCropManual && getVisibleBox(frame).w < MIN_VISIBLE_WIDTH;
  return isCut && slideCount > project.slideCount && slideCount <= MAX_SLIDE_COUNT
    ? slideCount
    : null;
}

/** Returns the count of slides that a photo fills, if its faces keep it off the last one. */
export function findCloseUpSlideCount(project: Project): number | null {
  const frames = getPhotoFrames(project);
  if (project.templateId !== strip.id || frames.length !== 1) {
    return null;
  }
  const slideCount = Math.max(Math.floor(frames[0].width + EPSILON), 1);
  return slideCount < project.slideCount ? slideCount : null;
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
