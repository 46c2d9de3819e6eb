import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { mirrorFrame, updateFrame } from '@/document/frameEdits';
import { cropToSubject } from '@/document/subjectCrop';
import { DockBar } from '@/features/editor/toolbar/DockBar';
import { ToolButton } from '@/features/editor/toolbar/ToolButton';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';

/** Replaces the toolbar in crop mode. Every change is a preview until Done. */
export function CropBar(): ReactNode {
  const { mode$, previewEdit, commitPreview, cancelPreview } = useEditor();
  const frame = useSelectedFrame();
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
      <View
        pointerEvents="none"
        className="mb-3 self-center rounded-full bg-surface-raised px-3.5 py-1.5"
      >
        <Text variant="caption" isMuted maxFontSizeMultiplier={1.3}>
          Drag to move, pinch to zoom
        </Text>
      </View>
      <DockBar
        label="Crop"
        className="justify-between gap-5 px-3"
        onAccessibilityEscape={cancelCrop}
      >
        <Button label="Cancel" variant="secondary" size="small" onPress={cancelCrop} />
        <View className="flex-row gap-2">
          <ToolButton
            icon={FlipHorizontal2}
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
