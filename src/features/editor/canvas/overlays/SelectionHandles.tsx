import {
  PaintStyle,
  Picture,
  type SkCanvas,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { isCornerHandle } from '@/document/frameResize';
import { type Point, rotateVector, type Size } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { scaleVector } from '@/document/vectors';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import {
  getResizeHandles,
  getRotateHandlePoint,
  ROTATE_HANDLE_RADIUS,
} from '@/features/editor/canvas/gestures/handles';
import { createPaint, recordPicture } from '@/rendering/drawing';

const CORNER_RADIUS = 7;
const EDGE_THICKNESS = 6;
const EDGE_HALF_LENGTH = 8;
/** Lucide's `rotate-cw`, on its 24 pt grid. */
const ROTATE_ICON_PATH = 'M21 12a9 9 0 1 1-9-9c2.52 0 4.93 1 6.74 2.74L21 8M21 3v5h-5';
const ROTATE_ICON_SCALE = 0.62;
/** Two translucent layers under the white one keep a handle visible on white. */
const LAYERS = [
  { spread: 2, color: '#00000014' },
  { spread: 0.75, color: '#00000040' },
  { spread: 0, color: '#FFFFFF' },
];

function drawRotateIcon(canvas: SkCanvas, center: Point): void {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(ROTATE_ICON_PATH);
  if (!path) {
    throw new Error(`ROTATE_ICON_PATH ${ROTATE_ICON_PATH} is not a valid SVG path`);
  }
  const paint = createPaint('#111111');
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(2.4);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.translate(center.x, center.y);
  canvas.scale(ROTATE_ICON_SCALE, ROTATE_ICON_SCALE);
  canvas.translate(-12, -12);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

function drawHandles(canvas: SkCanvas, boardFrame: Frame, freeSize: Size): void {
  'worklet';
  const handles = getResizeHandles(boardFrame, freeSize);
  const rotatePoint = getRotateHandlePoint(boardFrame, freeSize);
  for (const { spread, color } of LAYERS) {
    const paint = createPaint(color);
    paint.setStrokeWidth(EDGE_THICKNESS + 2 * spread);
    paint.setStrokeCap(StrokeCap.Round);
    for (const { handle, point } of handles) {
      if (isCornerHandle(handle)) {
        canvas.drawCircle(point.x, point.y, CORNER_RADIUS + spread, paint);
      } else {
        const direction = rotateVector({ x: handle.y, y: handle.x }, boardFrame.rotation);
        const { x, y } = scaleVector(direction, EDGE_HALF_LENGTH);
        canvas.drawLine(point.x - x, point.y - y, point.x + x, point.y + y, paint);
      }
    }
    canvas.drawCircle(rotatePoint.x, rotatePoint.y, ROTATE_HANDLE_RADIUS + spread, paint);
    paint.dispose();
  }
  drawRotateIcon(canvas, rotatePoint);
}

interface SelectionHandlesProps {
  /** The selected frame in board points, so that the handles keep their size at any zoom. */
  boardFrame: DerivedValue<Frame>;
  feedback: SharedValue<GestureFeedback | null>;
  freeSize: Size;
}

export function SelectionHandles({
  boardFrame,
  feedback,
  freeSize,
}: SelectionHandlesProps): ReactNode {
  const picture = useDerivedValue(() =>
    recordPicture((canvas) => {
      // Handles would hide the edges that a move or a rotation aligns.
      const kind = feedback.get()?.kind;
      if (kind === undefined || kind === 'resize') {
        drawHandles(canvas, boardFrame.get(), freeSize);
      }
    })
  );
  return <Picture picture={picture} />;
}
