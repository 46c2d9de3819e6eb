import { useValue } from '@legendapp/state/react';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MotionView } from '@/components/MotionView';
import { Notice } from '@/components/Notice';
import { canAddPhoto, deleteFrame, duplicateFrame } from '@/document/frameEdits';
import type { Frame } from '@/document/schema';
import { getMoreMenuItems } from '@/features/editor/toolbar/getMoreMenuItems';
import { ToolButton } from '@/features/editor/toolbar/ToolButton';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useMenu } from '@/hooks/useMenu';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { showPhotoLimitToast } from '@/systems/showPhotoLimitToast';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { createId } from '@/utils/createId';
import { mergeClassNames } from '@/utils/mergeClassNames';

const BAR_WIDTHS: Record<Frame['kind'], number> = { photo: 344, text: 248, sticker: 196 };

function FrameActions({ frame }: { frame: Frame }): ReactNode {
  const editor = useEditor();
  const { feedback } = useSystems();
  const { anchorRef, openMenu } = useMenu();
  const isFloating = useEditorMetrics().dockRowCount > 0;
  const width = Math.min(BAR_WIDTHS[frame.kind], useWindowLayout().width - 24);

  function duplicateSelection(): void {
    if (frame.kind === 'photo' && !canAddPhoto(editor.project$.peek())) {
      showPhotoLimitToast(feedback);
      return;
    }
    const duplicateId = createId();
    editor.applyEdit((project) => duplicateFrame(project, frame, duplicateId));
    editor.selectFrame(duplicateId);
  }

  return (
    <MotionView
      role="toolbar"
      aria-label="Selection"
      initial={{ opacity: 0, y: 8 }}
      animate={{ opacity: 1, y: 0 }}
      className={mergeClassNames(
        'flex-row items-center justify-evenly border border-separator bg-surface-raised',
        isFloating ? 'h-14 rounded-[22px]' : 'mt-1 mr-2 h-[52px] rounded-card'
      )}
      style={{ ...(isFloating && FLOATING_SHADOW), width }}
    >
      {frame.kind === 'photo' && (
        <>
          <ToolButton icon={Crop} label="Crop" onPress={() => editor.mode$.set('crop')} />
          <ToolButton
            icon={ImageIcon}
            label="Replace"
            onPress={() => editor.openPanel('replacePhoto')}
          />
          <ToolButton
            icon={SquareRoundCorner}
            label="Style"
            onPress={() => editor.openPanel('style')}
          />
        </>
      )}
      {frame.kind === 'text' && (
        <ToolButton icon={Pencil} label="Edit" onPress={() => editor.openPanel('text')} />
      )}
      <ToolButton icon={Copy} label="Duplicate" className="shrink" onPress={duplicateSelection} />
      <ToolButton
        icon={Trash}
        label="Delete"
        onPress={() => editor.applyEdit((project) => deleteFrame(project, frame))}
      />
      <ToolButton
        ref={anchorRef}
        icon={Ellipsis}
        label="More"
        onPress={() => openMenu(getMoreMenuItems(editor, frame))}
      />
    </MotionView>
  );
}

export function SelectionBar(): ReactNode {
  const editor = useEditor();
  const frame = useSelectedFrame();
  const mode = useValue(editor.mode$);
  const hasPanel = useValue(() => editor.activePanel$.get() !== null);

  if (!frame || hasPanel || mode === 'crop') {
    return null;
  }
  if (mode === 'swap') {
    return (
      <Notice
        icon={ArrowLeftRight}
        message="Tap the photo to swap with."
        action={{ label: 'Cancel', onPress: () => editor.mode$.set('arrange') }}
      />
    );
  }
  return <FrameActions frame={frame} />;
}
