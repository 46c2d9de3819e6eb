import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_HANDLE_HEIGHT } from '@/components/Sheet';
import { clampValue } from '@/document/geometry';
import { getPanelBottom, useEditorMetrics } from '@/features/editor/useEditorMetrics';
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
  sheet: { idle: 0.36, typing: 0.5, searching: 0.33 },
  floating: { idle: 0.44, typing: 0.5, searching: 0.4 },
};

export function useMaxPanelHeight(variant: PanelVariant, keyboardHeight: number): number {
  const { height } = useWindowLayout();
  const { top } = useSafeAreaInsets();
  const { panel } = useEditorMetrics();
  const isTyping = keyboardHeight > 0;
  const freeHeight = height - top - getPanelBottom(panel, keyboardHeight) - SHEET_HANDLE_HEIGHT;
  if (panel.placement === 'side') {
    return isTyping || variant === 'modal' ? freeHeight - 8 : freeHeight - HEADER_HEIGHT;
  }
  const sharedHeight = freeHeight - HEADER_HEIGHT;
  if (variant === 'modal') {
    return sharedHeight;
  }
  const typingState = variant === 'list' ? 'searching' : 'typing';
  const canvasFraction = CANVAS_FRACTIONS[panel.placement][isTyping ? typingState : 'idle'];
  const panelHeight = Math.round(sharedHeight * (1 - canvasFraction));
  return clampValue(panelHeight, MIN_PANEL_HEIGHT, MAX_PANEL_HEIGHTS[panel.placement]);
}
