import { useValue } from '@legendapp/state/react';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { getPhotoFrames } from '@/document/photoFrame';
import { LayoutActions } from '@/features/editor/panels/layout/LayoutActions';
import { LayoutSliders } from '@/features/editor/panels/layout/LayoutSliders';
import { TemplateGrid } from '@/features/editor/panels/layout/TemplateGrid';
import { Panel } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function LayoutPanel(): ReactNode {
  const editor = useEditor();
  const hasPhotos = useValue(() => getPhotoFrames(editor.project$.get()).length > 0);
  const { widthClass, isTall } = useWindowLayout();
  // A lower panel has no row to spare for the actions.
  const isSpacious = widthClass === 'compact' && isTall;
  return (
    <Panel title="Layout" titleAccessory={hasPhotos && !isSpacious && <LayoutActions isCompact />}>
      {hasPhotos ? (
        <>
          {isSpacious && <LayoutActions />}
          <TemplateGrid isSpacious={isSpacious} />
          <LayoutSliders />
        </>
      ) : (
        <EmptyState
          isCompact
          icon={Images}
          title="No photos to lay out"
          message="Add one to see the layouts that suit it."
          action={{ label: 'Add a photo', onPress: () => editor.openPanel('addPhoto') }}
        />
      )}
    </Panel>
  );
}
