import { dragCrop } from '@/document/cropGesture';
import { type MeasureText, type ResizeHandle, resizeFrame } from '@/document/frameResize';
import {
  moveFrame,
  pinchFrame,
  rotateFrame,
  type TransformResult,
} from '@/document/frameTransforms';
import { getFrameBounds, type Point, type Size } from '@/document/geometry';
import { containsPoint } from '@/document/hitTest';
import type { Frame } from '@/document/schema';
import type { SnapSettings } from '@/document/snapping';
import { type Drag, getCentroid, getDragOffset } from '@/document/vectors';
import { findHandleAt, TOUCH_TARGET_SIZE } from '@/features/editor/canvas/gestures/handles';
import type { CanvasMode } from '@/features/editor/canvas/useCanvasMode';

/** What the pointers that are down do when they move. */
export type Operation =
  | { kind: 'navigate' | 'move' | 'rotate' | 'pinch' | 'crop' }
  | { kind: 'resize'; handle: ResizeHandle };

/** `points` and `boardFrame`, the selected frame, are in board points. */
export function chooseOperation(
  points: Point[],
  boardFrame: Frame | null,
  mode: CanvasMode,
  freeSize: Size
): Operation {
  'worklet';
  if (!boardFrame || mode === 'swap') {
    return { kind: 'navigate' };
  }
  if (mode === 'crop') {
    return { kind: 'crop' };
  }
  const isOnFrame = [points[0], getCentroid(points)].some((point) =>
    containsPoint(boardFrame, point, TOUCH_TARGET_SIZE)
  );
  if (points.length > 1) {
    const isNarrow = getFrameBounds(boardFrame).width < freeSize.width;
    return { kind: isOnFrame && isNarrow ? 'pinch' : 'navigate' };
  }
  const handle = mode === 'arrange' && findHandleAt(boardFrame, points[0], freeSize);
  if (handle) {
    return handle === 'rotate' ? { kind: 'rotate' } : { kind: 'resize', handle };
  }
  return { kind: isOnFrame ? 'move' : 'navigate' };
}

/** `drag` is in canvas units, and `frame` is the frame as it was when the drag started. */
export function applyOperation(
  operation: Operation,
  frame: Frame,
  drag: Drag,
  snap: SnapSettings,
  measureText: MeasureText
): TransformResult {
  'worklet';
  switch (operation.kind) {
    case 'move':
      return moveFrame(frame, getDragOffset(drag), snap);
    case 'resize':
      return resizeFrame(frame, operation.handle, getDragOffset(drag), snap, measureText);
    case 'rotate':
      return { frame: rotateFrame(frame, drag, snap.threshold), guides: [] };
    case 'pinch':
      return { frame: pinchFrame(frame, drag, snap.threshold), guides: [] };
    case 'crop':
      return { frame: frame.kind === 'photo' ? dragCrop(frame, drag) : frame, guides: [] };
    case 'navigate':
      return { frame, guides: [] };
  }
}
