import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { Dialog } from '@/components/feedback/Dialog';
import { Menu } from '@/components/feedback/Menu';
import { Prompt } from '@/components/feedback/Prompt';
import { Toast } from '@/components/feedback/Toast';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSystems } from '@/hooks/useSystems';

/** Draws the feedback store's dialog, menu and toast over `children`. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
  const { overlay$, toast$, closeOverlay, dismissToast } = useSystems().feedback;
  const overlay = useValue(overlay$);
  const toast = useValue(toast$);
  const keyboardHeight = useKeyboardHeight();
  const cancelOverlay = (): void => closeOverlay(null);
  useBackHandler(overlay !== null, cancelOverlay);

  return (
    <>
      <View aria-hidden={overlay !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlay && (
        <View
          collapsable={false}
          className="absolute inset-0"
          onAccessibilityEscape={cancelOverlay}
        >
          <Backdrop
            opacity={overlay.kind === 'menu' ? 0.2 : 0.6}
            onPress={overlay.kind === 'prompt' ? undefined : cancelOverlay}
          />
          {overlay.kind === 'dialog' && <Dialog request={overlay.request} onClose={closeOverlay} />}
          {overlay.kind === 'prompt' && <Prompt request={overlay.request} onClose={closeOverlay} />}
          {overlay.kind === 'menu' && <Menu request={overlay.request} onClose={cancelOverlay} />}
        </View>
      )}
      {toast && <Toast request={toast} keyboardHeight={keyboardHeight} onDismiss={dismissToast} />}
    </>
  );
}
