import { getPhotoFrames } from '@/document/photoFrame';
import type { LayoutCell, Project } from '@/document/schema';
import { positionInCell } from '@/layout/layoutCell';

/** Returns no cell once the photos are arranged by hand. */
function getLayoutCells(project: Project): LayoutCell[] {
  return project.templateId === null
    ? []
    : getPhotoFrames(project).flatMap(({ layoutCell }) => layoutCell ?? []);
}

function hasCommonSlide(first: LayoutCell, second: LayoutCell): boolean {
  return (
    first.firstSlideIndex <= second.lastSlideIndex && second.firstSlideIndex <= first.lastSlideIndex
  );
}

export function canSetMargin(project: Project): boolean {
  return getLayoutCells(project).some(({ isFullBleed }) => !isFullBleed);
}

/** Returns true when some photo that spacing applies to has a neighbor. */
export function canSetSpacing(project: Project): boolean {
  const cells = getLayoutCells(project);
  return cells.some(
    (cell) =>
      !cell.isFullBleed && cells.some((other) => other !== cell && hasCommonSlide(cell, other))
  );
}

function positionPhotos(project: Project): Project {
  const frames = project.frames.map((frame) =>
    frame.kind === 'photo' ? positionInCell(frame, project) : frame
  );
  return { ...project, frames };
}

/** `spacing` is in pt. Every photo stays in its cell. */
export function setSpacing(project: Project, spacing: number): Project {
  return canSetSpacing(project) ? positionPhotos({ ...project, spacing }) : project;
}

/** `margin` is in pt. Every photo stays in its cell. */
export function setMargin(project: Project, margin: number): Project {
  return canSetMargin(project) ? positionPhotos({ ...project, margin }) : project;
}
