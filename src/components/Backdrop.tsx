import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { MotionView } from '@/components/MotionView';

/** Dims and blocks everything behind it. Screen readers use the foreground's own buttons. */
export function Backdrop({ opacity, onPress }: { opacity: number; onPress?(): void }): ReactNode {
  return (
    <MotionView
      aria-hidden
      initial={{ opacity: 0 }}
      animate={{ opacity }}
      className="absolute inset-0 bg-black"
    >
      <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={onPress} />
    </MotionView>
  );
}
