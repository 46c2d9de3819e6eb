import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_HANDLE_HEIGHT } from '@/components/Sheet';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_HEIGHT } from '@/theme/dimensions';

/**
 * - `controls` is as tall as its content, which scrolls once the canvas would get too small.
 * - `list` has a fixed height, and its content scrolls itself.
 * - `modal` may cover the canvas.
 */
export type PanelVariant = 'controls' | 'list' | 'modal';

const MAX_PANEL_HEIGHTS = { sheet: 500, floating: 380 };
/** The title row and one text field. */
const MIN_PANEL_HEIGHT = 108;
/** The least height that a panel leaves to the canvas, as a fraction of the height they divide. */
const CANVAS_FRACTIONS = {
  controls: { idle: 0.36, typing: 0.5 },
  list: { idle: 0.36, typing: 0 },
  modal: { idle: 0, typing: 0 },
};

export function useMaxPanelHeight(variant: PanelVariant, keyboardHeight: number): number {
  const { height } = useWindowLayout();
  const { top } = useSafeAreaInsets();
  const { panel } = useEditorMetrics();
  const isTyping = keyboardHeight > 0;
  const freeHeight = height - top - Math.max(panel.bottom, keyboardHeight) - SHEET_HANDLE_HEIGHT;
  if (panel.placement === 'side') {
    return isTyping || variant === 'modal' ? freeHeight - 8 : freeHeight - HEADER_HEIGHT;
  }
  const canvasFraction = CANVAS_FRACTIONS[variant][isTyping ? 'typing' : 'idle'];
  const panelHeight = Math.max(
    (freeHeight - HEADER_HEIGHT) * (1 - canvasFraction),
    MIN_PANEL_HEIGHT
  );
  return Math.round(
    variant === 'modal' ? panelHeight : Math.min(panelHeight, MAX_PANEL_HEIGHTS[panel.placement])
  );
}
