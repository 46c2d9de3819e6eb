import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import SpectrumPicker, {
  type ColorFormatsObject,
  HueSlider,
  Panel1,
} from 'reanimated-color-picker';
import { type ColorInputProps, HexField } from '@/components/color/HexField';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const MIN_TALL_WINDOW_HEIGHT = 660;

interface ColorPickerProps extends ColorInputProps {
  /** Placed before the hex field. */
  leading?: ReactNode;
}

/** The hex field comes first, so that it stays in view when the keyboard shortens the panel. */
export function ColorPicker({ color, leading, onPreview, onCommit }: ColorPickerProps): ReactNode {
  const [dragStartColor, setDragStartColor] = useState<string | null>(null);
  // A drag on the spectrum does not scroll the panel, so the whole picker must fit in it.
  const spectrumHeight = useWindowLayout().height < MIN_TALL_WINDOW_HEIGHT ? 68 : 116;

  function handleChange({ hex }: ColorFormatsObject): void {
    setDragStartColor((startColor) => startColor ?? color);
    onPreview(hex.toUpperCase());
  }

  function handleComplete(): void {
    setDragStartColor(null);
    onCommit();
  }

  return (
    <View className="grow gap-3">
      <View className="flex-row items-start gap-2">
        {leading}
        <HexField color={color} onPreview={onPreview} onCommit={onCommit} />
      </View>
      <SpectrumPicker
        // A new value during a drag would pull the thumb back to an earlier position.
        value={dragStartColor ?? color}
        style={{ flexGrow: 1, gap: 12 }}
        boundedThumb
        thumbShape="circle"
        thumbSize={28}
        thumbInnerStyle={{ borderColor: '#FFFFFF', borderWidth: 3 }}
        sliderThickness={44}
        onChangeJS={handleChange}
        onCompleteJS={handleComplete}
      >
        <Panel1
          accessibilityLabel="Saturation and brightness"
          style={{ flexGrow: 1, height: spectrumHeight, borderRadius: 12 }}
        />
        <HueSlider accessibilityLabel="Hue" style={{ borderRadius: 12 }} />
      </SpectrumPicker>
    </View>
  );
}
