import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '@/document/geometry';
import { PreviewCanvas } from '@/features/editor/preview/PreviewCanvas';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { SPRING_CONFIG } from '@/theme/motion';

/** A release lands on the slide that its velocity would reach in this time. */
const FLING_DURATION_S = 0.2;
/** A tap on this fraction of the width, from the left, goes back. */
const BACK_TAP_FRACTION = 0.3;

interface SlidePagerProps {
  document: SceneDocument;
  width: number;
  slideIndex: number;
  onSlideChange(slideIndex: number): void;
}

/** Pages by swipe or tap. A carousel slides between pages, and a tapped story cuts. */
export function SlidePager({
  document,
  width,
  slideIndex,
  onSlideChange,
}: SlidePagerProps): ReactNode {
  const isStory = document.format === 'story';
  const lastIndex = document.slideCount - 1;
  const position = useSharedValue(slideIndex);
  const targetIndex = useSharedValue(slideIndex);

  const stepSlide = (step: number, isAnimated: boolean): void => {
    'worklet';
    const index = clampValue(targetIndex.get() + step, 0, lastIndex);
    targetIndex.set(index);
    position.set(
      isAnimated ? withSpring(index, { ...SPRING_CONFIG, overshootClamping: true }) : index
    );
    scheduleOnRN(onSlideChange, index);
  };

  const pan = Gesture.Pan()
    .activeOffsetX([-8, 8])
    .onChange(({ changeX }) => {
      'worklet';
      position.set(clampValue(position.get() - changeX / width, 0, lastIndex));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const projected = position.get() - (velocityX * FLING_DURATION_S) / width;
      stepSlide(Math.sign(Math.round(projected) - targetIndex.get()), true);
    });
  const tap = Gesture.Tap().onStart(({ x }) => {
    'worklet';
    stepSlide(x < width * BACK_TAP_FRACTION ? -1 : 1, !isStory);
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Slide"
        aria-valuemin={1}
        aria-valuemax={document.slideCount}
        aria-valuenow={slideIndex + 1}
        aria-valuetext={`${slideIndex + 1} of ${document.slideCount}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        collapsable={false}
        onAccessibilityAction={({ nativeEvent }) =>
          stepSlide(nativeEvent.actionName === 'increment' ? 1 : -1, false)
        }
      >
        <PreviewCanvas
          document={document}
          width={width}
          slideIndex={slideIndex}
          position={position}
        />
      </View>
    </GestureDetector>
  );
}
