import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ColorPicker } from '@/components/color/ColorPicker';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';
import { useBackHandler } from '@/hooks/useBackHandler';

interface ColorPickerPanelProps {
  title: string;
  color: string;
  onPreview(color: string): void;
  onBack(): void;
}

/** Replaces a panel's controls while the user picks a custom color. */
export function ColorPickerPanel({
  title,
  color,
  onPreview,
  onBack,
}: ColorPickerPanelProps): ReactNode {
  const { commitPreview } = useEditor();

  function handleBack(): void {
    commitPreview();
    onBack();
  }

  useBackHandler(true, handleBack);

  return (
    <Panel title={title}>
      <ColorPicker
        color={color}
        leading={
          <IconButton
            icon={ChevronLeft}
            label="Close color picker"
            className="bg-control"
            onPress={handleBack}
          />
        }
        onPreview={onPreview}
        onCommit={commitPreview}
      />
    </Panel>
  );
}
