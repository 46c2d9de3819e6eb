import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ColorDotProps {
  color: string;
  className?: string;
}

/** The border keeps a color visible on a surface of the same color. */
export function ColorDot({ color, className }: ColorDotProps): ReactNode {
  return (
    <View
      className={mergeClassNames('h-8 w-8 rounded-full border border-[#80808066]', className)}
      style={{ backgroundColor: color }}
    />
  );
}
