import { clampFrameHorizontally } from '@/document/canvas';
import { type FormatId, getSlideHeight } from '@/document/formats';
import { scaleFrame } from '@/document/frameScale';
import { clampValue, EPSILON, getFrameBounds } from '@/document/geometry';
import type { Frame, Project } from '@/document/schema';
import { refitCrop } from '@/document/subjectCrop';

function shrinkToHeight(frame: Frame, maxHeight: number, slideCount: number): Frame {
  const scale = maxHeight / getFrameBounds(frame).height;
  if (scale >= 1 - EPSILON) {
    return frame;
  }
  // Text has whole point sizes: round down, so that it fits.
  const fittingScale =
    frame.kind === 'text' ? Math.floor(frame.sizePt * scale) / frame.sizePt : scale;
  return clampFrameHorizontally(scaleFrame(frame, fittingScale), slideCount);
}

function convertFrame(frame: Frame, project: Project, nextHeight: number): Frame {
  const previousHeight = getSlideHeight(project.format);
  const ratio = nextHeight / previousHeight;
  if (frame.kind === 'photo' && frame.rotation === 0) {
    return refitCrop({ ...frame, y: frame.y * ratio, height: frame.height * ratio });
  }
  // A frame that already bleeds off an edge may keep doing so, but no further.
  const bounds = getFrameBounds(frame);
  const top = Math.min(bounds.y, 0);
  const bottom = nextHeight + Math.max(bounds.y + bounds.height - previousHeight, 0);
  const fitted = shrinkToHeight(frame, bottom - top, project.slideCount);
  const halfHeight = getFrameBounds(fitted).height / 2;
  return { ...fitted, y: clampValue(frame.y * ratio, top + halfHeight, bottom - halfHeight) };
}

/**
 * Keeps x and scales y by the height ratio. Unrotated photos scale their height too, so a
 * full-bleed strip stays full-bleed. Other frames keep their shape and stay on the slide.
 */
export function changeFormat(project: Project, format: FormatId): Project {
  if (format === project.format) {
    return project;
  }
  const frames = project.frames.map((frame) =>
    convertFrame(frame, project, getSlideHeight(format))
  );
  return { ...project, format, frames };
}
