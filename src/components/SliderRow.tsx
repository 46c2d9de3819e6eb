import Slider from '@react-native-community/slider';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { DetentTrack } from '@/components/DetentTrack';
import { Text } from '@/components/Text';
import { clampValue } from '@/document/geometry';
import { useThemeColors } from '@/theme/ThemeProvider';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** Values this close to the detent snap to it. */
const DETENT_RADIUS = 2;

interface SliderRowProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  detent?: number;
  disabled?: boolean;
  formatValue?(value: number): string;
  /** Reports each integer during a drag. The row displays it without a new `value`. */
  onPreview(value: number): void;
  /** Reports the final value, once a drag or screen reader step. */
  onCommit(value: number): void;
}

export function SliderRow({
  label,
  value,
  minimum,
  maximum,
  detent,
  disabled = false,
  formatValue = String,
  onPreview,
  onCommit,
}: SliderRowProps): ReactNode {
  const colors = useThemeColors();
  const isDragging = useRef(false);
  const [drag, setDrag] = useState<{ startValue: number; value: number } | null>(null);
  const displayedValue = drag?.value ?? value;
  const hasDetent = detent !== undefined;
  const getPercent = (position: number): number =>
    (100 * (position - minimum)) / (maximum - minimum);

  // The slider runs from 0, because it draws a value of 0 at the minimum of a negative range.
  function convertOffset(offset: number): number {
    const nextValue = Math.round(offset) + minimum;
    const isNearDetent = hasDetent && Math.abs(nextValue - detent) <= DETENT_RADIUS;
    return isNearDetent && isDragging.current ? detent : nextValue;
  }

  function handleSlidingStart(): void {
    isDragging.current = true;
  }

  function handleValueChange(offset: number): void {
    const nextValue = convertOffset(offset);
    if (nextValue === displayedValue) {
      return;
    }
    if (!isDragging.current) {
      onCommit(nextValue);
      return;
    }
    if (nextValue === detent) {
      playSelectionHaptic();
    }
    setDrag((previous) => ({ startValue: previous?.startValue ?? value, value: nextValue }));
    onPreview(nextValue);
  }

  function handleSlidingComplete(offset: number): void {
    onCommit(convertOffset(offset));
    isDragging.current = false;
    setDrag(null);
  }

  // VoiceOver cannot adjust the native slider, so on iOS the row is the accessible control.
  const voiceOverProps: ViewProps = {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuetext': formatValue(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const step = nativeEvent.actionName === 'increment' ? 1 : -1;
      if (!disabled) {
        onCommit(clampValue(value + step, minimum, maximum));
      }
    },
  };

  return (
    <View
      {...(Platform.OS === 'ios' && voiceOverProps)}
      aria-disabled={disabled}
      className={mergeClassNames('min-h-11 flex-row items-center gap-2', disabled && 'opacity-40')}
    >
      <Text aria-hidden variant="caption" isMuted className="min-w-16">
        {label}
      </Text>
      <View className="flex-1 justify-center">
        {hasDetent && (
          <DetentTrack
            detentPercent={getPercent(detent)}
            valuePercent={getPercent(displayedValue)}
          />
        )}
        <Slider
          testID={`slider-${label}`}
          aria-label={label}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={displayedValue}
          accessibilityLabel={label}
          accessibilityValue={{ text: formatValue(displayedValue) }}
          style={{ height: 44 }}
          // A new value during a drag would pull the native thumb away from the finger.
          value={(drag?.startValue ?? value) - minimum}
          minimumValue={0}
          maximumValue={maximum - minimum}
          step={1}
          tapToSeek
          disabled={disabled}
          minimumTrackTintColor={hasDetent ? 'transparent' : colors.content}
          maximumTrackTintColor={hasDetent ? 'transparent' : colors.track}
          thumbTintColor={colors.content}
          onSlidingStart={handleSlidingStart}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
      <Text aria-hidden variant="caption" className="min-w-8 text-right font-semibold">
        {formatValue(displayedValue)}
      </Text>
    </View>
  );
}
