import { useValue } from '@legendapp/state/react';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import {
  getBorderColorValues,
  type PhotoAppearance,
  setPhotoAppearance,
} from '@/document/appearanceEdits';
import { getPhotoFrames } from '@/document/photoFrame';
import { ColorPickerPanel } from '@/features/editor/panels/ColorPickerPanel';
import { Panel } from '@/features/editor/panels/Panel';
import { StyleControls } from '@/features/editor/panels/style/StyleControls';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';

export function StylePanel(): ReactNode {
  const { project$, previewEdit, openPanel } = useEditor();
  const frame = useSelectedFrame();
  const hasPhotos = useValue(() => getPhotoFrames(project$.get()).length > 0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (frame?.kind !== 'photo') {
    return (
      <Panel title="Style">
        <EmptyState
          isCompact
          icon={SquareRoundCorner}
          title={hasPhotos ? 'No photo selected' : 'No photos to style'}
          message={`${hasPhotos ? 'Tap' : 'Add'} a photo to give it a border or a shadow.`}
          action={
            hasPhotos ? undefined : { label: 'Add a photo', onPress: () => openPanel('addPhoto') }
          }
        />
      </Panel>
    );
  }

  const previewValues = (values: Partial<PhotoAppearance>): void =>
    previewEdit((project) => setPhotoAppearance(project, frame.id, values));

  if (isPickerOpen) {
    return (
      <ColorPickerPanel
        title="Border color"
        color={frame.borderColor}
        onPreview={(color) => previewValues(getBorderColorValues(frame, color))}
        onBack={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <Panel title="Style">
      <StyleControls
        photo={frame}
        onPreview={previewValues}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
    </Panel>
  );
}
