import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EdgeFade } from '@/components/EdgeFade';
import { Text } from '@/components/Text';
import { type PanelVariant, useMaxPanelHeight } from '@/features/editor/panels/useMaxPanelHeight';
import { useEditor } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Returns the width of a panel's body, inside its gutters. */
export function usePanelContentWidth(): number {
  return useEditorMetrics().panel.width - 32;
}

export interface PanelHandle {
  /** Scrolls to the end once the content has grown. */
  revealNextRows(): void;
}

interface PanelProps {
  ref?: Ref<PanelHandle>;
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
  ref,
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
  const scrollRef = useRef<ScrollView>(null);
  const isRevealPending = useRef(false);

  useImperativeHandle(ref, () => ({
    revealNextRows() {
      isRevealPending.current = true;
    },
  }));

  function handleContentSizeChange(): void {
    if (isRevealPending.current) {
      isRevealPending.current = false;
      scrollRef.current?.scrollToEnd();
    }
  }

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
            ref={scrollRef}
            className="grow-0"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2 px-4 pt-1 pb-4"
            onContentSizeChange={handleContentSizeChange}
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
