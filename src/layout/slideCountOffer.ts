import { getVisibleBox } from '@/document/crop';
import { getSlideHeight, SLIDE_WIDTH_PT } from '@/document/formats';
import { EPSILON } from '@/document/geometry';
import { MAX_SLIDE_COUNT } from '@/document/limits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { PhotoFrame, Project } from '@/document/schema';
import { findDividedFaces } from '@/layout/hints';
import { changeSlideCount } from '@/layout/slideCountEdits';
import { strip } from '@/layout/templates/strip';

/** A panorama counts as cut when a smaller fraction of its width is visible. */
const MIN_VISIBLE_WIDTH = 0.9;

export interface SlideCountOffer {
  reason: 'cutPanorama' | 'dividedFace' | 'closeUp';
  slideCount: number;
}

function findPanoramaOffer(project: Project, frame: PhotoFrame): SlideCountOffer | null {
  const fullWidth = (frame.sourceWidth / frame.sourceHeight) * getSlideHeight(project.format);
  const slideCount = Math.ceil(fullWidth - EPSILON);
  const isCut = getVisibleBox(frame).w < MIN_VISIBLE_WIDTH;
  return isCut && slideCount > project.slideCount && slideCount <= MAX_SLIDE_COUNT
    ? { reason: 'cutPanorama', slideCount }
    : null;
}

function findDividedFaceOffer(project: Project): SlideCountOffer | null {
  if (findDividedFaces(project).length === 0) {
    return null;
  }
  let slideCount = project.slideCount - 1;
  while (slideCount > 1 && findDividedFaces(changeSlideCount(project, slideCount)).length > 0) {
    slideCount -= 1;
  }
  return { reason: 'dividedFace', slideCount };
}

/** The frame of a close-up is narrowed to hold its face, so it leaves slides unfilled. */
function findCloseUpOffer(project: Project, frame: PhotoFrame): SlideCountOffer | null {
  const filledWidth = frame.width + (2 * project.margin) / SLIDE_WIDTH_PT;
  const slideCount = Math.max(Math.floor(filledWidth + EPSILON), 1);
  return slideCount < project.slideCount ? { reason: 'closeUp', slideCount } : null;
}

/** Returns a slide count that suits a strip of one automatically cropped photo better, or null. */
export function findSlideCountOffer(project: Project): SlideCountOffer | null {
  const frames = getPhotoFrames(project);
  if (project.templateId !== strip.id || frames.length !== 1 || frames[0].isCropManual) {
    return null;
  }
  return (
    findPanoramaOffer(project, frames[0]) ??
    findDividedFaceOffer(project) ??
    findCloseUpOffer(project, frames[0])
  );
}
