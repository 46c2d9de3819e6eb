import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice, type NoticeProps } from '@/components/Notice';
import { CropBar } from '@/features/editor/canvas/CropBar';
import { SlideStrip } from '@/features/editor/slides/SlideStrip';
import { SelectionBar } from '@/features/editor/toolbar/SelectionBar';
import { Toolbar } from '@/features/editor/toolbar/Toolbar';
import { useEditor } from '@/features/editor/useEditor';
import { DOCK_ROW_HEIGHT, useEditorMetrics } from '@/features/editor/useEditorMetrics';

interface DockRowProps {
  rowIndex: number;
  isVisible: boolean;
  children: ReactNode;
}

/** A hidden row stays mounted, so that the slide strip keeps its images and scroll position. */
function DockRow({ rowIndex, isVisible, children }: DockRowProps): ReactNode {
  return (
    <View
      aria-hidden={!isVisible}
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center justify-center"
      style={{
        top: rowIndex * DOCK_ROW_HEIGHT,
        height: DOCK_ROW_HEIGHT,
        display: isVisible ? 'flex' : 'none',
      }}
    >
      {children}
    </View>
  );
}

/** The controls below the canvas: hints, the selection bar, the slide strip and the toolbar. */
export function EditorDock({ hint }: { hint: NoticeProps | null }): ReactNode {
  const editor = useEditor();
  const isCropping = useValue(() => editor.mode$.get() === 'crop');
  const hasPanel = useValue(() => editor.activePanel$.get() !== null);
  const hasSelection = useValue(() => editor.selectedFrameId$.get() !== null);
  const { dockHeight, dockRowCount, isHintInHeader, panel } = useEditorMetrics();
  const isToolbarCovered = isCropping || (hasPanel && panel.placement !== 'floating');
  const visibleHint = isHintInHeader && !hasSelection ? null : hint;
  // The rows go to the selection bar, then to a hint, then to the strip. Row -1 is over the canvas.
  const hintRowIndex = Number(hasSelection) < dockRowCount ? Number(hasSelection) : -1;
  const usedRowCount = Number(hasSelection) + Number(visibleHint !== null);
  const isStripCovered = isCropping || hasPanel || usedRowCount >= dockRowCount;

  return (
    <>
      {visibleHint && (
        <View
          pointerEvents="box-none"
          className="absolute w-full max-w-[440px] justify-center self-center px-4"
          style={{
            bottom: dockHeight - (hintRowIndex + 1) * DOCK_ROW_HEIGHT,
            minHeight: DOCK_ROW_HEIGHT,
          }}
        >
          <Notice {...visibleHint} />
        </View>
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-0 justify-end"
        style={{ height: dockHeight }}
      >
        {dockRowCount > 0 && (
          <>
            <DockRow rowIndex={0} isVisible={hasSelection}>
              <SelectionBar />
            </DockRow>
            <DockRow rowIndex={dockRowCount - 1} isVisible={!isStripCovered}>
              <SlideStrip />
            </DockRow>
          </>
        )}
        {isCropping && <CropBar />}
        {!isToolbarCovered && <Toolbar />}
      </View>
    </>
  );
}
