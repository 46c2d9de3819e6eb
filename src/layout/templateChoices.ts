import { clampValue } from '@/document/geometry';
import type { Template } from '@/layout/Template';
import { strip } from '@/layout/templates/strip';
import { TEMPLATES } from '@/layout/templates/templates';
import { wall } from '@/layout/templates/wall';

export interface TemplateChoice {
  template: Template;
  slideCount: number;
}

const MAX_DEFAULT_STRIP_PHOTO_COUNT = 3;
const MIN_DEFAULT_STRIP_SLIDE_COUNT = 3;
const DEFAULT_WALL_PHOTOS_PER_SLIDE = 3;

export function supportsCounts(
  template: Template,
  photoCount: number,
  slideCount: number
): boolean {
  const { minimum, maximum } = template.getSlideCountRange(photoCount);
  return slideCount >= minimum && slideCount <= maximum;
}

export function getDefaultChoice(photoCount: number): TemplateChoice {
  return photoCount <= MAX_DEFAULT_STRIP_PHOTO_COUNT
    ? { template: strip, slideCount: Math.max(photoCount + 1, MIN_DEFAULT_STRIP_SLIDE_COUNT) }
    : { template: wall, slideCount: Math.ceil(photoCount / DEFAULT_WALL_PHOTOS_PER_SLIDE) };
}

/** Returns the preferred template if it supports the counts. Strip or Wall supports any. */
export function chooseTemplate(
  preferredId: string | null,
  photoCount: number,
  slideCount: number
): Template {
  const candidates = [...TEMPLATES.filter(({ id }) => id === preferredId), strip];
  return candidates.find((template) => supportsCounts(template, photoCount, slideCount)) ?? wall;
}

/** Returns the templates that support `slideCount`, then the others at a count that suits them. */
export function listTemplateChoices(photoCount: number, slideCount: number): TemplateChoice[] {
  if (photoCount === 0) {
    return [];
  }
  const choices = TEMPLATES.flatMap((template) => {
    if (supportsCounts(template, photoCount, slideCount)) {
      return [{ template, slideCount }];
    }
    const { minimum, maximum } = template.getSlideCountRange(photoCount);
    const idealCount = Math.round(photoCount / template.idealPhotosPerSlide);
    return maximum < minimum
      ? []
      : [{ template, slideCount: clampValue(idealCount, minimum, maximum) }];
  });
  return [
    ...choices.filter((choice) => choice.slideCount === slideCount),
    ...choices.filter((choice) => choice.slideCount !== slideCount),
  ];
}
