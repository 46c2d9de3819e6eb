import { createPhotoFrame, createPhotoSource } from '@test/builders';
import { isCutByDivider, isCutByFrame } from '@test/layout/faceChecks';
import { addFaces } from '@test/layout/layoutBuilders';
import { getVisibleBox } from '@/document/crop';
import type { Box, PhotoFrame } from '@/document/schema';
import { cropToSubject, refitCrop } from '@/document/subjectCrop';

const WIDE_PHOTO = { sourceWidth: 2000, sourceHeight: 1000 };
const TALL_PHOTO = { sourceWidth: 1000, sourceHeight: 2000 };

/** Defaults to a square frame that shows half the width of a 2:1 photo. */
function createFrame(faces: Box[], overrides: Partial<PhotoFrame> = {}): PhotoFrame {
  const source = addFaces(createPhotoSource(WIDE_PHOTO), faces);
  return createPhotoFrame({ ...source, width: 1, height: 1, ...overrides });
}

describe('cropToSubject', () => {
  it('centers a photo with no subject', () => {
    const frame = cropToSubject(createFrame([], { cropX: 0.3, cropScale: 2 }));

    expect(frame).toMatchObject({ cropX: 0.5, cropY: 0.5, cropScale: 1 });
  });

  it('centers a salient region that is too large to fit', () => {
    const frame = cropToSubject(createFrame([], { subjectBox: { x: 0, y: 0, w: 0.8, h: 1 } }));

    expect(frame.cropX).toBeCloseTo(0.4);
  });

  it('holds a face at the left edge', () => {
    const frame = cropToSubject(createFrame([{ x: 0, y: 0.3, w: 0.1, h: 0.2 }]));

    expect(getVisibleBox(frame).x).toBeCloseTo(0);
  });

  it('crops hair before a face', () => {
    const face = { x: 0.1, y: 0.4, w: 0.8, h: 0.48 };

    const frame = cropToSubject(createFrame([face], TALL_PHOTO));

    expect(isCutByFrame(frame, face)).toBe(false);
  });

  it('leaves a smaller margin above a head than below it', () => {
    const frame = cropToSubject(createFrame([{ x: 0.4, y: 0.46, w: 0.2, h: 0.1 }], TALL_PHOTO));

    // The head spans 0.4 to 0.58, and the crop is 0.5 high.
    expect(getVisibleBox(frame).y).toBeCloseTo(0.304);
  });

  it('keeps a face clear of the border', () => {
    const face = { x: 0.1, y: 0.4, w: 0.8, h: 0.42 };

    const frame = cropToSubject(createFrame([face], { ...TALL_PHOTO, borderWidth: 24 }));

    expect(isCutByFrame(frame, face)).toBe(false);
  });

  it.each([
    { mirrored: false, rotation: 0 },
    { mirrored: true, rotation: 0 },
    { mirrored: false, rotation: 20 },
    { mirrored: true, rotation: 160 },
  ])('moves a face off a divider with %j', (orientation) => {
    const face = { x: 0.22, y: 0.4, w: 0.1, h: 0.2 };

    const frame = cropToSubject(createFrame([face], { x: 1, ...orientation }));

    expect(isCutByDivider(frame, face)).toBe(false);
  });

  it('puts a divider between two faces', () => {
    const faces = [
      { x: 0.36, y: 0.4, w: 0.08, h: 0.16 },
      { x: 0.48, y: 0.3, w: 0.2, h: 0.4 },
    ];

    const frame = cropToSubject(createFrame(faces, { x: 1 }));

    expect(faces.filter((face) => isCutByDivider(frame, face))).toEqual([]);
  });

  it('leaves a face on a divider rather than move it out of the frame', () => {
    const face = { x: 0.32, y: 0.2, w: 0.36, h: 0.7 };

    const frame = cropToSubject(createFrame([face], { x: 1 }));

    expect(isCutByFrame(frame, face)).toBe(false);
  });
});

describe('refitCrop', () => {
  it('keeps a manual crop that leaves out a face', () => {
    const faces = [{ x: 0, y: 0.3, w: 0.1, h: 0.2 }];

    const frame = refitCrop(createFrame(faces, { isCropManual: true, cropX: 0.7, cropScale: 2 }));

    expect(frame).toMatchObject({ cropX: 0.7, cropScale: 2, isCropManual: true });
  });
});
