import type { Project } from '@/document/schema';
import { applyTemplate } from '@/layout/applyTemplate';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { supportsCounts, type TemplateChoice } from '@/layout/templateChoices';
import { isSlideEmpty } from '@/rendering/slideQuality';
import { createRange } from '@/utils/createRange';

/** Applies the template, on fewer slides if close-ups are too narrow to reach every slide. */
export function applyChoice(project: Project, { template, slideCount }: TemplateChoice): Project {
  const result = applyTemplate(project, template, slideCount);
  const hasEmptySlide = createRange(slideCount).some((index) => isSlideEmpty(result, index));
  return hasEmptySlide && supportsCounts(template, getLayoutFrames(project).length, slideCount - 1)
    ? applyChoice(project, { template, slideCount: slideCount - 1 })
    : result;
}
