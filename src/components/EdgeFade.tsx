import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

const EDGES = {
  top: { className: 'inset-x-0 top-0 h-5', direction: { x2: 0, y1: 1, y2: 0 } },
  right: { className: 'inset-y-0 right-0 w-6', direction: { x2: 1, y1: 0, y2: 0 } },
  bottom: { className: 'inset-x-0 bottom-0 h-4', direction: { x2: 0, y1: 0, y2: 1 } },
};

/** Fades one edge of a raised surface, to show that its content scrolls. */
export function EdgeFade({ edge }: { edge: keyof typeof EDGES }): ReactNode {
  const color = useThemeColors()['surface-raised'];
  const { className, direction } = EDGES[edge];
  return (
    <View aria-hidden pointerEvents="none" className={mergeClassNames('absolute', className)}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${edge}-fade`} x1={0} {...direction}>
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset="1" stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${edge}-fade)`} />
      </Svg>
    </View>
  );
}
