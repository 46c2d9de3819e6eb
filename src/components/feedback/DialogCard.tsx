import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MotionView } from '@/components/MotionView';
import { Text } from '@/components/Text';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** A card centered in the part of the window that the keyboard leaves free. */
export function DialogCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isShort } = useWindowLayout();
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-center px-6 py-2"
      style={{ marginTop: top, marginBottom: Math.max(bottom, keyboardHeight) }}
    >
      <MotionView
        role="dialog"
        aria-label={title}
        initial={{ opacity: 0, scale: 0.94 }}
        animate={{ opacity: 1, scale: 1 }}
        className="w-full max-w-[340px] shrink overflow-hidden rounded-sheet border border-separator bg-surface-raised"
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={isShort ? 'gap-2 px-5 py-3' : 'gap-2 p-5'}
        >
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {children}
        </ScrollView>
      </MotionView>
    </View>
  );
}
