import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { EdgeFade } from '@/components/EdgeFade';
import { useIsScrolled } from '@/hooks/useIsScrolled';

export interface PanelHandle {
  /** Scrolls to the end once the content has grown. */
  revealNextRows(): void;
}

interface PanelScrollViewProps {
  ref?: Ref<PanelHandle>;
  isHeightFixed: boolean;
  children: ReactNode;
}

/** A panel's body, which fades out at each edge that it scrolls under. */
export function PanelScrollView({ ref, isHeightFixed, children }: PanelScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isRevealPending = useRef(false);
  const [isScrolled, handleScroll] = useIsScrolled();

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
    <View className={isHeightFixed ? 'flex-1' : 'shrink'}>
      <ScrollView
        ref={scrollRef}
        className={isHeightFixed ? 'flex-1' : 'grow-0'}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={32}
        contentContainerClassName="grow gap-2 px-4 pt-1 pb-4"
        onContentSizeChange={handleContentSizeChange}
        onScroll={handleScroll}
      >
        {children}
      </ScrollView>
      {isScrolled && <EdgeFade edge="top" />}
      <EdgeFade edge="bottom" />
    </View>
  );
}
