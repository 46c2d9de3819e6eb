import isEqual from 'fast-deep-equal';
import { INKS } from '@/document/inks';
import type { FrameStyle } from '@/document/photoFrame';
import type { PhotoFrame, Project } from '@/document/schema';
import { getEdgeClearance, refitCrop } from '@/document/subjectCrop';

export type PhotoAppearance = FrameStyle &
  Pick<PhotoFrame, 'filterId' | 'filterIntensity' | 'warmth'>;

const DEFAULT_BORDER_WIDTH_PT = 6;
/** Sprocket holes are recognizable from this width. */
const FILM_BORDER_WIDTH_PT = 16;

function applyValues(photo: PhotoFrame, values: Partial<PhotoAppearance>): PhotoFrame {
  const edited = { ...photo, ...values };
  // A border or a round corner covers the photo's edge, so an automatic crop moves faces inward.
  return isEqual(getEdgeClearance(edited), getEdgeClearance(photo)) ? edited : refitCrop(edited);
}

/** Sets `values` on one photo, or on every photo when `frameId` is null. */
export function setPhotoAppearance(
  project: Project,
  frameId: string | null,
  values: Partial<PhotoAppearance>
): Project {
  const frames = project.frames.map((frame) =>
    frame.kind === 'photo' && (frameId === null || frame.id === frameId)
      ? applyValues(frame, values)
      : frame
  );
  return { ...project, frames };
}

/** Choosing a color also gives a borderless photo a border, so that the choice is visible. */
export function getBorderColorValues(
  photo: PhotoFrame,
  borderColor: string
): Partial<PhotoAppearance> {
  return { borderColor, borderWidth: photo.borderWidth || DEFAULT_BORDER_WIDTH_PT };
}

/** Choosing a style also makes the border wide enough to show it. A new film border is black. */
export function getBorderStyleValues(
  { borderWidth, borderColor }: PhotoFrame,
  borderStyle: PhotoFrame['borderStyle']
): Partial<PhotoAppearance> {
  if (borderStyle === 'solid') {
    return { borderStyle, borderWidth: borderWidth || DEFAULT_BORDER_WIDTH_PT };
  }
  return {
    borderStyle,
    borderWidth: Math.max(borderWidth, FILM_BORDER_WIDTH_PT),
    borderColor: borderWidth === 0 ? INKS.black.color : borderColor,
  };
}
