import { createPhotoFrame, createProject } from '@test/builders';
import { makeMutable } from 'react-native-reanimated';
import type { Point } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { getSnapTargets } from '@/document/snapping';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import {
  type CanvasGestureOptions,
  changePointers,
  finishTouch,
  movePointers,
} from '@/features/editor/canvas/gestures/touchHandlers';
import type { TouchSession } from '@/features/editor/canvas/gestures/touchSession';
import type { ViewportMotion } from '@/features/editor/canvas/viewport/viewportAnimations';

const PHOTO = createPhotoFrame({ y: 0.4, width: 0.4, height: 0.3 });
const WIDE_PHOTO = createPhotoFrame({ x: 1.5, width: 3 });

/** The view has 400 pt for each slide, and `PHOTO` has its center at x 200. */
function createOptions(frame: Frame): CanvasGestureOptions {
  return {
    layout: { freeSize: { width: 390, height: 544 }, canvasSize: { width: 3, height: 1.25 } },
    viewport: makeMutable({ x: 0, y: 30, scale: 400 }),
    motion: makeMutable<ViewportMotion>('settled'),
    session: makeMutable<TouchSession | null>(null),
    feedback: makeMutable<GestureFeedback | null>(null),
    selection: { id: frame.id, storedFrame: frame, frame: makeMutable(frame) },
    mode: 'arrange',
    snapTargets: getSnapTargets(createProject(), frame.id),
    measureText: jest.fn(),
    onTap: jest.fn(),
    onDragStart: jest.fn(),
    onSnap: jest.fn(),
    onFrameChange: jest.fn(),
    onViewportChange: jest.fn(),
  };
}

function createPoints(xValues: number[]): Point[] {
  return xValues.map((x) => ({ x, y: 190 }));
}

/** Sets the pointers that are down, then moves them through each later position. */
function dragPointers(options: CanvasGestureOptions, start: number[], ...moves: number[][]): void {
  changePointers(options, createPoints(start));
  for (const xValues of moves) {
    movePointers(options, createPoints(xValues));
  }
}

async function releasePointers(options: CanvasGestureOptions, velocityX = 0): Promise<void> {
  finishTouch(options, { x: velocityX, y: 0 });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

it('treats a touch that moves under 6 pt as a tap', async () => {
  const options = createOptions(PHOTO);

  dragPointers(options, [200], [205]);
  await releasePointers(options);

  expect(options.onTap).toHaveBeenCalledWith({ point: { x: 0.5, y: 0.4 }, scale: 400 });
});

it('commits a move, a pinch and another move in one touch as one edit', async () => {
  const options = createOptions(PHOTO);

  dragPointers(options, [200], [160]);
  dragPointers(options, [140, 180], [130, 190]);
  dragPointers(options, [190], [290]);
  await releasePointers(options);

  expect(jest.mocked(options.onFrameChange).mock.calls).toMatchObject([
    [{ x: expect.closeTo(0.65), width: expect.closeTo(0.6) }],
  ]);
});

it('reverts the move of a wide frame when a second pointer starts a zoom', async () => {
  const options = createOptions(WIDE_PHOTO);

  dragPointers(options, [200], [180]);
  dragPointers(options, [180, 260], [140, 300]);
  await releasePointers(options);

  expect(options.selection?.frame.get()).toEqual(WIDE_PHOTO);
  expect(options.onFrameChange).not.toHaveBeenCalled();
});

it('reports a snap once while the frame stays on its guide', async () => {
  const options = createOptions(PHOTO);

  dragPointers(options, [200], [150], [86], [82], [78]);
  await releasePointers(options);

  expect(options.onSnap).toHaveBeenCalledTimes(1);
});

it('discards a crop gesture that outlasts crop mode', async () => {
  const options = createOptions(PHOTO);

  dragPointers({ ...options, mode: 'crop' }, [180, 220], [150, 250]);
  await releasePointers(options);

  expect(options.onFrameChange).not.toHaveBeenCalled();
});

it.each([
  { restTimeMs: 0, expectedX: -380 },
  { restTimeMs: 300, expectedX: -100 },
])(
  'stops a pan at $expectedX after a rest of $restTimeMs ms',
  async ({ restTimeMs, expectedX }) => {
    const options = createOptions(PHOTO);

    dragPointers(options, [360], [260]);
    jest.advanceTimersByTime(restTimeMs);
    await releasePointers(options, -1000);

    expect(options.onViewportChange).toHaveBeenCalledWith({ x: expectedX, y: 30, scale: 400 });
  }
);
