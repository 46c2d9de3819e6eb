import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ColorPickerPanel } from '@/features/editor/panels/ColorPickerPanel';
import { Panel } from '@/features/editor/panels/Panel';
import type { PanelHandle } from '@/features/editor/panels/PanelScrollView';
import { CaptionField } from '@/features/editor/panels/text/CaptionField';
import { createTextSession } from '@/features/editor/panels/text/createTextSession';
import {
  COLOR_LABELS,
  type ColorKey,
  TextStyleControls,
} from '@/features/editor/panels/text/TextStyleControls';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';

export function TextPanel(): ReactNode {
  const editor = useEditor();
  const systems = useSystems();
  const [session] = useState(() => createTextSession(editor, systems));
  const frame = useValue(session.frame$);
  const [pickerKey, setPickerKey] = useState<ColorKey | null>(null);
  const [shouldFocusField, setShouldFocusField] = useState(true);
  const panelRef = useRef<PanelHandle>(null);
  useEffect(() => session.startSession(), [session]);

  function openPicker(colorKey: ColorKey): void {
    setPickerKey(colorKey);
    setShouldFocusField(false);
  }

  function revealNextRows(): void {
    Keyboard.dismiss();
    panelRef.current?.revealNextRows();
  }

  const pickerColor = pickerKey && frame[pickerKey];
  if (pickerKey && pickerColor) {
    return (
      <ColorPickerPanel
        title={COLOR_LABELS[pickerKey]}
        color={pickerColor}
        onPreview={(color) => session.previewStyle({ [pickerKey]: color })}
        onBack={() => setPickerKey(null)}
      />
    );
  }
  return (
    <Panel ref={panelRef} title="Text">
      <CaptionField
        text={frame.text}
        autoFocus={shouldFocusField}
        onChangeText={session.previewText}
        onBlur={editor.commitPreview}
      />
      <TextStyleControls
        key={frame.id}
        textStyle={frame}
        session={session}
        onOpenPicker={openPicker}
        onExpand={revealNextRows}
      />
    </Panel>
  );
}
