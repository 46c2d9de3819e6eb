import { createPhotoSource, createStickerFrame, createTextFrame } from '@test/builders';
import fc from 'fast-check';
import { getSlideCenter } from '@/document/canvas';
import { clampCrop } from '@/document/crop';
import { changeFormat } from '@/document/formatEdits';
import { FORMAT_IDS, getSlideHeight } from '@/document/formats';
import {
  addFrame,
  deleteFrame,
  duplicateFrame,
  mirrorFrame,
  restackFrame,
  updateFrame,
} from '@/document/frameEdits';
import { scaleFrame } from '@/document/frameScale';
import {
  addPhoto,
  fillSlide,
  replacePhoto,
  spanAllSlides,
  swapPhotos,
} from '@/document/photoEdits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame, PhotoFrame, PhotoSource, Project } from '@/document/schema';
import { addSlide, moveSlide, removeSlide } from '@/document/slideEdits';
import { refitCrop } from '@/document/subjectCrop';

/** Random inputs; each edit reads the ones that it needs. `first` and `second` are in [0, 1). */
interface EditInput {
  id: string;
  first: number;
  second: number;
  source: PhotoSource;
}

type Edit = (project: Project, input: EditInput) => Project;

function pickIndex(count: number, fraction: number): number {
  return Math.floor(count * fraction);
}

function editFrame(edit: (project: Project, frame: Frame, input: EditInput) => Project): Edit {
  return (project, input) => {
    const frame = project.frames[pickIndex(project.frames.length, input.first)];
    return frame ? edit(project, frame, input) : project;
  };
}

function editPhoto(edit: (project: Project, photo: PhotoFrame, input: EditInput) => Project): Edit {
  return editFrame((project, frame, input) =>
    frame.kind === 'photo' ? edit(project, frame, input) : project
  );
}

const EDITS: Record<string, Edit> = {
  addSlide,
  removeSlide: (project, { first }) => removeSlide(project, pickIndex(project.slideCount, first)),
  moveSlide: (project, { first, second }) =>
    moveSlide(project, pickIndex(project.slideCount, first), pickIndex(project.slideCount, second)),
  changeFormat: (project, { first }) =>
    changeFormat(project, FORMAT_IDS[pickIndex(FORMAT_IDS.length, first)]),
  addPhoto: (project, { id, first, source }) =>
    addPhoto(project, id, source, pickIndex(project.slideCount, first)),
  addText: (project, { id }) =>
    addFrame(project, createTextFrame({ id, ...getSlideCenter(project, 0) })),
  addSticker: (project, { id }) =>
    addFrame(project, createStickerFrame({ id, ...getSlideCenter(project, 0) })),
  deleteFrame: editFrame(deleteFrame),
  mirrorFrame: editFrame(mirrorFrame),
  duplicateFrame: editFrame((project, frame, { id }) => duplicateFrame(project, frame, id)),
  restackFrame: editFrame((project, frame, { second }) =>
    restackFrame(project, frame, second < 0.5 ? 'forward' : 'backward')
  ),
  moveFrame: editFrame((project, frame, { first, second }) =>
    updateFrame(project, {
      ...frame,
      x: second * project.slideCount,
      y: first * getSlideHeight(project.format),
    })
  ),
  rotateFrame: editFrame((project, frame, { second }) =>
    updateFrame(project, { ...frame, rotation: second * 360 - 180 })
  ),
  scaleFrame: editFrame((project, frame, { second }) =>
    updateFrame(project, scaleFrame(frame, 0.25 + second * 4))
  ),
  resizePhoto: editPhoto((project, photo, { second }) =>
    updateFrame(project, refitCrop({ ...photo, width: 0.05 + second * 3 }))
  ),
  cropPhoto: editPhoto((project, photo, { first, second }) =>
    updateFrame(
      project,
      clampCrop({
        ...photo,
        cropX: first,
        cropY: second,
        cropScale: 1 + second * 3,
        isCropManual: true,
      })
    )
  ),
  replacePhoto: editPhoto((project, photo, { source }) => replacePhoto(project, photo, source)),
  swapPhotos: editPhoto((project, photo) => swapPhotos(project, photo, getPhotoFrames(project)[0])),
  fillSlide: editPhoto((project, photo, { second }) =>
    fillSlide(project, photo, pickIndex(project.slideCount, second))
  ),
  spanAllSlides: editPhoto(spanAllSlides),
};

const fractionArbitrary = fc.integer({ min: 0, max: 999 }).map((value) => value / 1000);
const pixelCountArbitrary = fc.integer({ min: 16, max: 15_000 });
const sourceArbitrary = fc
  .tuple(pixelCountArbitrary, pixelCountArbitrary, fractionArbitrary, fractionArbitrary)
  .map(([sourceWidth, sourceHeight, x, y]) => {
    const faceBox = { x: x * 0.8, y: y * 0.8, w: 0.2, h: 0.2 };
    return createPhotoSource({
      sourceWidth,
      sourceHeight,
      subjectBox: faceBox,
      faceBoxes: [faceBox],
    });
  });

export interface RandomEdit extends EditInput {
  name: string;
}

export const editSequenceArbitrary = fc.uniqueArray(
  fc.record<RandomEdit>({
    name: fc.constantFrom(...Object.keys(EDITS)),
    id: fc.uuid(),
    first: fractionArbitrary,
    second: fractionArbitrary,
    source: sourceArbitrary,
  }),
  { selector: (edit) => edit.id, minLength: 1, maxLength: 40, size: 'max' }
);

export function applyRandomEdit(project: Project, edit: RandomEdit): Project {
  return EDITS[edit.name](project, edit);
}
