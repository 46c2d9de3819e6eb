import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRange } from '@/utils/createRange';
import { mergeClassNames } from '@/utils/mergeClassNames';

export function PageDots({
  count,
  activeIndex,
}: {
  count: number;
  activeIndex: number;
}): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {createRange(count).map((index) => (
        <View
          key={index}
          className={mergeClassNames(
            'h-1.5 rounded-full',
            index === activeIndex ? 'w-[18px] bg-content' : 'w-1.5 bg-content-muted opacity-70'
          )}
        />
      ))}
    </View>
  );
}
