import { createContext, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Point } from '@/document/geometry';
import { DragPreview } from '@/features/editor/panels/photo/DragPreview';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface PhotoDrag {
  /** In window coordinates. */
  pointer: SharedValue<Point>;
  setDraggedAssetRef(assetRef: string | null): void;
}

const PhotoDragContext = createContext<PhotoDrag | null>(null);

/** Draws a dragged photo above the whole editor, because the sheet clips its own content. */
export function PhotoDragProvider({ children }: { children: ReactNode }): ReactNode {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedAssetRef, setDraggedAssetRef] = useState<string | null>(null);
  const photoDrag = useMemo(() => ({ pointer, setDraggedAssetRef }), [pointer]);
  return (
    <PhotoDragContext value={photoDrag}>
      {children}
      {draggedAssetRef !== null && (
        <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
          <DragPreview assetRef={draggedAssetRef} pointer={pointer} />
        </View>
      )}
    </PhotoDragContext>
  );
}

export function usePhotoDrag(): PhotoDrag {
  return useRequiredContext(PhotoDragContext, 'PhotoDragContext');
}
