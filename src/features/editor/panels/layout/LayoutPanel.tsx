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

export function LayoutPanel(): ReactNode {
  const editor = useEditor();
  const hasPhotos = useValue(() => getPhotoFrames(editor.project$.get()).length > 0);
  return (
    <Panel title="Layout">
      {hasPhotos ? (
        <>
          <LayoutActions />
          <TemplateGrid />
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
