import { useValue } from '@legendapp/state/react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MotionView } from '@/components/MotionView';
import { Text } from '@/components/Text';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ToastRequest } from '@/systems/feedback';
import { HEADER_HEIGHT } from '@/theme/dimensions';
import { FLOATING_SHADOW } from '@/theme/shadows';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const TONE_ICONS = {
  neutral: { icon: Info, color: 'content-muted' },
  success: { icon: CircleCheck, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface ToastProps {
  request: ToastRequest;
  keyboardHeight: number;
  onDismiss(): void;
}

/** Unless the screen asks for the bottom, a toast is in a wide header or below a narrow one. */
function useToastPosition(keyboardHeight: number): ViewStyle {
  const { isShort, widthClass } = useWindowLayout();
  const { top, left, right } = useSafeAreaInsets();
  const inset = useValue(useSystems().feedback.toastInset$);
  const centered = { left: left + 16, right: right + 16, alignItems: 'center' } as const;
  if (inset) {
    return { ...centered, bottom: Math.max(inset.bottom, keyboardHeight) + 12 };
  }
  if (isShort) {
    return { top: top + 4, left: left + 44, width: 400, alignItems: 'flex-start' };
  }
  return widthClass !== 'expanded'
    ? { ...centered, top: top + HEADER_HEIGHT }
    : { ...centered, top: top + 4, left: '28%', right: '28%' };
}

export function Toast({ request, keyboardHeight, onDismiss }: ToastProps): ReactNode {
  const { message, tone = 'neutral', action } = request;
  const position = useToastPosition(keyboardHeight);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(request.message);
    const needsAttention = request.action !== undefined || request.tone === 'error';
    const timer = setTimeout(onDismiss, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [request, onDismiss]);

  return (
    <View pointerEvents={action ? 'box-none' : 'none'} className="absolute" style={position}>
      <MotionView
        key={message}
        role="status"
        initial={{ opacity: 0, y: -12 }}
        animate={{ opacity: 1, y: 0 }}
        className="min-h-12 max-w-full flex-row items-center rounded-card border border-separator bg-surface-raised pr-2 pl-4"
        style={FLOATING_SHADOW}
      >
        <Icon {...TONE_ICONS[tone]} size={20} />
        <Text className="shrink px-2.5 py-3 font-medium">{message}</Text>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="small"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </MotionView>
    </View>
  );
}
