import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SwatchRow } from '@/components/color/SwatchRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import {
  getBorderColorValues,
  getBorderStyleValues,
  type PhotoAppearance,
} from '@/document/appearanceEdits';
import { MAX_BORDER_WIDTH_PT, MAX_CORNER_RADIUS_PT } from '@/document/limits';
import type { PhotoFrame } from '@/document/schema';
import { ApplyToAllButton } from '@/features/editor/panels/ApplyToAllButton';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';

const BORDER_STYLES = [
  { value: 'solid', label: 'Solid' },
  { value: 'film', label: 'Film' },
] as const;

const SLIDERS = [
  { key: 'cornerRadius', label: 'Corners', maximum: MAX_CORNER_RADIUS_PT },
  { key: 'shadowIntensity', label: 'Shadow', maximum: 100 },
  { key: 'borderWidth', label: 'Border', maximum: MAX_BORDER_WIDTH_PT },
] as const;

interface StyleControlsProps {
  photo: PhotoFrame;
  onPreview(values: Partial<PhotoAppearance>): void;
  onOpenPicker(): void;
}

export function StyleControls({ photo, onPreview, onOpenPicker }: StyleControlsProps): ReactNode {
  const { commitPreview } = useEditor();
  const width = usePanelContentWidth();
  const { borderWidth, borderColor, borderStyle, cornerRadius, shadowIntensity } = photo;

  function commitValues(values: Partial<PhotoAppearance>): void {
    onPreview(values);
    commitPreview();
  }

  return (
    <>
      <View>
        {SLIDERS.map(({ key, label, maximum }) => (
          <SliderRow
            key={key}
            label={label}
            value={Math.round(photo[key])}
            minimum={0}
            maximum={maximum}
            onPreview={(value) => onPreview({ [key]: value })}
            onCommit={(value) => commitValues({ [key]: value })}
          />
        ))}
        <SwatchRow
          label="Border color"
          color={borderColor}
          width={width}
          onSelect={(color) => commitValues(getBorderColorValues(photo, color))}
          onOpenPicker={onOpenPicker}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SegmentedControl
          label="Border style"
          options={BORDER_STYLES}
          value={borderStyle}
          isContentSized
          onChange={(value) => commitValues(getBorderStyleValues(photo, value))}
        />
        <ApplyToAllButton
          values={{ borderWidth, borderColor, borderStyle, cornerRadius, shadowIntensity }}
        />
      </View>
    </>
  );
}
