import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MotionView } from '@/components/MotionView';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ToastRequest } from '@/systems/feedback';
import { HEADER_HEIGHT } from '@/theme/dimensions';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { mergeClassNames } from '@/utils/mergeClassNames';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const TONE_ICONS = {
  neutral: { icon: Info, color: 'content-muted' },
  success: { icon: CircleCheck, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface ToastProps {
  request: ToastRequest;
  onDismiss(): void;
}

/** Sits below the header and beside a side panel, so that it covers none of their buttons. */
export function Toast({ request, onDismiss }: ToastProps): ReactNode {
  const { message, tone = 'neutral', action } = request;
  const { isShort } = useWindowLayout();
  const { top, left } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(request.message);
    const needsAttention = request.action !== undefined || request.tone === 'error';
    const timer = setTimeout(onDismiss, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [request, onDismiss]);

  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className={mergeClassNames('absolute', isShort ? 'w-[340px]' : 'right-4 items-center')}
      style={{ top: top + HEADER_HEIGHT, left: left + 16 }}
    >
      <MotionView
        key={message}
        role="status"
        initial={{ opacity: 0, y: -12 }}
        animate={{ opacity: 1, y: 0 }}
        className="min-h-12 w-full max-w-[420px] flex-row items-center rounded-sheet border border-separator bg-surface-raised pr-2 pl-4"
        style={FLOATING_SHADOW}
      >
        <Icon {...TONE_ICONS[tone]} size={20} />
        <Text className="flex-1 px-2.5 py-3 font-medium">{message}</Text>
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
