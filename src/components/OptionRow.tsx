import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { ScrollRow } from '@/components/ScrollRow';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

interface OptionRowProps extends ScrollViewProps {
  label: string;
  selectedIndex: number;
  optionCount: number;
}

/** A scrolling radio group of similarly wide options. It opens with the selected one in view. */
export function OptionRow({
  label,
  selectedIndex,
  optionCount,
  ...props
}: OptionRowProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [initialIndex] = useState(selectedIndex);
  const [size, handleLayout] = useMeasuredSize();
  const [contentWidth, setContentWidth] = useState(0);
  const rowWidth = size?.width;

  useEffect(() => {
    const optionWidth = contentWidth / optionCount;
    if (rowWidth && (initialIndex + 1) * optionWidth > rowWidth) {
      const centeredOffset = (initialIndex + 0.5) * optionWidth - rowWidth / 2;
      scrollRef.current?.scrollTo({
        x: Math.min(centeredOffset, contentWidth - rowWidth),
        animated: false,
      });
    }
  }, [contentWidth, initialIndex, optionCount, rowWidth]);

  return (
    <ScrollRow
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      onLayout={handleLayout}
      onContentSizeChange={(width) => setContentWidth(width)}
      {...props}
    />
  );
}
