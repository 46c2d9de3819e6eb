import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import {
  getBorderColorValues,
  type PhotoAppearance,
  setPhotoAppearance,
} from '@/document/appearanceEdits';
import { ColorPickerPanel } from '@/features/editor/panels/ColorPickerPanel';
import { Panel } from '@/features/editor/panels/Panel';
import { StyleControls } from '@/features/editor/panels/style/StyleControls';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';

export function StylePanel(): ReactNode {
  const { previewEdit } = useEditor();
  const frame = useSelectedFrame();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (frame?.kind !== 'photo') {
    return (
      <Panel title="Style">
        <EmptyState
          isCompact
          icon={SquareRoundCorner}
          title="No photo selected"
          message="Borders, round corners and shadows apply to the selected photo."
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
