import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EdgeFade } from '@/components/EdgeFade';
import { Text } from '@/components/Text';
import { type PanelHandle, PanelScrollView } from '@/features/editor/panels/PanelScrollView';
import { type PanelVariant, useMaxPanelHeight } from '@/features/editor/panels/useMaxPanelHeight';
import { useEditor } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** Returns the width of a panel's body, inside its gutters. */
export function usePanelContentWidth(): number {
  const { placement, width } = useEditorMetrics().panel;
  // A detached sheet also leaves 1 pt on each side for its outline.
  return width - 32 - (placement === 'sheet' ? 0 : 2);
}

interface PanelProps {
  ref?: Ref<PanelHandle>;
  title: string;
  variant?: PanelVariant;
  /** Fixes the height at this many points, or at as many as fit. */
  height?: number;
  /** Between the title and the close button. */
  titleAccessory?: ReactNode;
  /** Null hides the button, for a panel whose footer closes it. */
  closeLabel?: string | null;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** The title row and body of an editor panel. The body has 16 pt gutters. */
export function Panel({
  ref,
  title,
  variant = 'controls',
  height,
  titleAccessory,
  closeLabel = 'Done',
  children,
  footer,
}: PanelProps): ReactNode {
  const { closePanel } = useEditor();
  const { bottom } = useSafeAreaInsets();
  const { placement } = useEditorMetrics().panel;
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useMaxPanelHeight(variant, keyboardHeight);
  const isList = variant === 'list';
  const isHeightFixed = isList || height !== undefined || placement === 'side';
  // Above a sideways phone's keyboard, search results need the title's row.
  const hasTitleRow = !(isList && placement === 'side' && keyboardHeight > 0);
  const bottomInset = Math.max(placement === 'sheet' && keyboardHeight === 0 ? bottom : 0, 12);

  return (
    <View
      role="dialog"
      aria-label={title}
      collapsable={false}
      className={mergeClassNames('overflow-hidden', placement !== 'sheet' && 'rounded-b-sheet')}
      style={{
        maxHeight,
        height: isHeightFixed ? (height ?? maxHeight) : undefined,
        paddingBottom: isList || footer ? 0 : bottomInset - 12,
      }}
      onAccessibilityEscape={closePanel}
    >
      {hasTitleRow && (
        <View className="min-h-11 flex-row items-center pr-2 pl-4">
          <View className="flex-1 flex-row flex-wrap items-center justify-between pr-1">
            <Text role="heading" variant="heading" className="shrink">
              {title}
            </Text>
            {titleAccessory}
          </View>
          {closeLabel !== null && (
            <Button label={closeLabel} variant="link" size="small" onPress={closePanel} />
          )}
        </View>
      )}
      {isList ? (
        <View className="flex-1 gap-2 px-4 pt-1">
          {children}
          <EdgeFade edge="bottom" />
        </View>
      ) : (
        <PanelScrollView ref={ref} isHeightFixed={isHeightFixed}>
          {children}
        </PanelScrollView>
      )}
      {footer && (
        <View className="px-4" style={{ paddingBottom: bottomInset }}>
          {footer}
        </View>
      )}
    </View>
  );
}
