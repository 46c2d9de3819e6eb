import { useValue } from '@legendapp/state/react';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { Point } from '@/document/geometry';
import type { PhotoSource } from '@/document/schema';
import { useViewport } from '@/features/editor/canvas/useViewport';
import { ChooserCell } from '@/features/editor/panels/photo/ChooserCell';
import { DraggablePhoto } from '@/features/editor/panels/photo/DraggablePhoto';
import { usePhotoChoice } from '@/features/editor/panels/photo/usePhotoChoice';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { AlbumMenu } from '@/features/picker/library/AlbumMenu';
import { PhotoGrid } from '@/features/picker/library/PhotoGrid';
import type { PhotoCellProps } from '@/features/picker/library/photoCell';
import { ShelfRow } from '@/features/picker/library/ShelfRow';
import { useLibraryBrowser } from '@/features/picker/library/useLibraryBrowser';
import { canChooseAlbum } from '@/systems/libraryBrowser';

interface PhotoChooserProps {
  selectedAssetRef?: string;
  onChoose(source: PhotoSource): void;
  /** When defined, a photo can also be dragged onto the canvas. */
  onDrop?(source: PhotoSource, canvasPoint: Point): void;
}

/** The shelf row and the library grid, for choosing one photo. It fills a list panel. */
export function PhotoChooser({ selectedAssetRef, onChoose, onDrop }: PhotoChooserProps): ReactNode {
  const browser = useLibraryBrowser();
  const { pendingAssetRef$, choosePhoto } = usePhotoChoice();
  const { convertWindowPoint } = useViewport();
  const { width } = useEditorMetrics().panel;
  const hasAlbums = useValue(() => canChooseAlbum(browser.state$.get()));

  const renderCell = useCallback(
    (cell: PhotoCellProps) => {
      function dropPhoto(assetRef: string, windowPoint: Point): void {
        const canvasPoint = convertWindowPoint(windowPoint);
        if (canvasPoint) {
          void choosePhoto(assetRef, (source) => onDrop?.(source, canvasPoint));
        }
      }
      const content = (
        <ChooserCell
          {...cell}
          isSelected={cell.assetRef === selectedAssetRef}
          pendingAssetRef$={pendingAssetRef$}
          onPress={(assetRef) => choosePhoto(assetRef, onChoose)}
        />
      );
      return onDrop ? (
        <DraggablePhoto assetRef={cell.assetRef} onRelease={dropPhoto}>
          {content}
        </DraggablePhoto>
      ) : (
        content
      );
    },
    [choosePhoto, convertWindowPoint, onChoose, onDrop, pendingAssetRef$, selectedAssetRef]
  );

  return (
    <View className="-mx-4 flex-1">
      <PhotoGrid
        browser={browser}
        width={width}
        isCompact
        renderCell={renderCell}
        header={
          <>
            <ShelfRow renderCell={renderCell} />
            {hasAlbums && (
              <View className="flex-row items-center justify-between gap-3 px-4">
                <AlbumMenu browser={browser} isCompact />
                {onDrop && (
                  <Text variant="caption" isMuted className="shrink text-right">
                    Tap, or hold and drag to place
                  </Text>
                )}
              </View>
            )}
          </>
        }
      />
    </View>
  );
}
