import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { SPRING_CONFIG } from '@/theme/motion';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { useThemeColors } from '@/theme/ThemeProvider';

export const SHEET_HANDLE_HEIGHT = 16;

interface SheetProps {
  isOpen: boolean;
  /** A card above `bottomInset`, rather than a sheet attached to the bottom edge. */
  isDetached: boolean;
  bottomInset: number;
  children: ReactNode;
  onContentLayout(event: LayoutChangeEvent): void;
  /** Fires when the closing animation ends, also after a drag on the handle. */
  onClosed(): void;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center justify-end" style={{ height: SHEET_HANDLE_HEIGHT }}>
      <View className="mb-1 h-1 w-9 rounded-full bg-track" />
    </View>
  );
}

/** A bottom sheet as tall as its content. Only the handle drags it, so sliders and lists work. */
export function Sheet({
  isOpen,
  isDetached,
  bottomInset,
  children,
  onContentLayout,
  onClosed,
}: SheetProps): ReactNode {
  const colors = useThemeColors();
  const sheetRef = useRef<BottomSheet>(null);
  // The sheet ignores a request to close that arrives before it has started to open.
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    if (hasStarted && !isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [hasStarted, isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      detached={isDetached}
      bottomInset={bottomInset}
      animationConfigs={{ ...SPRING_CONFIG, overshootClamping: true }}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableOverDrag={false}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={{
        backgroundColor: colors['surface-raised'],
        boxShadow: `0 0 0 1px ${colors.separator}, ${FLOATING_SHADOW.boxShadow}`,
        borderRadius: isDetached ? 24 : 0,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        marginHorizontal: isDetached ? 1 : 0,
      }}
      onAnimate={() => setHasStarted(true)}
      // With Reduce Motion, the sheet opens without calling onAnimate.
      onChange={() => setHasStarted(true)}
      onClose={onClosed}
    >
      <BottomSheetView onLayout={onContentLayout}>{children}</BottomSheetView>
    </BottomSheet>
  );
}
