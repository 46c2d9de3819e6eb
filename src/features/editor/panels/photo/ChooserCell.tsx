import type { ObservablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PendingOverlay } from '@/components/PendingOverlay';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/Touchable';
import type { PhotoCellProps } from '@/features/picker/library/photoCell';

interface ChooserCellProps extends PhotoCellProps {
  isSelected: boolean;
  pendingAssetRef$: ObservablePrimitive<string | null>;
  onPress(assetRef: string): void;
}

export function ChooserCell({
  assetRef,
  size,
  label,
  testID,
  isSelected,
  pendingAssetRef$,
  onPress,
}: ChooserCellProps): ReactNode {
  const isPending = useValue(() => pendingAssetRef$.get() === assetRef);
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      aria-busy={isPending}
      onPress={() => onPress(assetRef)}
    >
      <PhotoThumbnail assetRef={assetRef} size={size}>
        {isPending && <PendingOverlay />}
      </PhotoThumbnail>
      {isSelected && (
        <View className="absolute inset-0 rounded-thumbnail border-[3px] border-accent" />
      )}
    </Touchable>
  );
}
