import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '@/theme/ThemeProvider';

/** Fades the right edge of a raised bar, to show that its content scrolls. */
export function EdgeFade(): ReactNode {
  const color = useThemeColors()['surface-raised'];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-y-0 right-0 w-6">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="edge-fade" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset="1" stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#edge-fade)" />
      </Svg>
    </View>
  );
}
