import { getPhotoFrames } from '@/document/photoFrame';
import type { Project } from '@/document/schema';
import { applyTemplate } from '@/layout/applyTemplate';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { supportsCounts, type TemplateChoice } from '@/layout/templateChoices';
import { isSlideEmpty } from '@/rendering/slideQuality';
import { createRange } from '@/utils/createRange';

/** How far the photos must extend into the last slide, in slide widths. */
const MIN_LAST_SLIDE_COVERAGE = 0.35;

function hasUnusedSlide(project: Project): boolean {
  const rightEdges = getPhotoFrames(project).map(({ x, width }) => x + width / 2);
  return (
    Math.max(...rightEdges) < project.slideCount - 1 + MIN_LAST_SLIDE_COVERAGE ||
    createRange(project.slideCount).some((index) => isSlideEmpty(project, index))
  );
}

/** Applies the template, on fewer slides if close-ups are too narrow to reach every slide. */
export function applyChoice(project: Project, { template, slideCount }: TemplateChoice): Project {
  const result = applyTemplate(project, template, slideCount);
  return hasUnusedSlide(result) &&
    supportsCounts(template, getLayoutFrames(project).length, slideCount - 1)
    ? applyChoice(project, { template, slideCount: slideCount - 1 })
    : result;
}
