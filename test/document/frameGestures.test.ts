import {
  createPhotoFrame,
  createProject,
  createStickerFrame,
  createTextFrame,
} from '@test/builders';
import { dragCrop } from '@/document/cropGesture';
import { type MeasureText, resizeFrame } from '@/document/frameResize';
import { keepFrameReachable, moveFrame, pinchFrame, rotateFrame } from '@/document/frameTransforms';
import { type Point, rotateVector } from '@/document/geometry';
import { findFramesAt } from '@/document/hitTest';
import type { Frame } from '@/document/schema';
import { getSnapTargets, type SnapSettings } from '@/document/snapping';
import { addVectors, type Drag } from '@/document/vectors';

const CENTER = { x: 0.5, y: 0.5 };
const PHOTO = createPhotoFrame({ ...CENTER, width: 0.4, height: 0.2 });
const NO_SNAPPING: SnapSettings = { targets: [], threshold: 0 };
const SLIDE_SNAPPING = { targets: getSnapTargets(createProject(), undefined), threshold: 0.025 };
const RIGHT_EDGE = { x: 1, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Two words of width 0.3, on lines of height 0.2. */
const measureText: MeasureText = ({ width }) => ({
  height: width < 0.6 ? 0.4 : 0.2,
  longestWordWidth: 0.3,
});

function expectFields(frame: Frame, expected: Record<string, number>): void {
  const matchers = Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 6)]);
  expect(frame).toMatchObject(Object.fromEntries(matchers));
}

function dragHandle(frame: Frame, handle: Point, offset: Point, snap = NO_SNAPPING): Frame {
  return resizeFrame(frame, handle, offset, snap, measureText).frame;
}

/** Two pointers that start 0.1 to either side of `CENTER`. */
function createPinch(scale: number, degrees: number): Drag {
  const getPoints = (radius: number, angle: number): Point[] =>
    [radius, -radius].map((x) => addVectors(CENTER, rotateVector({ x, y: 0 }, angle)));
  return { from: getPoints(0.1, 0), to: getPoints(0.1 * scale, degrees) };
}

describe('findFramesAt', () => {
  it('lists the front frame first', () => {
    const project = createProject({ frames: [PHOTO, createStickerFrame(CENTER)] });

    expect(findFramesAt(project, CENTER, 0).map(({ kind }) => kind)).toEqual(['sticker', 'photo']);
  });

  it.each([
    { point: { x: 0.5, y: 0.68 }, expectedCount: 1 },
    { point: { x: 0.68, y: 0.5 }, expectedCount: 0 },
  ])('follows the outline of a rotated frame at $point', ({ point, expectedCount }) => {
    const project = createProject({ frames: [{ ...PHOTO, rotation: 90 }] });

    expect(findFramesAt(project, point, 0)).toHaveLength(expectedCount);
  });

  it('extends a thin frame to minSize', () => {
    const project = createProject({ frames: [{ ...PHOTO, height: 0.02 }] });

    expect(findFramesAt(project, { x: 0.5, y: 0.55 }, 0.14)).toHaveLength(1);
  });

  it('ignores the part of a frame that is off the canvas', () => {
    const project = createProject({ frames: [{ ...PHOTO, y: 0 }] });

    expect(findFramesAt(project, { x: 0.5, y: -0.05 }, 0)).toEqual([]);
  });
});

describe('moveFrame', () => {
  it('snaps an edge to a slide edge in range', () => {
    expectFields(moveFrame(PHOTO, { x: -0.28, y: 0.3 }, SLIDE_SNAPPING).frame, { x: 0.2, y: 0.8 });
  });

  it('does not snap beyond the threshold', () => {
    expectFields(moveFrame(PHOTO, { x: -0.27, y: 0.3 }, SLIDE_SNAPPING).frame, { x: 0.23 });
  });

  it('reports a guide for each center line that it snaps to', () => {
    expect(moveFrame(PHOTO, { x: 1.01, y: 0.12 }, SLIDE_SNAPPING).guides).toEqual([
      { axis: 'x', position: expect.closeTo(1.5) },
      { axis: 'y', position: expect.closeTo(0.625) },
    ]);
  });

  it('snaps to the edge of another frame', () => {
    const project = createProject({ frames: [PHOTO, createStickerFrame({ y: 1.025 })] });
    const snap = { targets: getSnapTargets(project, PHOTO.id), threshold: 0.025 };

    expectFields(moveFrame(PHOTO, { x: 0, y: 0.29 }, snap).frame, { y: 0.8 });
  });

  it('snaps to the safe area of a story', () => {
    const targets = getSnapTargets(createProject({ format: 'story' }), undefined);

    const { frame } = moveFrame(PHOTO, { x: 0, y: -0.16 }, { targets, threshold: 0.025 });

    expectFields(frame, { y: 250 / 1080 + 0.1 });
  });
});

describe('keepFrameReachable', () => {
  const canvasSize = { width: 3, height: 1.25 };

  it('lets a frame bleed off the canvas', () => {
    expectFields(keepFrameReachable({ ...PHOTO, x: -0.05 }, canvasSize), { x: -0.05 });
  });

  it('keeps a tenth of a slide on the canvas', () => {
    expectFields(keepFrameReachable({ ...PHOTO, x: -4 }, canvasSize), { x: -0.1, y: 0.5 });
  });
});

describe('resizeFrame', () => {
  it('keeps the aspect ratio at a corner', () => {
    const frame = dragHandle(PHOTO, BOTTOM_RIGHT, { x: 0.5, y: 0 });

    expectFields(frame, { x: 0.7, y: 0.6, width: 0.8, height: 0.4 });
  });

  it('follows the axes of a rotated frame at an edge', () => {
    const frame = dragHandle({ ...PHOTO, rotation: 90 }, RIGHT_EDGE, { x: 0.3, y: 0.2 });

    expectFields(frame, { x: 0.5, y: 0.6, width: 0.6, height: 0.2 });
  });

  it.each([RIGHT_EDGE, BOTTOM_RIGHT])('snaps handle %j to a slide edge', (handle) => {
    expectFields(dragHandle(PHOTO, handle, { x: 0.29, y: 0.14 }, SLIDE_SNAPPING), { width: 0.7 });
  });

  it('stops at the minimum size when dragged past the opposite edge', () => {
    expectFields(dragHandle(PHOTO, RIGHT_EDGE, { x: -2, y: 0 }), { x: 0.325, width: 0.05 });
  });

  it('grows re-wrapped text downward at the same font size', () => {
    const frame = dragHandle(createTextFrame(CENTER), RIGHT_EDGE, { x: -0.3, y: 0 });

    expectFields(frame, { width: 0.5, height: 0.4, y: 0.6, sizePt: 48 });
  });

  it('keeps text as wide as its longest word', () => {
    expectFields(dragHandle(createTextFrame(), RIGHT_EDGE, { x: -0.7, y: 0 }), { width: 0.3 });
  });

  it('scales the font size and wrap width of text at a corner', () => {
    const frame = dragHandle(createTextFrame(), BOTTOM_RIGHT, { x: 0.4, y: 0.1 });

    expectFields(frame, { sizePt: 72, width: 1.2 });
  });
});

describe('rotateFrame', () => {
  it.each([
    { degrees: 30.3, expected: 30 },
    { degrees: 42, expected: 45 },
    { degrees: -2, expected: 0 },
    { degrees: 200, expected: -160 },
  ])('turns a sweep of $degrees° into $expected°', ({ degrees, expected }) => {
    expect(rotateFrame(PHOTO, createPinch(3, degrees), 0.025).rotation).toBe(expected);
  });
});

describe('pinchFrame', () => {
  it('scales and rotates about the point between the pointers', () => {
    const frame = pinchFrame({ ...PHOTO, x: 0.6 }, createPinch(2, 90), 0);

    expectFields(frame, { x: 0.5, y: 0.7, width: 0.8, height: 0.4, rotation: 90 });
  });

  it('keeps a slight tilt while the pointers barely turn', () => {
    expect(pinchFrame({ ...PHOTO, rotation: 3 }, createPinch(2, -2), 0.025).rotation).toBe(3);
  });

  it('stops text at 200 pt', () => {
    expectFields(pinchFrame(createTextFrame(), createPinch(10, 0), 0), { sizePt: 200 });
  });
});

describe('dragCrop', () => {
  // The whole photo is drawn 1 × 1.
  const source = { sourceWidth: 1000, sourceHeight: 1000, cropScale: 2.5 };
  const drag = { from: [CENTER], to: [{ x: 0.6, y: 0.5 }] };

  it.each([
    { rotation: 0, mirrored: false, expected: { cropX: 0.4, cropY: 0.5 } },
    { rotation: 0, mirrored: true, expected: { cropX: 0.6, cropY: 0.5 } },
    { rotation: 90, mirrored: false, expected: { cropX: 0.5, cropY: 0.6 } },
  ])('follows the pointer at rotation $rotation, mirrored $mirrored', ({ expected, ...fields }) => {
    expectFields(dragCrop({ ...PHOTO, ...source, ...fields }, drag), expected);
  });

  it('zooms about the point between the pointers', () => {
    const frame = dragCrop({ ...PHOTO, ...source, x: 0.4 }, createPinch(2, 0));

    expectFields(frame, { cropScale: 5, cropX: 0.55 });
  });

  it('marks the crop as manual', () => {
    expect(dragCrop(PHOTO, drag).isCropManual).toBe(true);
  });
});
