import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export const TOOLBAR_HEIGHT = 64;
/** Height of the selection bar's row and of the slide strip's. */
export const DOCK_ROW_HEIGHT = 72;

const FLOATING_PANEL_WIDTH = 480;
const MAX_SIDE_PANEL_WIDTH = 380;
/** At the default text size. */
const MIN_HEADER_WIDTH_WITH_HINT = 640;
const GAP = 12;
const KEYBOARD_GAP = 4;
/** Between a floating toolbar and the rows above it. */
const DOCK_GAP = 8;

/** The parts of the board that controls cover, in points. */
export interface BoardInsets {
  bottom: number;
  right: number;
}

interface PanelMetrics {
  /** On the bottom edge, above the toolbar, or beside the canvas. */
  placement: 'sheet' | 'floating' | 'side';
  width: number;
  /** Distances from the window's edges. */
  right: number;
  bottom: number;
}

interface EditorMetrics {
  isToolbarFloating: boolean;
  /** Distance from the window's bottom edge to the toolbar's. */
  toolbarBottom: number;
  /** Rows above the toolbar. The selection bar shares one with the slide strip, or sits in the header. */
  dockRowCount: number;
  dockHeight: number;
  /** True when the header shows a hint while nothing is selected. */
  isHintInHeader: boolean;
  panel: PanelMetrics;
}

/** Returns the distance from the window's bottom edge to the panel's, which clears the keyboard. */
export function getPanelBottom(
  { placement, bottom }: PanelMetrics,
  keyboardHeight: number
): number {
  return Math.max(bottom, keyboardHeight + (placement === 'sheet' ? 0 : KEYBOARD_GAP));
}

/** Positions the editor's controls for the current window. */
export function useEditorMetrics(): EditorMetrics {
  const { width, widthClass, isShort, isTall } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isToolbarFloating = widthClass !== 'compact';
  const toolbarBottom = isToolbarFloating ? Math.max(insets.bottom, GAP) : insets.bottom;
  const dockRowCount = Number(!isShort) + Number(isTall);
  const dockGap = isToolbarFloating && !isShort ? DOCK_GAP : 0;

  function getPanelMetrics(): PanelMetrics {
    if (isShort) {
      const sideWidth = Math.min(MAX_SIDE_PANEL_WIDTH, Math.max(width / 2, 320));
      const right = Math.max(insets.right, GAP);
      return { placement: 'side', width: sideWidth, right, bottom: Math.max(insets.bottom, GAP) };
    }
    if (isToolbarFloating) {
      const bottom = toolbarBottom + TOOLBAR_HEIGHT + GAP;
      const right = (width - FLOATING_PANEL_WIDTH) / 2;
      return { placement: 'floating', width: FLOATING_PANEL_WIDTH, right, bottom };
    }
    return { placement: 'sheet', width, right: 0, bottom: 0 };
  }

  return {
    isToolbarFloating,
    toolbarBottom,
    dockRowCount,
    dockHeight: toolbarBottom + TOOLBAR_HEIGHT + dockGap + dockRowCount * DOCK_ROW_HEIGHT,
    isHintInHeader: isShort && width / fontScale >= MIN_HEADER_WIDTH_WITH_HINT,
    panel: getPanelMetrics(),
  };
}
