import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SwatchRow } from '@/components/color/SwatchRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { INKS } from '@/document/inks';
import { MAX_OUTLINE_WIDTH_PT, MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT } from '@/document/limits';
import type { TextStyle } from '@/document/textEdits';
import type { TextSession } from '@/features/editor/panels/text/createTextSession';
import { FaceChips } from '@/features/editor/panels/text/FaceChips';
import { ensureContrast } from '@/features/editor/panels/text/textContrast';

export const COLOR_LABELS = {
  color: 'Text color',
  outlineColor: 'Outline color',
  backingColor: 'Backing color',
};

export type ColorKey = keyof typeof COLOR_LABELS;

const ALIGNMENTS = [
  { value: 'left', label: 'Align left', icon: TextAlignStart },
  { value: 'center', label: 'Align center', icon: TextAlignCenter },
  { value: 'right', label: 'Align right', icon: TextAlignEnd },
] as const;

const DEFAULT_OUTLINE_WIDTH_PT = 2;

interface TextStyleControlsProps {
  textStyle: TextStyle;
  session: TextSession;
  onOpenPicker(colorKey: ColorKey): void;
  /** Fires when a switch is about to add rows. */
  onExpand(): void;
}

export function TextStyleControls({
  textStyle,
  session,
  onOpenPicker,
  onExpand,
}: TextStyleControlsProps): ReactNode {
  const { face, sizePt, color, align, outlineWidth, outlineColor, backingColor } = textStyle;
  const { previewStyle, commitStyle } = session;
  // Width 0 means no outline, but the slider must not vanish when it is dragged there.
  const [isWidthSliderInUse, setIsWidthSliderInUse] = useState(false);
  const hasOutline = outlineWidth > 0 || isWidthSliderInUse;

  function toggleOutline(isOn: boolean): void {
    if (isOn) {
      onExpand();
    }
    setIsWidthSliderInUse(false);
    commitStyle({
      outlineWidth: isOn ? DEFAULT_OUTLINE_WIDTH_PT : 0,
      outlineColor: isOn ? ensureContrast(outlineColor, color) : outlineColor,
    });
  }

  function previewOutlineWidth(value: number): void {
    setIsWidthSliderInUse(true);
    previewStyle({ outlineWidth: value });
  }

  function toggleBacking(isOn: boolean): void {
    if (isOn) {
      onExpand();
    }
    commitStyle({ backingColor: isOn ? ensureContrast(INKS.white.color, color) : null });
  }

  function renderSwatchRow(colorKey: ColorKey, selectedColor: string): ReactNode {
    return (
      <>
        {colorKey !== 'color' && (
          <Text aria-hidden variant="caption" isMuted>
            {COLOR_LABELS[colorKey]}
          </Text>
        )}
        <SwatchRow
          label={COLOR_LABELS[colorKey]}
          color={selectedColor}
          onSelect={(value) => commitStyle({ [colorKey]: value })}
          onOpenPicker={() => onOpenPicker(colorKey)}
        />
      </>
    );
  }

  return (
    <View className="gap-1">
      <FaceChips selectedFace={face} onSelect={(value) => commitStyle({ face: value })} />
      <SliderRow
        label="Size"
        value={sizePt}
        minimum={MIN_TEXT_SIZE_PT}
        maximum={MAX_TEXT_SIZE_PT}
        onPreview={(value) => previewStyle({ sizePt: value })}
        onCommit={(value) => commitStyle({ sizePt: value })}
      />
      {renderSwatchRow('color', color)}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SegmentedControl
          isContentSized
          label="Alignment"
          options={ALIGNMENTS}
          value={align}
          onChange={(value) => commitStyle({ align: value })}
        />
        <SwitchRow label="Outline" isOn={hasOutline} onChange={toggleOutline} />
      </View>
      {hasOutline && (
        <View>
          <SliderRow
            label="Width"
            value={outlineWidth}
            minimum={0}
            maximum={MAX_OUTLINE_WIDTH_PT}
            onPreview={previewOutlineWidth}
            onCommit={(value) => commitStyle({ outlineWidth: value })}
          />
          {renderSwatchRow('outlineColor', outlineColor)}
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SwitchRow label="Backing" isOn={backingColor !== null} onChange={toggleBacking} />
        <SwitchRow
          label="Shadow"
          isOn={textStyle.hasShadow}
          onChange={(hasShadow) => commitStyle({ hasShadow })}
        />
      </View>
      {backingColor !== null && renderSwatchRow('backingColor', backingColor)}
    </View>
  );
}
