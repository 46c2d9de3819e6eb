import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/Spinner';

/** Covers a thumbnail while its image loads. */
export function PendingOverlay(): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50">
      <Spinner color="on-accent" />
    </View>
  );
}
