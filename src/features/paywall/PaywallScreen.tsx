import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { clampValue } from '@/document/geometry';
import { PaywallSlides } from '@/features/paywall/PaywallSlides';
import { ProBenefits } from '@/features/paywall/ProBenefits';
import { PurchaseForm } from '@/features/paywall/PurchaseForm';
import { usePurchase } from '@/features/paywall/usePurchase';
import type { ScreenProps } from '@/features/routes';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { playSuccessHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

const MIN_SLIDE_HEIGHT = 82;
const MAX_SLIDE_HEIGHT = 240;
/** Below this safe-area height, the headline takes one line. */
const COMPACT_HEIGHT = 700;
/** The height of everything in the slides' column except the slides, at the default text size. */
const RESERVED_HEIGHTS = { regular: 588, compact: 490, sideBySide: 200 };
const NOTICE_HEIGHT = 66;

function getSlideRowHeight(safeHeight: number, isSideBySide: boolean, hasNotice: boolean): number {
  const stackedLayout = safeHeight < COMPACT_HEIGHT ? 'compact' : 'regular';
  const reservedHeight = RESERVED_HEIGHTS[isSideBySide ? 'sideBySide' : stackedLayout];
  const noticeHeight = hasNotice && !isSideBySide ? NOTICE_HEIGHT : 0;
  return clampValue(safeHeight - reservedHeight - noticeHeight, MIN_SLIDE_HEIGHT, MAX_SLIDE_HEIGHT);
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { entitlement, feedback } = useSystems();
  const isPro = useValue(() => entitlement.entitlement$.get().isPro);
  const purchase = usePurchase();
  const { height, isShort, widthClass } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;

  // A purchase, a restore and the approval of a pending purchase all end here.
  useEffect(() => {
    if (isPro) {
      playSuccessHaptic();
      feedback.showToast({ message: 'Frieze Pro is unlocked', tone: 'success' });
      navigation.goBack();
    }
  }, [isPro, feedback, navigation]);

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title="Frieze Pro"
        trailing={
          <Button
            label="Restore"
            variant="link"
            size="small"
            isBusy={purchase.activeRequest === 'restore'}
            disabled={purchase.activeRequest === 'purchase'}
            onPress={purchase.restorePurchases}
          />
        }
      />
      <ScrollView contentContainerClassName="grow items-center justify-center">
        <View
          className={mergeClassNames(
            'w-full',
            isShort ? 'flex-row items-start' : 'max-w-[560px] gap-6',
            widthClass === 'compact' && 'grow justify-between gap-3'
          )}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className={mergeClassNames(isShort && 'flex-1')}>
            <PaywallSlides
              openDocument={route.params?.document}
              maxHeight={getSlideRowHeight(safeHeight, isShort, purchase.problem !== null)}
            />
            <ProBenefits isCompact={safeHeight < COMPACT_HEIGHT} />
          </View>
          <View className={mergeClassNames('px-6', isShort && 'flex-1')}>
            <PurchaseForm purchase={purchase} />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
