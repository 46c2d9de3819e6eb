import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EdgeFade } from '@/components/EdgeFade';
import { SHEET_HANDLE_HEIGHT } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useEditor } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_HEIGHT } from '@/theme/dimensions';

/**
 * - `controls` is as tall as its content, which scrolls once the canvas would get too small.
 * - `list` has a fixed height, and its content scrolls itself.
 * - `modal` may cover the canvas.
 */
type PanelVariant = 'controls' | 'list' | 'modal';

const MAX_PANEL_HEIGHTS = { sheet: 500, floating: 380 };
/** The title row and one text field. */
const MIN_PANEL_HEIGHT = 108;
/** The least height that a panel leaves to the canvas, as a fraction of the height they divide. */
const CANVAS_FRACTIONS = {
  controls: { idle: 0.36, typing: 0.5 },
  list: { idle: 0.36, typing: 0 },
  modal: { idle: 0, typing: 0 },
};

function useMaxPanelHeight(variant: PanelVariant, keyboardHeight: number): number {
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

/** Returns the width of a panel's body, inside its gutters. */
export function usePanelContentWidth(): number {
  return useEditorMetrics().panel.width - 32;
}

interface PanelProps {
  title: string;
  variant?: PanelVariant;
  /** Null hides the button, for a panel whose footer closes it. */
  closeLabel?: string | null;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** The title row and body of an editor panel. The body has 16 pt gutters. */
export function Panel({
  title,
  variant = 'controls',
  closeLabel = 'Done',
  children,
  footer,
}: PanelProps): ReactNode {
  const { closePanel } = useEditor();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useMaxPanelHeight(variant, keyboardHeight);
  const isOnBottomEdge = useEditorMetrics().panel.placement === 'sheet' && keyboardHeight === 0;
  const endsWithFade = variant !== 'list' && !footer;

  return (
    <View
      role="dialog"
      aria-label={title}
      collapsable={false}
      style={{
        maxHeight,
        height: variant === 'list' ? maxHeight : undefined,
        paddingBottom: Math.max(isOnBottomEdge ? bottom : 0, 12) - (endsWithFade ? 8 : 0),
      }}
      onAccessibilityEscape={closePanel}
    >
      <View className="min-h-11 flex-row items-center justify-between pr-2 pl-4">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {closeLabel !== null && (
          <Button label={closeLabel} variant="link" size="small" onPress={closePanel} />
        )}
      </View>
      {variant === 'list' ? (
        <View className="flex-1 gap-2 px-4 pt-1">{children}</View>
      ) : (
        <View className="shrink">
          <ScrollView
            className="grow-0"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2 px-4 pt-1 pb-4"
          >
            {children}
          </ScrollView>
          <EdgeFade edge="bottom" />
        </View>
      )}
      {footer && <View className="px-4">{footer}</View>}
    </View>
  );
}
