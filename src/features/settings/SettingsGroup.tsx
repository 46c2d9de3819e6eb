import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

/** A card of rows. Each row draws a top border, and the card clips the first. */
export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="caption" isMuted className="px-4 font-semibold">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-surface-raised">
        <View className="-mt-px">{children}</View>
      </View>
    </View>
  );
}
