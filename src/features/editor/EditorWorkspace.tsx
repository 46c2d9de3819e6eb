import { useValue } from '@legendapp/state/react';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { AutosaveBanner } from '@/features/editor/AutosaveBanner';
import { EditorCanvas } from '@/features/editor/canvas/EditorCanvas';
import { EditorHeader } from '@/features/editor/EditorHeader';
import { useLayoutHint } from '@/features/editor/hints/useLayoutHint';
import { PanelHost } from '@/features/editor/panels/PanelHost';
import { SwipePreview } from '@/features/editor/preview/SwipePreview';
import { EditorDock } from '@/features/editor/toolbar/EditorDock';
import { useEditor } from '@/features/editor/useEditor';
import { useEditorBackHandler } from '@/features/editor/useEditorBackHandler';
import {
  type BoardInsets,
  getPanelBottom,
  useEditorMetrics,
} from '@/features/editor/useEditorMetrics';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

const SIDE_PANEL_GAP = 12;

function useBoardInsets(isPanelOpen: boolean, panelHeight: number): BoardInsets {
  const { dockHeight, panel } = useEditorMetrics();
  const keyboardHeight = useKeyboardHeight();
  const isBeside = panel.placement === 'side';
  const panelTop = getPanelBottom(panel, keyboardHeight) + (isBeside ? 0 : panelHeight);
  const bottom = isPanelOpen && panelHeight > 0 ? panelTop : dockHeight;
  const right = isPanelOpen && isBeside ? panel.width + SIDE_PANEL_GAP : 0;
  return useMemo(() => ({ bottom, right }), [bottom, right]);
}

export function EditorWorkspace(): ReactNode {
  const activePanel = useValue(useEditor().activePanel$);
  const [panelHeight, setPanelHeight] = useState(0);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const boardInsets = useBoardInsets(activePanel !== null, panelHeight);
  const hint = useLayoutHint();
  useEditorBackHandler();

  return (
    <Screen>
      <View
        aria-hidden={isPreviewOpen || activePanel === 'save'}
        collapsable={false}
        className="flex-1"
      >
        <EditorHeader hint={hint} onPreview={() => setIsPreviewOpen(true)} />
        <AutosaveBanner />
        <View className="flex-1">
          <EditorCanvas insets={boardInsets} />
          <EditorDock hint={hint} />
        </View>
      </View>
      <PanelHost onHeightChange={setPanelHeight} />
      {isPreviewOpen && <SwipePreview onClose={() => setIsPreviewOpen(false)} />}
    </Screen>
  );
}
