import { sortBySlide } from '@/document/canvas';
import { getPhotoFrames } from '@/document/photoFrame';
import type { PhotoFrame, Project } from '@/document/schema';

const REPEAT_SUFFIX = ':repeat';

/** Returns a second frame of the same photo, which the next layout removes. */
export function repeatFrame(frame: PhotoFrame, existingFrames: PhotoFrame[]): PhotoFrame {
  const repeated = { ...frame, id: `${frame.id}${REPEAT_SUFFIX}`, isCropManual: false };
  const hasIdConflict = existingFrames.some(({ id }) => id === repeated.id);
  return hasIdConflict ? repeatFrame(repeated, existingFrames) : repeated;
}

/** Returns the photos to lay out. A photo's first repeat counts only if its original is gone. */
export function getLayoutFrames(project: Project): PhotoFrame[] {
  const frames = getPhotoFrames(project);
  const originals = frames.filter(({ id }) => !id.endsWith(REPEAT_SUFFIX));
  const layoutFrames = frames.filter(
    (frame) =>
      originals.includes(frame) ||
      frame === [...originals, ...frames].find(({ assetRef }) => assetRef === frame.assetRef)
  );
  // A manual edit, such as a slide reorder, changes x but not the order of `frames`.
  return project.templateId === null ? sortBySlide(project, layoutFrames) : layoutFrames;
}
