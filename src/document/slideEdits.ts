import { assertSlideIndex, clampFrameHorizontally, getSlideIndexAt } from '@/document/canvas';
import { clampValue, EPSILON, getFrameBounds } from '@/document/geometry';
import { MAX_SLIDE_COUNT, MIN_FRAME_SIZE, MIN_SLIDE_COUNT } from '@/document/limits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame, LayoutCell, PhotoFrame, Project } from '@/document/schema';
import { refitCrop } from '@/document/subjectCrop';
import { createRange } from '@/utils/createRange';
import { moveItem } from '@/utils/moveItem';

/** Appends an empty slide. */
export function addSlide(project: Project): Project {
  if (project.slideCount === MAX_SLIDE_COUNT) {
    return project;
  }
  return { ...project, slideCount: project.slideCount + 1, templateId: null };
}

/** Returns `frame` after the removal of `slideIndex`, or null when it lies only on that slide. */
function removeSlideFromFrame(frame: Frame, slideIndex: number, slideCount: number): Frame | null {
  const bounds = getFrameBounds(frame);
  const left = Math.max(bounds.x, 0);
  const right = Math.min(bounds.x + bounds.width, slideCount);
  const extendsLeft = left < slideIndex - EPSILON;
  const extendsRight = right > slideIndex + 1 + EPSILON;
  const mapX = (x: number): number => x - clampValue(x - slideIndex, 0, 1);

  if (right <= slideIndex + EPSILON) {
    return frame;
  }
  if (left >= slideIndex + 1 - EPSILON) {
    return { ...frame, x: frame.x - 1 };
  }
  if (!extendsLeft && !extendsRight) {
    return null;
  }
  if (frame.kind === 'photo' && frame.rotation === 0) {
    const width = Math.max(mapX(right) - mapX(left), MIN_FRAME_SIZE);
    return refitCrop({ ...frame, x: (mapX(left) + mapX(right)) / 2, width });
  }
  // Any other frame moves intact onto the neighbor that it overlaps, or straddles both.
  const offset = extendsRight ? bounds.width / 2 : -bounds.width / 2;
  const x = extendsLeft && extendsRight ? slideIndex : slideIndex + offset;
  return clampFrameHorizontally({ ...frame, x }, slideCount - 1);
}

export function removeSlide(project: Project, slideIndex: number): Project {
  assertSlideIndex(project, slideIndex);
  if (project.slideCount === MIN_SLIDE_COUNT) {
    return project;
  }
  const frames = project.frames
    .map((frame) => removeSlideFromFrame(frame, slideIndex, project.slideCount))
    .filter((frame) => frame !== null);
  return { ...project, frames, slideCount: project.slideCount - 1, templateId: null };
}

function spansEverySlide(frame: Frame, slideCount: number): boolean {
  const bounds = getFrameBounds(frame);
  return bounds.x < 1 - EPSILON && bounds.x + bounds.width > slideCount - 1 + EPSILON;
}

/** True when the photo's layout depends on no slide but the one that holds it. */
function hasSingleSlideCell({ layoutCell }: PhotoFrame): boolean {
  return layoutCell !== undefined && layoutCell.firstSlideIndex === layoutCell.lastSlideIndex;
}

function shiftLayoutCell(cell: LayoutCell, offset: number): LayoutCell {
  return {
    ...cell,
    left: cell.left + offset,
    right: cell.right + offset,
    firstSlideIndex: cell.firstSlideIndex + offset,
    lastSlideIndex: cell.lastSlideIndex + offset,
  };
}

function shiftFrame(frame: Frame, offset: number, slideCount: number): Frame {
  const shifted = clampFrameHorizontally({ ...frame, x: frame.x + offset }, slideCount);
  return shifted.kind === 'photo' && shifted.layoutCell
    ? { ...shifted, layoutCell: shiftLayoutCell(shifted.layoutCell, offset) }
    : shifted;
}

/** A template takes the photos in the order of `frames`. They must be its first items. */
function sortPhotosBySlide(project: Project): Project {
  const photos = getPhotoFrames(project).sort(
    (first, second) => getSlideIndexAt(project, first.x) - getSlideIndexAt(project, second.x)
  );
  return { ...project, frames: [...photos, ...project.frames.slice(photos.length)] };
}

/**
 * A frame moves with the slide that holds its center. A frame that spans every slide stays.
 * The template stays if it lays out each slide by itself.
 */
export function moveSlide(project: Project, fromIndex: number, toIndex: number): Project {
  assertSlideIndex(project, fromIndex);
  assertSlideIndex(project, toIndex);
  if (fromIndex === toIndex) {
    return project;
  }
  const slideOrder = moveItem(createRange(project.slideCount), fromIndex, toIndex);
  const frames = project.frames.map((frame) => {
    const slideIndex = getSlideIndexAt(project, frame.x);
    const offset = slideOrder.indexOf(slideIndex) - slideIndex;
    return offset === 0 || spansEverySlide(frame, project.slideCount)
      ? frame
      : shiftFrame(frame, offset, project.slideCount);
  });
  const keepsTemplate =
    project.templateId !== null &&
    getPhotoFrames(project).every(
      (photo, index) => photo === project.frames[index] && hasSingleSlideCell(photo)
    );
  return keepsTemplate
    ? sortPhotosBySlide({ ...project, frames })
    : { ...project, frames, templateId: null };
}
