import type { FrameGeometry } from '@/document/geometry';
import type { PhotoFrame, PhotoSource, Project } from '@/document/schema';
import { cropToSubject } from '@/document/subjectCrop';

export type FrameStyle = Pick<
  PhotoFrame,
  'borderWidth' | 'borderColor' | 'borderStyle' | 'cornerRadius' | 'shadowIntensity'
>;

export const DEFAULT_FRAME_STYLE: FrameStyle = {
  borderWidth: 0,
  borderColor: '#FFFFFF',
  borderStyle: 'solid',
  cornerRadius: 0,
  shadowIntensity: 0,
};

const DEFAULT_FILTER_INTENSITY = 70;

/** Returns an unstyled, unfiltered frame with the automatic crop. */
export function buildPhotoFrame(
  id: string,
  source: PhotoSource,
  geometry: FrameGeometry
): PhotoFrame {
  return cropToSubject({
    ...source,
    ...geometry,
    id,
    kind: 'photo',
    mirrored: false,
    cropX: 0.5,
    cropY: 0.5,
    cropScale: 1,
    isCropManual: false,
    filterId: null,
    filterIntensity: DEFAULT_FILTER_INTENSITY,
    warmth: 0,
    ...DEFAULT_FRAME_STYLE,
  });
}

export function getPhotoFrames(project: Pick<Project, 'frames'>): PhotoFrame[] {
  return project.frames.filter((frame) => frame.kind === 'photo');
}
