import type { ReactNode } from 'react';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/document/geometry';
import {
  getCellPosition,
  getNearestCellIndex,
  type SlideGridGeometry,
} from '@/features/editor/slides/slideGridGeometry';
import { SPRING_CONFIG } from '@/theme/motion';
import { playSelectionHaptic } from '@/utils/haptics';
import { moveItem } from '@/utils/moveItem';

const LONG_PRESS_MS = 250;
const SIDEWAYS_THRESHOLD = 8;

interface DraggableCellProps {
  grid: SlideGridGeometry;
  /** The cell ids in their committed order. */
  cellIds: number[];
  index: number;
  /** The cell ids in the order on screen, which a drag changes live. */
  displayedCellIds: SharedValue<number[]>;
  children: ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

export function DraggableCell({
  grid,
  cellIds,
  index,
  displayedCellIds,
  children,
  onMove,
}: DraggableCellProps): ReactNode {
  const cellId = cellIds[index];
  const dragPosition = useSharedValue<Point | null>(null);

  function attachDragCallbacks(pan: PanGesture): PanGesture {
    return pan
      .onStart(() => {
        'worklet';
        dragPosition.set(getCellPosition(grid, index));
        scheduleOnRN(playSelectionHaptic);
      })
      .onUpdate(({ translationX, translationY }) => {
        'worklet';
        const origin = getCellPosition(grid, index);
        const position = { x: origin.x + translationX, y: origin.y + translationY };
        dragPosition.set(position);
        displayedCellIds.set(moveItem(cellIds, index, getNearestCellIndex(grid, position)));
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        dragPosition.set(null);
        if (isCompleted) {
          scheduleOnRN(onMove, index, displayedCellIds.get().indexOf(cellId));
        } else {
          displayedCellIds.set(cellIds);
        }
      });
  }

  // A sideways drag starts at once. A vertical one needs a hold, so that the panel still scrolls.
  const gesture = Gesture.Race(
    attachDragCallbacks(Gesture.Pan().activeOffsetX([-SIDEWAYS_THRESHOLD, SIDEWAYS_THRESHOLD])),
    attachDragCallbacks(Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS))
  );

  const animatedStyle = useAnimatedStyle(() => {
    const dragged = dragPosition.get();
    const { x, y } = getCellPosition(grid, displayedCellIds.get().indexOf(cellId));
    return {
      zIndex: dragged ? 1 : 0,
      transform: [
        { translateX: dragged?.x ?? withSpring(x, SPRING_CONFIG) },
        { translateY: dragged?.y ?? withSpring(y, SPRING_CONFIG) },
        { scale: withSpring(dragged ? 1.08 : 1, SPRING_CONFIG) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ position: 'absolute', ...grid.cell }, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
