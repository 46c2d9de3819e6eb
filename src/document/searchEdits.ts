import { setManualBackground } from '@/document/background';
import { getSlideCenter } from '@/document/canvas';
import { getSlideHeight, SLIDE_WIDTH_PX } from '@/document/formats';
import { addFrame } from '@/document/frameEdits';
import type { Size } from '@/document/geometry';
import type { Project } from '@/document/schema';

/** A search result in app storage. Its size is in pixels. */
export interface DownloadedImage extends Size {
  remoteId: string;
  localPath: string;
  isTile: boolean;
}

/** Adds a sticker in the middle of a slide, pixel for pixel unless it would not fit the slide. */
export function addSticker(
  project: Project,
  frameId: string,
  { remoteId, localPath, width, height }: DownloadedImage,
  slideIndex: number
): Project {
  const pixelsPerUnit = Math.max(SLIDE_WIDTH_PX, width, height / getSlideHeight(project.format));
  return addFrame(project, {
    id: frameId,
    kind: 'sticker',
    ...getSlideCenter(project, slideIndex),
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
    rotation: 0,
    mirrored: false,
    remoteId,
    localPath,
    naturalWidth: width,
    naturalHeight: height,
  });
}

export function setSearchBackground(project: Project, image: DownloadedImage): Project {
  const { localPath, width, height, isTile } = image;
  return setManualBackground(project, {
    type: 'search',
    value: localPath,
    sourceWidth: width,
    sourceHeight: height,
    isTile,
  });
}
