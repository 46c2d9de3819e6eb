import { useValue } from '@legendapp/state/react';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenGrid } from '@/components/ScreenGrid';
import { ScreenTitle } from '@/components/ScreenTitle';
import { TitledScreen } from '@/components/TitledScreen';
import type { ScreenProps } from '@/features/routes';
import { ShelfCell } from '@/features/shelf/ShelfCell';
import { ShelfFooter } from '@/features/shelf/ShelfFooter';
import { useShelfRemoval } from '@/features/shelf/useShelfRemoval';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createPhotoSelection } from '@/systems/photoSelection';
import type { ShelfItem } from '@/systems/shelf';
import { formatCount } from '@/utils/formatCount';

export function ShelfScreen({ navigation }: ScreenProps<'Shelf'>): ReactNode {
  const { feedback, shelf } = useSystems();
  const { widthClass, isShort } = useWindowLayout();
  const items = useValue(shelf.items$);
  const [{ assetRefs$, togglePhoto }] = useState(() => createPhotoSelection(feedback));
  const selectedAssetRefs = useValue(assetRefs$);
  const removeWithUndo = useShelfRemoval();

  function removeItems(removedItems: ShelfItem[]): void {
    const removedPaths = removedItems.map((item) => item.filePath);
    assetRefs$.set(selectedAssetRefs.filter((assetRef) => !removedPaths.includes(assetRef)));
    void removeWithUndo(removedItems);
  }

  function openPicker(): void {
    navigation.popTo('Picker', { selectedAssetRefs });
  }

  if (items.length === 0) {
    return (
      <TitledScreen title="Shelf">
        <View className="px-4">
          <ScreenTitle title="Shelf" />
        </View>
        <EmptyState
          icon={Inbox}
          title="Your Shelf is empty"
          message="In any app, tap Share on a photo and choose Frieze. It waits here for you."
          action={{ label: 'Choose from library', onPress: openPicker }}
        />
      </TitledScreen>
    );
  }
  return (
    <TitledScreen
      title="Shelf"
      footer={<ShelfFooter selectedCount={selectedAssetRefs.length} onUsePhotos={openPicker} />}
      headerAction={
        <Button label="Remove all" variant="link" size="small" onPress={() => removeItems(items)} />
      }
    >
      <ScreenGrid
        items={items}
        preferredCellWidth={widthClass === 'compact' || isShort ? 104 : 176}
        estimatedHeightRatio={1}
        gap={6}
        header={
          <ScreenTitle
            title="Shelf"
            subtitle={`${formatCount(items.length, 'photo')} from other apps`}
          />
        }
        renderCell={(item, index, cellWidth) => (
          <ShelfCell
            assetRef={item.filePath}
            label={`Shelf photo ${index + 1}`}
            size={cellWidth}
            selectionNumber={selectedAssetRefs.indexOf(item.filePath) + 1}
            onToggle={() => togglePhoto(item.filePath)}
            onRemove={() => removeItems([item])}
          />
        )}
      />
    </TitledScreen>
  );
}
