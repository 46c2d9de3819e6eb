import { getPhotoFrames } from '@/document/photoFrame';
import type { Project } from '@/document/schema';
import { applyTemplate } from '@/layout/applyTemplate';
import { positionInCell } from '@/layout/layoutCell';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { chooseTemplate } from '@/layout/templateChoices';

const MAX_SHUFFLE_ATTEMPT_COUNT = 4;
/** A shuffle has to move some photo by more than this, in slide widths. */
const MIN_SHUFFLE_DISTANCE = 0.05;

/** Lays the photos out over `slideCount` slides, with the current template if it supports that. */
export function changeSlideCount(project: Project, slideCount: number): Project {
  const template = chooseTemplate(project.templateId, getLayoutFrames(project).length, slideCount);
  return applyTemplate(project, template, slideCount);
}

/** Changes the spacing or margin, in pt. Every photo stays in its cell. */
export function changeGaps(
  project: Project,
  gaps: Partial<Pick<Project, 'spacing' | 'margin'>>
): Project {
  if (project.templateId === null) {
    return project;
  }
  const changed = { ...project, ...gaps };
  const frames = project.frames.map((frame) =>
    frame.kind === 'photo' ? positionInCell(frame, changed) : frame
  );
  return { ...changed, frames };
}

function hasMovedPhoto(previous: Project, next: Project): boolean {
  const nextFrames = getPhotoFrames(next);
  return getLayoutFrames(previous).some(({ x, y }, index) => {
    return Math.hypot(nextFrames[index].x - x, nextFrames[index].y - y) > MIN_SHUFFLE_DISTANCE;
  });
}

/** Applies the template's next variation or, when it has none, moves the first photo to the end. */
export function shuffleLayout(project: Project): Project {
  for (let count = 1; count <= MAX_SHUFFLE_ATTEMPT_COUNT; count += 1) {
    const layoutSeed = project.layoutSeed + count;
    const variation = changeSlideCount({ ...project, layoutSeed }, project.slideCount);
    if (hasMovedPhoto(project, variation)) {
      return variation;
    }
  }
  const [firstPhoto] = getLayoutFrames(project);
  const frames = [...project.frames.filter((frame) => frame !== firstPhoto), firstPhoto];
  const layoutSeed = project.layoutSeed + MAX_SHUFFLE_ATTEMPT_COUNT;
  return changeSlideCount({ ...project, frames, layoutSeed }, project.slideCount);
}
