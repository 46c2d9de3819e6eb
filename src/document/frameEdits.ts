import { clampFrameToCanvas } from '@/document/canvas';
import { getFrameBounds, intersectRects } from '@/document/geometry';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame, Project } from '@/document/schema';
import { moveItem } from '@/utils/moveItem';

const GEOMETRY_KEYS = ['x', 'y', 'width', 'height', 'rotation'] as const;
/** Offset of a duplicate from its original, in slide widths. */
const DUPLICATE_OFFSET = 0.05;

export function findFrame(project: Project, frameId: string | null): Frame | undefined {
  return project.frames.find((frame) => frame.id === frameId);
}

export function canAddPhoto(project: Project): boolean {
  return getPhotoFrames(project).length < MAX_PHOTO_COUNT;
}

/** Arranging a photo by hand detaches the project from its template. */
function detachTemplate(project: Project, arrangedFrame: Frame): Project {
  return arrangedFrame.kind === 'photo' ? { ...project, templateId: null } : project;
}

/** Adds `frame` in front. A photo beyond the limit is ignored. */
export function addFrame(project: Project, frame: Frame): Project {
  if (frame.kind === 'photo' && !canAddPhoto(project)) {
    return project;
  }
  return detachTemplate({ ...project, frames: [...project.frames, frame] }, frame);
}

/** Replaces the frame that has the id of `frame`, if it still exists. */
export function updateFrame(project: Project, frame: Frame): Project {
  const previous = findFrame(project, frame.id);
  if (!previous) {
    return project;
  }
  const frames = project.frames.map((other) => (other === previous ? frame : other));
  const hasMoved = GEOMETRY_KEYS.some((key) => previous[key] !== frame[key]);
  return hasMoved ? detachTemplate({ ...project, frames }, frame) : { ...project, frames };
}

export function deleteFrame(project: Project, frame: Frame): Project {
  const frames = project.frames.filter((other) => other.id !== frame.id);
  return detachTemplate({ ...project, frames }, frame);
}

export function duplicateFrame(project: Project, frame: Frame, duplicateId: string): Project {
  const origin = clampFrameToCanvas(frame, project);
  const offsetFrame = (offset: number): Frame => ({
    ...origin,
    id: duplicateId,
    x: origin.x + offset,
    y: origin.y + offset,
  });
  const candidates = [DUPLICATE_OFFSET, -DUPLICATE_OFFSET].map((offset) =>
    clampFrameToCanvas(offsetFrame(offset), project)
  );
  // A frame that fills the canvas has no other position inside it, so its duplicate bleeds off.
  const duplicate = candidates.find(({ x, y }) => x !== origin.x || y !== origin.y);
  return addFrame(project, duplicate ?? offsetFrame(DUPLICATE_OFFSET));
}

export function mirrorFrame(project: Project, frame: Frame): Project {
  return updateFrame(project, { ...frame, mirrored: !frame.mirrored });
}

/** Moves a frame past the next frame that it overlaps, so that each step is visible. */
export function restackFrame(
  project: Project,
  frame: Frame,
  direction: 'forward' | 'backward'
): Project {
  const { frames } = project;
  const index = frames.findIndex((other) => other.id === frame.id);
  const others =
    direction === 'forward' ? frames.slice(index + 1) : frames.slice(0, index).reverse();
  const bounds = getFrameBounds(frame);
  const target = others.find((other) => intersectRects(bounds, getFrameBounds(other))) ?? others[0];
  return target ? { ...project, frames: moveItem(frames, index, frames.indexOf(target)) } : project;
}
