import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrianglesCenterlineDashedVertical from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { mirrorFrame, updateFrame } from '@/document/frameEdits';
import { cropToSubject } from '@/document/subjectCrop';
import { CropZoomSlider } from '@/features/editor/canvas/CropZoomSlider';
import { DockBar } from '@/features/editor/toolbar/DockBar';
import { ToolButton } from '@/features/editor/toolbar/ToolButton';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** Replaces the toolbar in crop mode. Every change is a preview until Done. */
export function CropBar(): ReactNode {
  const { mode$, previewEdit, commitPreview, cancelPreview } = useEditor();
  const frame = useSelectedFrame();
  const { isToolbarFloating, dockRowCount } = useEditorMetrics();
  const isSliderInline = isToolbarFloating || dockRowCount === 0;
  if (frame?.kind !== 'photo') {
    return null;
  }

  function cancelCrop(): void {
    cancelPreview();
    mode$.set('arrange');
  }

  function commitCrop(): void {
    commitPreview();
    mode$.set('arrange');
  }

  return (
    <>
      {!isSliderInline && (
        <View className="mx-4 mb-3 rounded-full border border-separator bg-surface-raised px-4">
          <CropZoomSlider frame={frame} />
        </View>
      )}
      <DockBar
        label="Crop"
        className={mergeClassNames(
          'justify-between',
          isToolbarFloating ? 'gap-5 px-2.5' : 'gap-3 px-4'
        )}
        onAccessibilityEscape={cancelCrop}
      >
        <Button label="Cancel" variant="secondary" size="small" onPress={cancelCrop} />
        {isSliderInline && (
          <View className="w-64 shrink">
            <CropZoomSlider frame={frame} />
          </View>
        )}
        <View className="flex-row gap-2">
          <ToolButton
            icon={TrianglesCenterlineDashedVertical}
            label="Mirror"
            onPress={() => previewEdit((project) => mirrorFrame(project, frame))}
          />
          <ToolButton
            icon={RotateCcw}
            label="Reset"
            onPress={() =>
              previewEdit((project) =>
                updateFrame(project, cropToSubject({ ...frame, mirrored: false }))
              )
            }
          />
        </View>
        <Button label="Done" size="small" className="px-5" onPress={commitCrop} />
      </DockBar>
    </>
  );
}
