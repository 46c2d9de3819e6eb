import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SwatchRow } from '@/components/color/SwatchRow';
import { ScrollRow } from '@/components/ScrollRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import { ToggleChip } from '@/components/ToggleChip';
import { INKS } from '@/document/inks';
import { MAX_OUTLINE_WIDTH_PT, MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT } from '@/document/limits';
import type { TextStyle } from '@/document/textEdits';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { SectionLabel } from '@/features/editor/panels/SectionLabel';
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
  const width = usePanelContentWidth();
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
      <SwatchRow
        label={COLOR_LABELS[colorKey]}
        color={selectedColor}
        width={width}
        onSelect={(value) => commitStyle({ [colorKey]: value })}
        onOpenPicker={() => onOpenPicker(colorKey)}
      />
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
      <ScrollRow contentContainerClassName="grow items-center gap-1 px-4 pt-1">
        <SegmentedControl
          isContentSized
          label="Alignment"
          options={ALIGNMENTS}
          value={align}
          onChange={(value) => commitStyle({ align: value })}
        />
        <View className="min-w-0.5 grow" />
        <ToggleChip label="Outline" isOn={hasOutline} onChange={toggleOutline} />
        <ToggleChip label="Backing" isOn={backingColor !== null} onChange={toggleBacking} />
        <ToggleChip
          label="Shadow"
          isOn={textStyle.hasShadow}
          onChange={(hasShadow) => commitStyle({ hasShadow })}
        />
      </ScrollRow>
      {backingColor !== null && (
        <View>
          <SectionLabel label="Backing" />
          {renderSwatchRow('backingColor', backingColor)}
        </View>
      )}
      {hasOutline && (
        <View>
          <SectionLabel label="Outline" />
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
    </View>
  );
}
