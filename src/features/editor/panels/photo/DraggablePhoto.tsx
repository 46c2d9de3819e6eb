import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/document/geometry';
import { usePhotoDrag } from '@/features/editor/panels/photo/PhotoDragProvider';
import { playSelectionHaptic } from '@/utils/haptics';

const LONG_PRESS_DURATION_MS = 250;

interface DraggablePhotoProps {
  assetRef: string;
  children: ReactNode;
  onRelease(assetRef: string, windowPoint: Point): void;
}

/** A long press starts a drag. Any earlier movement scrolls the list instead. */
export function DraggablePhoto({ assetRef, children, onRelease }: DraggablePhotoProps): ReactNode {
  const { pointer, setDraggedAssetRef } = usePhotoDrag();
  // The gesture never ends when the panel closes during a drag.
  useEffect(() => () => setDraggedAssetRef(null), [setDraggedAssetRef]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .onStart(({ absoluteX, absoluteY }) => {
          'worklet';
          pointer.set({ x: absoluteX, y: absoluteY });
          scheduleOnRN(setDraggedAssetRef, assetRef);
          scheduleOnRN(playSelectionHaptic);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          'worklet';
          pointer.set({ x: absoluteX, y: absoluteY });
        })
        .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
          'worklet';
          scheduleOnRN(setDraggedAssetRef, null);
          if (isCompleted) {
            scheduleOnRN(onRelease, assetRef, { x: absoluteX, y: absoluteY });
          }
        }),
    [assetRef, onRelease, pointer, setDraggedAssetRef]
  );
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
