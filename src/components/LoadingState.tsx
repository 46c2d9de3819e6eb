import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/Spinner';

export function LoadingState(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center">
      <Spinner />
    </View>
  );
}
