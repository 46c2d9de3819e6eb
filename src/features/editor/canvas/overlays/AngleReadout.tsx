import type { ReactNode } from 'react';
import { TextInput, type TextStyle, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { ROTATION_STEP } from '@/document/snapping';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { useThemeColors } from '@/theme/ThemeProvider';

// A text input is the only native view whose text the UI thread can set without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const READOUT_STYLE: TextStyle = {
  ...FLOATING_SHADOW,
  width: 64,
  height: 30,
  padding: 0,
  borderRadius: 15,
  fontSize: 15,
  fontWeight: '600',
  fontVariant: ['tabular-nums'],
  textAlign: 'center',
};

interface AngleReadoutProps {
  feedback: SharedValue<GestureFeedback | null>;
}

/** Shows the angle during a rotation, at the top of the board where no finger covers it. */
export function AngleReadout({ feedback }: AngleReadoutProps): ReactNode {
  const colors = useThemeColors();
  const angle = useDerivedValue(() => feedback.get()?.angle ?? null);
  const animatedProps = useAnimatedProps(() => {
    const text = `${Math.round(angle.get() ?? 0)}°`;
    return { text, defaultValue: text };
  });
  const animatedStyle = useAnimatedStyle(() => {
    const degrees = angle.get();
    const isSnapped = degrees !== null && degrees % ROTATION_STEP === 0;
    return {
      opacity: degrees === null ? 0 : 1,
      color: isSnapped ? colors['on-accent'] : colors.surface,
      backgroundColor: isSnapped ? colors['accent-fill'] : colors.content,
    };
  });
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-1 items-center">
      <AnimatedTextInput
        testID="angle-readout"
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[READOUT_STYLE, animatedStyle]}
      />
    </View>
  );
}
