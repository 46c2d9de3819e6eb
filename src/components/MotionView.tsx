import { Motion } from '@legendapp/motion';
import { cssInterop } from 'nativewind';
import type { ComponentType, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPRING_TRANSITION } from '@/theme/motion';

interface MotionValues {
  opacity?: number;
  scale?: number;
  x?: number;
  y?: number;
}

interface MotionViewProps extends ViewProps {
  initial?: MotionValues;
  animate: MotionValues;
}

const INSTANT_TRANSITION = { type: 'timing', duration: 0 } as const;

function SpringView(props: MotionViewProps): ReactNode {
  const transition = useReducedMotion() ? INSTANT_TRANSITION : SPRING_TRANSITION;
  return <Motion.View transition={transition} {...props} />;
}

/** A view that springs to `animate`, takes classes and respects Reduce Motion. */
export const MotionView: ComponentType<MotionViewProps> = cssInterop(SpringView, {
  className: 'style',
});
