import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** In a short window, `TitledScreen` shows the title instead. */
export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  if (useWindowLayout().isShort) {
    return null;
  }
  return (
    <View className="gap-0.5 pb-4">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle !== undefined && <Text isMuted>{subtitle}</Text>}
    </View>
  );
}
