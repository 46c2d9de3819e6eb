import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToastInset } from '@/hooks/useToastInset';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface TitledScreenProps {
  title: string;
  headerAction?: ReactNode;
  /** Starts with a `ScreenTitle`, whose text the header takes over in a short window. */
  children: ReactNode;
  footer?: ReactNode;
}

/** Shows toasts at the bottom, where they cover no title. */
export function TitledScreen({
  title,
  headerAction,
  children,
  footer,
}: TitledScreenProps): ReactNode {
  const { isShort } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  useToastInset(Math.max(footerSize?.height ?? 0, bottom));
  return (
    <Screen>
      <ScreenHeader title={isShort ? title : undefined} trailing={headerAction} />
      {children}
      <View onLayout={handleFooterLayout}>{footer}</View>
    </Screen>
  );
}
