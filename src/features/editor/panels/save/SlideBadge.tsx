import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The accent circle in a slide thumbnail's corner. */
export function SlideBadge({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="absolute top-1.5 right-1.5 h-6 w-6 items-center justify-center rounded-full border-[1.5px] border-white bg-accent-fill">
      {children}
    </View>
  );
}
