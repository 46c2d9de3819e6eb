import { clampFrameToCanvas, getSlideIndexAt } from '@/document/canvas';
import { findFrame, updateFrame } from '@/document/frameEdits';
import type { Point } from '@/document/geometry';
import { addPhoto } from '@/document/photoEdits';
import type { PhotoSource, Project } from '@/document/schema';

/** Adds a photo centered on `point`, or as near to it as lies inside the canvas. */
export function dropPhoto(
  project: Project,
  frameId: string,
  source: PhotoSource,
  point: Point
): Project {
  const nextProject = addPhoto(project, frameId, source, getSlideIndexAt(project, point.x));
  const frame = findFrame(nextProject, frameId);
  return frame
    ? updateFrame(nextProject, clampFrameToCanvas({ ...frame, ...point }, project))
    : project;
}
