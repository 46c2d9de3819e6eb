import { useValue } from '@legendapp/state/react';
import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, View, type ViewStyle } from 'react-native';
import { clampValue, getFrameBounds, type Size } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { FRAME_ACTIONS } from '@/features/editor/canvas/accessibility/frameActions';
import { chooseFrame } from '@/features/editor/canvas/gestures/createTapHandler';
import { convertToBoardRect, type Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { useEditor } from '@/features/editor/useEditor';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Select' },
  ...FRAME_ACTIONS.map(({ label }) => ({ name: label, label })),
];

interface FrameElementProps {
  frame: Frame;
  label: string;
  viewport: Viewport;
  freeSize: Size;
}

/** A frame that is out of view keeps 1 pt at the board's edge, or screen readers would skip it. */
function getElementStyle(frame: Frame, viewport: Viewport, freeSize: Size): ViewStyle {
  const bounds = convertToBoardRect(viewport, getFrameBounds(frame));
  const left = clampValue(bounds.x, 0, freeSize.width - 1);
  const top = clampValue(bounds.y, 0, freeSize.height - 1);
  const width = clampValue(bounds.x + bounds.width - left, 1, freeSize.width - left);
  const height = clampValue(bounds.y + bounds.height - top, 1, freeSize.height - top);
  return { position: 'absolute', left, top, width, height };
}

/** Represents a frame to screen readers, which cannot see inside the Skia canvas. */
export const FrameElement = memo(function FrameElement({
  frame,
  label,
  viewport,
  freeSize,
}: FrameElementProps): ReactNode {
  const editor = useEditor();
  const isSelected = useValue(() => editor.selectedFrameId$.get() === frame.id);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = FRAME_ACTIONS.find((candidate) => candidate.label === nativeEvent.actionName);
    if (action) {
      editor.selectFrame(frame.id);
      editor.applyEdit((project) => action.edit(project, frame));
    } else {
      chooseFrame(editor, frame);
    }
  }

  return (
    <View
      accessible
      role="button"
      testID={`frame-${frame.id}`}
      aria-label={isSelected ? `${label}, selected` : label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={getElementStyle(frame, viewport, freeSize)}
      onAccessibilityAction={handleAction}
      onAccessibilityTap={() => chooseFrame(editor, frame)}
    />
  );
});
