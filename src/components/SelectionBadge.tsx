import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MotionView } from '@/components/MotionView';
import { Text } from '@/components/Text';

/** The accent border and pick number of a selected `PhotoThumbnail`. */
export function SelectionBadge({ selectionNumber }: { selectionNumber: number }): ReactNode {
  return (
    <View className="absolute inset-0 items-end rounded-thumbnail border-2 border-accent p-1">
      <MotionView
        initial={{ scale: 0.6 }}
        animate={{ scale: 1 }}
        className="min-h-6 min-w-6 items-center justify-center rounded-full border-[1.5px] border-on-accent bg-accent-fill px-0.5"
      >
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className="font-semibold text-on-accent"
        >
          {selectionNumber}
        </Text>
      </MotionView>
    </View>
  );
}
