import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { addVectors } from '@/document/vectors';
import type { Tap } from '@/features/editor/canvas/gestures/createTapHandler';
import {
  type GestureFeedback,
  getGestureFeedback,
  hasNewSnap,
} from '@/features/editor/canvas/gestures/gestureFeedback';
import {
  type GestureContext,
  getAutoScrollDirection,
  moveSession,
  startSession,
  type TouchSession,
  transformFrame,
} from '@/features/editor/canvas/gestures/touchSession';
import type { LiveSelection } from '@/features/editor/canvas/useLiveSelection';
import { convertToCanvasPoint, type Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { clampViewport, dragViewport } from '@/features/editor/canvas/viewport/navigation';
import {
  type AnimatedViewport,
  releaseViewport,
  startAutoScroll,
  stopScrolling,
} from '@/features/editor/canvas/viewport/viewportAnimations';

/** A pointer that has rested this long before release gives no momentum. */
const FLING_TIMEOUT_MS = 120;
const ZERO_VELOCITY = { x: 0, y: 0 };

/** Copied to the UI thread, so it holds no store. The `on` callbacks run on the React thread. */
export interface CanvasGestureOptions extends GestureContext, AnimatedViewport {
  session: SharedValue<TouchSession | null>;
  feedback: SharedValue<GestureFeedback | null>;
  selection: LiveSelection | null;
  onTap(tap: Tap): void;
  onDragStart(): void;
  onSnap(): void;
  onFrameChange(frame: Frame): void;
  onViewportChange(viewport: Viewport): void;
}

function revertFrame({ selection, feedback }: CanvasGestureOptions): void {
  'worklet';
  if (feedback.get()) {
    selection?.frame.set(selection.storedFrame);
    feedback.set(null);
  }
}

/** Android Back, or another finger on a control, can end the selection or crop in mid-gesture. */
function isSessionStale(options: CanvasGestureOptions, session: TouchSession): boolean {
  'worklet';
  const hasModeChanged = (session.operation.kind === 'crop') !== (options.mode === 'crop');
  return hasModeChanged || session.startFrame?.id !== options.selection?.id;
}

/** Moves the selected frame to where the pointers are now, in the current view. */
export function updateLiveFrame(options: CanvasGestureOptions): void {
  'worklet';
  const session = options.session.get();
  const isEditing = session?.isDragging && session.operation.kind !== 'navigate';
  if (!isEditing || !session.startFrame || isSessionStale(options, session)) {
    return;
  }
  const result = transformFrame(session, session.startFrame, options.viewport.get(), options);
  const feedback = getGestureFeedback(session, result);
  if (hasNewSnap(options.feedback.get(), feedback)) {
    scheduleOnRN(options.onSnap);
  }
  options.selection?.frame.set(result.frame);
  options.feedback.set(feedback);
}

/** Handles a pointer going down or up. `points` are those that are down afterward. */
export function changePointers(options: CanvasGestureOptions, points: Point[]): void {
  'worklet';
  if (points.length === 0) {
    return;
  }
  stopScrolling(options);
  const frame = options.selection?.frame.get() ?? null;
  const session = startSession(
    options.session.get(),
    points,
    options.viewport.get(),
    frame,
    options
  );
  options.session.set(session);
  // The first finger of a zoom can have moved a wide frame before the second one landed.
  if (session.operation.kind === 'navigate') {
    revertFrame(options);
  }
}

export function movePointers(options: CanvasGestureOptions, points: Point[]): void {
  'worklet';
  const { layout, viewport } = options;
  const previous = options.session.get();
  if (previous?.points.length !== points.length) {
    return;
  }
  const session = moveSession(previous, points, viewport.get(), Date.now());
  options.session.set(session);
  if (previous.isTap && session.isDragging) {
    scheduleOnRN(options.onDragStart);
  }
  if (session.isDragging && session.operation.kind === 'navigate') {
    const drag = { from: session.startPoints, to: points };
    options.motion.set('held');
    viewport.set(dragViewport(session.startViewport, drag, layout));
    return;
  }
  updateLiveFrame(options);
  const direction = getAutoScrollDirection(session, layout);
  if (direction === 0) {
    stopScrolling(options);
  } else if (direction !== getAutoScrollDirection(previous, layout)) {
    startAutoScroll(options, direction, layout);
  }
}

/** A pan with no pointer down, and so no session, is a trackpad's scroll. */
export function scrollWithTrackpad(options: CanvasGestureOptions, change: Point): void {
  'worklet';
  if (!options.session.get() && options.mode !== 'crop') {
    const start = options.viewport.get();
    options.motion.set('held');
    options.viewport.set(clampViewport({ ...start, ...addVectors(start, change) }, options.layout));
  }
}

function endSession(options: CanvasGestureOptions, velocity: Point): void {
  'worklet';
  options.session.set(null);
  options.feedback.set(null);
  if (options.motion.get() !== 'settled') {
    scheduleOnRN(options.onViewportChange, releaseViewport(options, velocity, options.layout));
  }
}

export function cancelTouch(options: CanvasGestureOptions): void {
  'worklet';
  revertFrame(options);
  endSession(options, ZERO_VELOCITY);
}

export function finishTouch(options: CanvasGestureOptions, velocity: Point): void {
  'worklet';
  const session = options.session.get();
  if (!session) {
    endSession(options, ZERO_VELOCITY);
    return;
  }
  if (isSessionStale(options, session)) {
    revertFrame(options);
  }
  const editedFrame = options.feedback.get() && options.selection?.frame.get();
  const isFling =
    session.operation.kind === 'navigate' && Date.now() - session.lastMoveTime < FLING_TIMEOUT_MS;
  endSession(options, isFling ? velocity : ZERO_VELOCITY);
  if (editedFrame) {
    scheduleOnRN(options.onFrameChange, editedFrame);
  } else if (session.isTap && session.operation.kind !== 'rotate' && options.mode !== 'crop') {
    const point = convertToCanvasPoint(session.startViewport, session.points[0]);
    scheduleOnRN(options.onTap, { point, scale: session.startViewport.scale });
  }
}
