import {
  assertSlideIndex,
  clampFrameHorizontally,
  getSlideIndexAt,
  sortBySlide,
} from '@/document/canvas';
import { clampValue, EPSILON, getFrameBounds } from '@/document/geometry';
import { MAX_SLIDE_COUNT, MIN_FRAME_SIZE, MIN_SLIDE_COUNT } from '@/document/limits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame, LayoutCell, Project } from '@/document/schema';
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

/** True when a template lays out each photo on one slide, behind every other frame. */
function hasIndependentSlides(project: Project): boolean {
  return (
    project.templateId !== null &&
    getPhotoFrames(project).every((photo, index) => {
      const slideIndex = getSlideIndexAt(project, photo.x);
      return (
        photo === project.frames[index] &&
        photo.layoutCell?.firstSlideIndex === slideIndex &&
        photo.layoutCell.lastSlideIndex === slideIndex
      );
    })
  );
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
  const keepsTemplate = hasIndependentSlides(project);
  const frames = project.frames.map((frame): Frame => {
    const slideIndex = getSlideIndexAt(project, frame.x);
    const offset = slideOrder.indexOf(slideIndex) - slideIndex;
    if (offset === 0 || spansEverySlide(frame, project.slideCount)) {
      return frame;
    }
    const moved = clampFrameHorizontally({ ...frame, x: frame.x + offset }, project.slideCount);
    return keepsTemplate && moved.kind === 'photo' && moved.layoutCell
      ? { ...moved, layoutCell: shiftLayoutCell(moved.layoutCell, offset) }
      : moved;
  });
  if (!keepsTemplate) {
    return { ...project, frames, templateId: null };
  }
  // A template takes the photos in the order of `frames`.
  const photos = sortBySlide(project, getPhotoFrames({ frames }));
  return { ...project, frames: [...photos, ...frames.slice(photos.length)] };
}
