import { BlurMask, Circle, Group, Path, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import { isCornerHandle } from '@/document/frameResize';
import { rotateVector, type Size } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { addVectors, scaleVector, subtractVectors } from '@/document/vectors';
import {
  getResizeHandles,
  getRotateHandlePoint,
  ROTATE_HANDLE_RADIUS,
} from '@/features/editor/canvas/gestures/handles';

const CORNER_DIAMETER = 14;
const EDGE_THICKNESS = 6;
const EDGE_HALF_LENGTH = 8;
/** Lucide's `rotate-cw`, on its 24 pt grid. */
const ROTATE_ICON_PATH = 'M21 12a9 9 0 1 1-9-9c2.52 0 4.93 1 6.74 2.74L21 8M21 3v5h-5';
const ROTATE_ICON_TRANSFORM = [{ scale: 0.62 }, { translateX: -12 }, { translateY: -12 }];
/** Two translucent strokes under the white one keep a handle visible on white. */
const LAYERS = [
  { spread: 4, color: '#00000014' },
  { spread: 1.5, color: '#00000040' },
  { spread: 0, color: '#FFFFFF' },
];

interface SelectionHandlesProps {
  /** The selected frame in board points, so that the handles keep their size at any zoom. */
  boardFrame: DerivedValue<Frame>;
  freeSize: Size;
}

export function SelectionHandles({ boardFrame, freeSize }: SelectionHandlesProps): ReactNode {
  const handles = useDerivedValue(() => getResizeHandles(boardFrame.get(), freeSize));
  const cornerPoints = useDerivedValue(() =>
    handles.get().flatMap(({ handle, point }) => (isCornerHandle(handle) ? [point] : []))
  );
  const edgeSegments = useDerivedValue(() =>
    handles.get().flatMap(({ handle, point }) => {
      const direction = rotateVector({ x: handle.y, y: handle.x }, boardFrame.get().rotation);
      const offset = scaleVector(direction, EDGE_HALF_LENGTH);
      return isCornerHandle(handle)
        ? []
        : [subtractVectors(point, offset), addVectors(point, offset)];
    })
  );
  const rotateTransform = useDerivedValue(() => {
    const { x, y } = getRotateHandlePoint(boardFrame.get(), freeSize);
    return [{ translateX: x }, { translateY: y }];
  });

  return (
    <Group strokeCap="round" strokeJoin="round">
      {LAYERS.map(({ spread, color }) => (
        <Group key={color} color={color} style="stroke">
          <Points mode="lines" points={edgeSegments} strokeWidth={EDGE_THICKNESS + spread} />
          <Points mode="points" points={cornerPoints} strokeWidth={CORNER_DIAMETER + spread} />
        </Group>
      ))}
      <Group transform={rotateTransform}>
        <Circle cx={0} cy={1} r={ROTATE_HANDLE_RADIUS} color="#00000066">
          <BlurMask blur={2} />
        </Circle>
        <Circle cx={0} cy={0} r={ROTATE_HANDLE_RADIUS} color="#FFFFFF" />
        <Group transform={ROTATE_ICON_TRANSFORM}>
          <Path path={ROTATE_ICON_PATH} style="stroke" strokeWidth={2.4} color="#111111" />
        </Group>
      </Group>
    </Group>
  );
}
