import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { clampValue } from '@/document/geometry';
import { convertToBoardPoint, type Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { BOARD_MARGINS } from '@/features/editor/canvas/viewport/navigation';

const LABEL_WIDTH = 38;
const LABEL_HEIGHT = 21;
/** A label fades out over this distance, ending as far from the board's left edge. */
const FADE_DISTANCE = 5;

interface SlideLabelProps {
  slideIndex: number;
  isLocked: boolean;
  viewport: SharedValue<Viewport>;
}

/** The number above a slide. It stays in view until the next slide's label replaces it. */
export const SlideLabel = memo(function SlideLabel({
  slideIndex,
  isLocked,
  viewport,
}: SlideLabelProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale } = viewport.get();
    const { x, y } = convertToBoardPoint(viewport.get(), { x: slideIndex, y: 0 });
    const maxShift = Math.max(scale - LABEL_WIDTH, 0);
    // On slides narrower than a label, only every second or third label shows.
    const labelInterval = Math.ceil(LABEL_WIDTH / scale);
    const labelX = x + clampValue(BOARD_MARGINS.side - x, 0, maxShift);
    const edgeOpacity = clampValue(labelX / FADE_DISTANCE - 1, 0, 1);
    return {
      opacity: slideIndex % labelInterval === 0 ? edgeOpacity : 0,
      transform: [{ translateX: labelX }, { translateY: y - LABEL_HEIGHT }],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>
      <View testID={`slide-label-${slideIndex}`} className="flex-row items-center gap-1 pl-0.5">
        <Text variant="caption" isMuted maxFontSizeMultiplier={1.2}>
          {slideIndex + 1}
        </Text>
        {isLocked && (
          <View testID="slide-label-lock">
            <Icon icon={Lock} size={11} strokeWidth={2.25} color="content-muted" />
          </View>
        )}
      </View>
    </Animated.View>
  );
});
