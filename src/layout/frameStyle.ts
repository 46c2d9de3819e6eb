import { DEFAULT_FRAME_STYLE, type FrameStyle, getPhotoFrames } from '@/document/photoFrame';
import type { Frame, PhotoFrame, Project } from '@/document/schema';
import { refitLayoutCrop } from '@/layout/layoutCrop';
import type { Template } from '@/layout/Template';

/** A template's full-bleed photos keep square corners. */
function canRoundCorners(project: Project, frame: Frame): frame is PhotoFrame {
  return frame.kind === 'photo' && (project.templateId === null || !frame.layoutCell?.isFullBleed);
}

/** Returns the largest corner radius among the photos, in pt. */
export function getCornerRadius(project: Project): number {
  const frames = getPhotoFrames(project).filter((frame) => canRoundCorners(project, frame));
  return Math.max(0, ...frames.map(({ cornerRadius }) => cornerRadius));
}

export function setCornerRadius(project: Project, cornerRadius: number): Project {
  const frames = project.frames.map((frame) =>
    canRoundCorners(project, frame) ? refitLayoutCrop({ ...frame, cornerRadius }) : frame
  );
  return { ...project, frames };
}

/** Returns the style fields to overwrite when `template` lays out `frame`. */
export function getFrameStyle(
  project: Project,
  template: Template,
  frame: PhotoFrame,
  isFullBleed: boolean
): Partial<FrameStyle> {
  if (isFullBleed) {
    return DEFAULT_FRAME_STYLE;
  }
  const style = { ...DEFAULT_FRAME_STYLE, ...template.frameStyle };
  if (project.templateId !== template.id) {
    return style;
  }
  return frame.layoutCell?.isFullBleed ? { ...style, cornerRadius: getCornerRadius(project) } : {};
}
