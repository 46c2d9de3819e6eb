import type { Project } from '@/document/schema';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { changeSlideCount } from '@/layout/slideCountEdits';

const MAX_ATTEMPT_COUNT = 4;
/** A variation has to move some photo by more than this, in slide widths. */
const MIN_DISTANCE = 0.1;

function hasMovedPhoto(previous: Project, next: Project): boolean {
  const nextFrames = getLayoutFrames(next);
  return getLayoutFrames(previous).some(
    ({ x, y }, index) => Math.hypot(nextFrames[index].x - x, nextFrames[index].y - y) > MIN_DISTANCE
  );
}

export function canShuffleLayout(project: Project): boolean {
  return project.templateId !== null && getLayoutFrames(project).length > 1;
}

/** Applies the template's next variation or, when it has none, moves the first photo to the end. */
export function shuffleLayout(project: Project): Project {
  for (let seedOffset = 1; seedOffset <= MAX_ATTEMPT_COUNT; seedOffset += 1) {
    const layoutSeed = project.layoutSeed + seedOffset;
    const variation = changeSlideCount({ ...project, layoutSeed }, project.slideCount);
    if (hasMovedPhoto(project, variation)) {
      return variation;
    }
  }
  const [firstPhoto] = getLayoutFrames(project);
  const frames = [...project.frames.filter((frame) => frame !== firstPhoto), firstPhoto];
  const layoutSeed = project.layoutSeed + MAX_ATTEMPT_COUNT;
  return changeSlideCount({ ...project, frames, layoutSeed }, project.slideCount);
}
