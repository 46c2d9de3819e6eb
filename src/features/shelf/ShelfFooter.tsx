import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

interface ShelfFooterProps {
  selectedCount: number;
  onUsePhotos(): void;
}

export function ShelfFooter({ selectedCount, onUsePhotos }: ShelfFooterProps): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="border-separator border-t bg-surface-raised"
      style={{ paddingBottom: Math.max(bottom, 12), marginLeft: -left, marginRight: -right }}
    >
      <View
        className="flex-row items-center gap-3 px-4 pt-2.5"
        style={{ marginLeft: left, marginRight: right }}
      >
        <Text aria-live="polite" variant="caption" isMuted className="flex-1">
          {selectedCount === 0 ? 'Tap to select.\nHold to remove.' : `${selectedCount} selected`}
        </Text>
        <Button
          label="Use photos"
          className="min-h-[46px]"
          disabled={selectedCount === 0}
          onPress={onUsePhotos}
        />
      </View>
    </View>
  );
}
