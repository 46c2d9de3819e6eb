import { MAX_SLIDE_COUNT } from '@/document/limits';
import type { SlideCountRange } from '@/layout/Template';

const MAX_PHOTOS_PER_SLIDE = 4;
const MAX_SLIDES_PER_PHOTO = 1.5;

/** Returns the slide counts at which photos are neither tiny nor cropped to a thin band. */
export function getStandardSlideCountRange(photoCount: number): SlideCountRange {
  return {
    minimum: Math.ceil(photoCount / MAX_PHOTOS_PER_SLIDE),
    maximum: Math.min(Math.floor((photoCount + 1) * MAX_SLIDES_PER_PHOTO), MAX_SLIDE_COUNT),
  };
}
