import {
  createPhotoFrame,
  createProject,
  createStickerFrame,
  createTextFrame,
} from '@test/builders';
import fc from 'fast-check';
import { getUncroppedFrame } from '@/document/cropGesture';
import { getHandlePoint, type MeasureText } from '@/document/frameResize';
import { keepFrameReachable } from '@/document/frameTransforms';
import type { Point } from '@/document/geometry';
import { containsPoint, convertToLocalPoint } from '@/document/hitTest';
import { getPhotoFrames } from '@/document/photoFrame';
import { type Frame, projectSchema } from '@/document/schema';
import { getSnapTargets } from '@/document/snapping';
import { type Drag, getDistance, scaleVector } from '@/document/vectors';
import { applyOperation, type Operation } from '@/features/editor/canvas/gestures/operations';
import { createRange } from '@/utils/createRange';

interface RandomGesture {
  operation: Operation;
  drag: Drag;
}

const PARAMETERS = { seed: 3, numRuns: 300 };
const CANVAS_SIZE = { width: 1, height: 1.25 };
const SNAPPING = { targets: getSnapTargets(createProject(), undefined), threshold: 0.025 };
const CORNERS = [-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x, y })));
const EDGES = [-1, 1].flatMap((sign) => [
  { x: sign, y: 0 },
  { x: 0, y: sign },
]);
const measureText: MeasureText = ({ height }) => ({ height, longestWordWidth: 0.1 });

function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const pointArbitrary = fc.record({
  x: createNumberArbitrary(-2, 3),
  y: createNumberArbitrary(-2, 3),
});
const pointsArbitrary = fc.tuple(pointArbitrary, pointArbitrary);
const dragArbitrary = fc.record({ from: pointsArbitrary, to: pointsArbitrary });
const photoArbitrary = fc
  .record({
    width: createNumberArbitrary(0.05, 6),
    height: createNumberArbitrary(0.05, 2),
    rotation: createNumberArbitrary(-180, 180),
    mirrored: fc.boolean(),
    sourceWidth: fc.integer({ min: 16, max: 15_000 }),
    sourceHeight: fc.integer({ min: 16, max: 15_000 }),
  })
  .map(createPhotoFrame);
const frameArbitrary = fc.oneof(
  photoArbitrary,
  fc.constantFrom<Frame>(createTextFrame(), createStickerFrame())
);

function createGesturesArbitrary(handles: Point[]): fc.Arbitrary<RandomGesture[]> {
  const operation = fc.oneof(
    fc.constantFrom<Operation>(
      { kind: 'move' },
      { kind: 'rotate' },
      { kind: 'pinch' },
      { kind: 'crop' }
    ),
    fc.constantFrom(...handles).map((handle): Operation => ({ kind: 'resize', handle }))
  );
  return fc.array(fc.record({ operation, drag: dragArbitrary }), { minLength: 1, maxLength: 12 });
}

function applyGesture(frame: Frame, { operation, drag }: RandomGesture): Frame {
  return applyOperation(operation, frame, drag, SNAPPING, measureText).frame;
}

it('keeps the photo over every corner of its frame, rotated or mirrored', () => {
  const gesturesArbitrary = createGesturesArbitrary([...CORNERS, ...EDGES]);
  const property = fc.property(photoArbitrary, gesturesArbitrary, (photo, gestures) => {
    const [frame] = getPhotoFrames({ frames: [gestures.reduce(applyGesture, photo)] });

    const wholePhoto = getUncroppedFrame(frame);
    const overhangs = CORNERS.flatMap((corner) => {
      const { x, y } = convertToLocalPoint(wholePhoto, getHandlePoint(frame, corner));
      return [Math.abs(x) - wholePhoto.width / 2, Math.abs(y) - wholePhoto.height / 2];
    });
    expect(Math.max(...overhangs)).toBeLessThan(1e-6);
  });
  fc.assert(property, PARAMETERS);
});

it('produces only frames that the schema accepts', () => {
  const property = fc.property(
    frameArbitrary,
    createGesturesArbitrary(CORNERS),
    (frame, gestures) => {
      const project = createProject({ frames: [gestures.reduce(applyGesture, frame)] });

      expect(projectSchema.safeParse(project).error).toBeUndefined();
    }
  );
  fc.assert(property, PARAMETERS);
});

it('leaves a point of the canvas at which the frame can be tapped', () => {
  const gridPoints = createRange(41).flatMap((column) =>
    createRange(51).map((row) => ({ x: column / 40, y: row / 40 }))
  );
  const property = fc.property(
    frameArbitrary,
    createGesturesArbitrary(CORNERS),
    (frame, gestures) => {
      const result = keepFrameReachable(gestures.reduce(applyGesture, frame), CANVAS_SIZE);

      expect(gridPoints.some((point) => containsPoint(result, point, 0))).toBe(true);
    }
  );
  fc.assert(property, PARAMETERS);
});

it('keeps the aspect ratio of a sticker', () => {
  const property = fc.property(createGesturesArbitrary(CORNERS), (gestures) => {
    const sticker = gestures.reduce(applyGesture, createStickerFrame({ width: 0.5, height: 0.25 }));

    expect(sticker.width / sticker.height).toBeCloseTo(2, 9);
  });
  fc.assert(property, PARAMETERS);
});

it('keeps the opposite handle fixed during a resize', () => {
  const handleArbitrary = fc.constantFrom(...CORNERS, ...EDGES);
  const property = fc.property(
    photoArbitrary,
    handleArbitrary,
    dragArbitrary,
    (photo, handle, drag) => {
      const resized = applyGesture(photo, { operation: { kind: 'resize', handle }, drag });

      const [before, after] = [photo, resized].map((frame) =>
        getHandlePoint(frame, scaleVector(handle, -1))
      );
      expect(getDistance(before, after)).toBeCloseTo(0, 9);
    }
  );
  fc.assert(property, PARAMETERS);
});
