import { MIN_SLIDE_COUNT } from '@/document/limits';
import type { Project } from '@/document/schema';
import { addSlide, removeSlide } from '@/document/slideEdits';
import { applyTemplate } from '@/layout/applyTemplate';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { chooseTemplate } from '@/layout/templateChoices';

/** Lays the photos out over `slideCount` slides, with the current template if it supports that. */
export function changeSlideCount(project: Project, slideCount: number): Project {
  const template = chooseTemplate(project.templateId, getLayoutFrames(project).length, slideCount);
  return applyTemplate(project, template, slideCount);
}

/** Photos that are arranged by hand stay where they are. */
export function incrementSlideCount(project: Project): Project {
  return project.templateId === null
    ? addSlide(project)
    : changeSlideCount(project, project.slideCount + 1);
}

export function decrementSlideCount(project: Project): Project {
  return project.templateId === null
    ? removeSlide(project, project.slideCount - 1)
    : changeSlideCount(project, project.slideCount - 1);
}

/** Returns false when `decrementSlideCount` would pass the limit or delete a frame. */
export function canDecrementSlideCount(project: Project): boolean {
  return (
    project.slideCount > MIN_SLIDE_COUNT &&
    (project.templateId !== null ||
      decrementSlideCount(project).frames.length === project.frames.length)
  );
}
