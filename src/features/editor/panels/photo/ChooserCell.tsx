import type { ObservablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import type { PhotoCellProps } from '@/features/picker/library/photoCell';

interface ChooserCellProps extends PhotoCellProps {
  pendingAssetRef$: ObservablePrimitive<string | null>;
  onPress(assetRef: string): void;
}

export function ChooserCell({
  assetRef,
  size,
  label,
  testID,
  pendingAssetRef$,
  onPress,
}: ChooserCellProps): ReactNode {
  const isPending = useValue(() => pendingAssetRef$.get() === assetRef);
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      aria-busy={isPending}
      onPress={() => onPress(assetRef)}
    >
      <PhotoThumbnail assetRef={assetRef} size={size}>
        {isPending && (
          <View className="absolute inset-0 items-center justify-center bg-black/50">
            <Spinner color="on-accent" />
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
}
