import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

interface UnlockCardProps {
  slideCount: number;
  onUnlock(): void;
}

export function UnlockCard({ slideCount, onUnlock }: UnlockCardProps): ReactNode {
  return (
    <View className="mt-1 flex-row items-center gap-3 rounded-card bg-control py-2.5 pr-3 pl-4">
      <View className="flex-1">
        <Text className="font-semibold">
          {slideCount === 2 ? 'Save both slides' : `Save all ${slideCount} slides`}
        </Text>
        <Text variant="caption" isMuted>
          The first slide is always free.
        </Text>
      </View>
      <Button label="Unlock" variant="accent" size="small" onPress={onUnlock} />
    </View>
  );
}
