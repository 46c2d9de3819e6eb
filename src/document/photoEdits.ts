import { getCanvasSize, getSlideCenter, getSlideRect } from '@/document/canvas';
import { getSlideHeight } from '@/document/formats';
import { addFrame, updateFrame } from '@/document/frameEdits';
import type { Rect } from '@/document/geometry';
import { convertToGeometry } from '@/document/geometry';
import { MIN_FRAME_SIZE } from '@/document/limits';
import { buildPhotoFrame } from '@/document/photoFrame';
import type { PhotoFrame, PhotoSource, Project } from '@/document/schema';
import { cropToSubject, refitCrop } from '@/document/subjectCrop';

/** Fraction of the slide's width or height that an added photo takes. */
const ADDED_PHOTO_FRACTION = 0.7;

/** Adds a photo, uncropped, in the middle of a slide. */
export function addPhoto(
  project: Project,
  frameId: string,
  source: PhotoSource,
  slideIndex: number
): Project {
  const { sourceWidth, sourceHeight } = source;
  const fitScale = Math.min(1 / sourceWidth, getSlideHeight(project.format) / sourceHeight);
  const frame = buildPhotoFrame(frameId, source, {
    ...getSlideCenter(project, slideIndex),
    width: Math.max(sourceWidth * fitScale * ADDED_PHOTO_FRACTION, MIN_FRAME_SIZE),
    height: Math.max(sourceHeight * fitScale * ADDED_PHOTO_FRACTION, MIN_FRAME_SIZE),
    rotation: 0,
  });
  return addFrame(project, frame);
}

export function getPhotoSource(photo: PhotoSource): PhotoSource {
  const { assetRef, sourceWidth, sourceHeight, subjectBox, faceBoxes } = photo;
  return { assetRef, sourceWidth, sourceHeight, subjectBox, faceBoxes };
}

/** A template's blurred backdrop is a copy of one frame's photo, so it changes with that photo. */
function replaceBackdrop(project: Project, frame: PhotoFrame, source: PhotoSource): Project {
  const { background, isBackgroundManual } = project;
  if (isBackgroundManual || background.type !== 'photo' || background.value !== frame.assetRef) {
    return project;
  }
  const { assetRef, sourceWidth, sourceHeight } = source;
  return { ...project, background: { ...background, value: assetRef, sourceWidth, sourceHeight } };
}

/** Puts another photo in the frame, which keeps its geometry, style and adjustments. */
export function replacePhoto(project: Project, frame: PhotoFrame, source: PhotoSource): Project {
  return updateFrame(
    replaceBackdrop(project, frame, source),
    cropToSubject({ ...frame, ...getPhotoSource(source), mirrored: false })
  );
}

/** Exchanges two photos with their adjustments. Each frame keeps its geometry and style. */
export function swapPhotos(project: Project, first: PhotoFrame, second: PhotoFrame): Project {
  const movePhoto = (origin: PhotoFrame, target: PhotoFrame): PhotoFrame => {
    const { mirrored, filterId, filterIntensity, warmth } = origin;
    const adjustments = { mirrored, filterId, filterIntensity, warmth };
    return cropToSubject({ ...target, ...getPhotoSource(origin), ...adjustments });
  };
  return updateFrame(updateFrame(project, movePhoto(first, second)), movePhoto(second, first));
}

function setPhotoRect(project: Project, frame: PhotoFrame, rect: Rect): Project {
  return updateFrame(project, refitCrop({ ...frame, ...convertToGeometry(rect) }));
}

export function fillSlide(project: Project, frame: PhotoFrame, slideIndex: number): Project {
  return setPhotoRect(project, frame, getSlideRect(project, slideIndex));
}

/** The photo also moves to the back, where it hides no other frame. */
export function spanAllSlides(project: Project, frame: PhotoFrame): Project {
  const frames = [frame, ...project.frames.filter((other) => other.id !== frame.id)];
  return setPhotoRect({ ...project, frames }, frame, { x: 0, y: 0, ...getCanvasSize(project) });
}
