import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenTitle } from '@/components/ScreenTitle';
import { TitledScreen } from '@/components/TitledScreen';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A titled, scrolling column at most 560 pt wide, whose end scrolls above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  headerAction,
  scrollRef,
  children,
}: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // `automaticallyAdjustKeyboardInsets` is iOS only. Android shows the focused field on a resize.
  const keyboardInset = Platform.OS === 'android' ? keyboardHeight : 0;
  return (
    <TitledScreen title={title} headerAction={headerAction}>
      <ScrollView
        ref={scrollRef}
        style={{ marginBottom: keyboardInset }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      >
        <View
          className="w-full max-w-[560px] self-center px-4"
          style={{ paddingBottom: bottom + 24 }}
        >
          <ScreenTitle title={title} subtitle={subtitle} />
          <View className="gap-5">{children}</View>
        </View>
      </ScrollView>
    </TitledScreen>
  );
}
