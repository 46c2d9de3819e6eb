import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  State,
} from 'react-native-gesture-handler';
import type { Point } from '@/document/geometry';
import {
  type CanvasGestureOptions,
  cancelTouch,
  changePointers,
  finishTouch,
  movePointers,
  scrollWithTrackpad,
} from '@/features/editor/canvas/gestures/touchHandlers';

/** A third pointer is ignored. */
function getPoints(touches: GestureTouchEvent['allTouches']): Point[] {
  'worklet';
  return touches.slice(0, 2).map(({ x, y }) => ({ x, y }));
}

/**
 * One recognizer serves every canvas gesture, so that a touch can pass from one finger to two and
 * back as a single edit. It reads the raw pointers; the pan supplies the release velocity.
 */
export function createCanvasGesture(options: CanvasGestureOptions): PanGesture {
  return Gesture.Pan()
    .withTestId('canvas-gesture')
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX, changeY }) => scrollWithTrackpad(options, { x: changeX, y: changeY }))
    .onTouchesDown(({ allTouches }) => changePointers(options, getPoints(allTouches)))
    .onTouchesMove(({ allTouches }) => movePointers(options, getPoints(allTouches)))
    .onTouchesUp(({ allTouches, changedTouches }) => {
      const liftedIds = changedTouches.map((touch) => touch.id);
      changePointers(options, getPoints(allTouches.filter(({ id }) => !liftedIds.includes(id))));
    })
    .onTouchesCancelled(() => cancelTouch(options))
    .onFinalize(({ state, velocityX, velocityY }) => {
      if (state === State.CANCELLED) {
        cancelTouch(options);
      } else {
        finishTouch(options, { x: velocityX, y: velocityY });
      }
    });
}
