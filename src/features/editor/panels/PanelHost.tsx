import { useValue } from '@legendapp/state/react';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { SHEET_HANDLE_HEIGHT, Sheet } from '@/components/Sheet';
import { AdjustPanel } from '@/features/editor/panels/adjust/AdjustPanel';
import { BackgroundPanel } from '@/features/editor/panels/background/BackgroundPanel';
import { FormatPanel } from '@/features/editor/panels/format/FormatPanel';
import { LayoutPanel } from '@/features/editor/panels/layout/LayoutPanel';
import { AddPhotoPanel } from '@/features/editor/panels/photo/AddPhotoPanel';
import { ReplacePhotoPanel } from '@/features/editor/panels/photo/ReplacePhotoPanel';
import { SavePanel } from '@/features/editor/panels/save/SavePanel';
import { StickerPanel } from '@/features/editor/panels/search/StickerPanel';
import { StylePanel } from '@/features/editor/panels/style/StylePanel';
import { TextPanel } from '@/features/editor/panels/text/TextPanel';
import { SlidesPanel } from '@/features/editor/slides/SlidesPanel';
import { useEditor } from '@/features/editor/useEditor';
import { getPanelBottom, useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { PanelId } from '@/systems/editor';

const PANELS: Record<PanelId, ComponentType> = {
  layout: LayoutPanel,
  addPhoto: AddPhotoPanel,
  replacePhoto: ReplacePhotoPanel,
  text: TextPanel,
  sticker: StickerPanel,
  background: BackgroundPanel,
  adjust: AdjustPanel,
  format: FormatPanel,
  slides: SlidesPanel,
  style: StylePanel,
  save: SavePanel,
};

interface DisplayedPanel {
  panelId: PanelId;
  isOpen: boolean;
  /** Changes when a panel opens while the sheet is still closing, which restarts the sheet. */
  sheetKey: number;
}

/** Shows the active panel in the sheet, and keeps it there until the sheet has closed. */
export function PanelHost({ onHeightChange }: { onHeightChange(height: number): void }): ReactNode {
  const editor = useEditor();
  const activePanel = useValue(editor.activePanel$);
  const { panel } = useEditorMetrics();
  const keyboardHeight = useKeyboardHeight();
  const [displayed, setDisplayed] = useState<DisplayedPanel | null>(null);

  if (activePanel === null && displayed?.isOpen) {
    setDisplayed({ ...displayed, isOpen: false });
  } else if (activePanel !== null && !displayed?.isOpen) {
    setDisplayed({ panelId: activePanel, isOpen: true, sheetKey: (displayed?.sheetKey ?? 0) + 1 });
  } else if (activePanel !== null && displayed && displayed.panelId !== activePanel) {
    setDisplayed({ ...displayed, panelId: activePanel });
  }

  useEffect(() => editor.activePanel$.onChange(() => Keyboard.dismiss()), [editor]);

  function handleClosed(): void {
    editor.closePanel();
    setDisplayed(null);
    onHeightChange(0);
  }

  if (!displayed) {
    return null;
  }
  const PanelContent = PANELS[displayed.panelId];
  return (
    <>
      {activePanel === 'save' && <Backdrop opacity={0.6} />}
      <View
        pointerEvents={displayed.isOpen ? 'box-none' : 'none'}
        aria-hidden={!displayed.isOpen}
        className="absolute inset-y-0"
        style={{ width: panel.width, right: panel.right }}
      >
        <Sheet
          key={displayed.sheetKey}
          isOpen={displayed.isOpen}
          isDetached={panel.placement !== 'sheet'}
          // The library's own keyboard handling keeps a stale screen height after a fold.
          bottomInset={getPanelBottom(panel, keyboardHeight)}
          onContentLayout={({ nativeEvent }) =>
            onHeightChange(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT)
          }
          onClosed={handleClosed}
        >
          <PanelContent />
        </Sheet>
      </View>
    </>
  );
}
