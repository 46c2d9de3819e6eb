import { useValue } from '@legendapp/state/react';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { AlbumMenu } from '@/features/picker/library/AlbumMenu';
import { PhotoGrid } from '@/features/picker/library/PhotoGrid';
import type { PhotoCellProps } from '@/features/picker/library/photoCell';
import { ShelfRow } from '@/features/picker/library/ShelfRow';
import { useLibraryBrowser } from '@/features/picker/library/useLibraryBrowser';
import { PickerFooter } from '@/features/picker/PickerFooter';
import { SelectableCell } from '@/features/picker/SelectableCell';
import { usePickerSelection } from '@/features/picker/usePickerSelection';
import { useProjectBuild } from '@/features/picker/useProjectBuild';
import type { ScreenProps } from '@/features/routes';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { canChooseAlbum } from '@/systems/libraryBrowser';

export function PickerScreen({ navigation, route }: ScreenProps<'Picker'>): ReactNode {
  const { shelf } = useSystems();
  const browser = useLibraryBrowser();
  const selection = usePickerSelection(route.params?.selectedAssetRefs);
  const build = useProjectBuild();
  const { width, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isBuilding = useValue(() => build.progress$.get() !== null);
  const hasAlbums = useValue(() => canChooseAlbum(browser.state$.get()));
  const hasShelfItems = useValue(() => shelf.items$.get().length > 0);
  const hasFooter = useValue(
    () => hasAlbums || hasShelfItems || selection.assetRefs$.get().length > 0
  );
  const renderCell = useCallback(
    (cell: PhotoCellProps) => <SelectableCell {...cell} selection={selection} />,
    [selection]
  );

  return (
    <Screen>
      <ScreenHeader leading="close" title={hasAlbums ? undefined : 'Choose photos'}>
        {hasAlbums && <AlbumMenu browser={browser} />}
      </ScreenHeader>
      <View pointerEvents={isBuilding ? 'none' : 'auto'} className="flex-1">
        <PhotoGrid
          browser={browser}
          width={width - insets.left - insets.right}
          renderCell={renderCell}
          header={
            <>
              <ShelfRow renderCell={renderCell} onSeeAll={() => navigation.navigate('Shelf')} />
              {hasShelfItems && hasAlbums && !isShort && (
                <Text
                  role="heading"
                  variant="caption"
                  isMuted
                  className="px-4 pt-4 pb-1.5 font-semibold"
                >
                  Library
                </Text>
              )}
            </>
          }
        />
        {hasFooter && <PickerFooter selection={selection} build={build} />}
      </View>
    </Screen>
  );
}
