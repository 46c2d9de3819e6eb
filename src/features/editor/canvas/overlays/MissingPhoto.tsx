import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PhotoFrame } from '@/document/schema';
import {
  CARD_SIZE,
  canShowCard,
  getCardRect,
} from '@/features/editor/canvas/overlays/missingPhotoCard';
import type { LiveSelection } from '@/features/editor/canvas/useLiveSelection';
import { convertToBoardRect } from '@/features/editor/canvas/viewport/coordinates';
import type { ViewportController } from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor } from '@/features/editor/useEditor';
import { useAccessActions } from '@/features/picker/library/useAccessActions';
import type { ServiceErrorCode } from '@/services/ServiceError';

interface Reason {
  icon: LucideIcon;
  message: string;
}

const DEFAULT_REASON: Reason = { icon: ImageOff, message: 'Photo won’t open' };
const REASONS: Partial<Record<ServiceErrorCode, Reason>> = {
  'not-found': { icon: ImageOff, message: 'Photo is missing' },
  'cloud-only': { icon: CloudOff, message: 'Only in iCloud. Connect to load it.' },
  'access-denied': { icon: EyeOff, message: 'Photo access is off. Allow it in Settings.' },
};

const CONTAINER_STYLE: ViewStyle = {
  ...CARD_SIZE,
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
};

interface MissingPhotoProps {
  frame: PhotoFrame;
  selection: LiveSelection | null;
  errorCode: ServiceErrorCode;
  controller: ViewportController;
}

/** Says why a photo cannot be shown, and offers the remedy. */
export function MissingPhoto({
  frame,
  selection,
  errorCode,
  controller: { viewport, restViewport, layout },
}: MissingPhotoProps): ReactNode {
  const editor = useEditor();
  const { openSettings } = useAccessActions();
  const { icon, message } = REASONS[errorCode] ?? DEFAULT_REASON;
  const liveFrame = selection?.id === frame.id ? selection.frame : undefined;
  const isCompact = !canShowCard(
    convertToBoardRect(restViewport, frame),
    selection && convertToBoardRect(restViewport, selection.storedFrame),
    layout.freeSize
  );

  const animatedStyle = useAnimatedStyle(() => {
    const boardFrame = convertToBoardRect(viewport.get(), liveFrame?.get() ?? frame);
    const { x, y } = getCardRect(boardFrame, layout.freeSize);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function openReplacePanel(): void {
    editor.selectFrame(frame.id);
    editor.openPanel('replacePhoto');
  }

  const action =
    errorCode === 'access-denied'
      ? openSettings
      : { label: 'Replace photo', onPress: openReplacePanel };

  return (
    <Animated.View pointerEvents="box-none" style={[CONTAINER_STYLE, animatedStyle]}>
      <Touchable
        aria-label={action.label}
        accessibilityHint={message}
        className="min-h-11 min-w-11 max-w-full items-center justify-center rounded-card border border-separator bg-surface-raised p-2.5"
        onPress={action.onPress}
      >
        <Icon icon={icon} size={20} color="content-muted" />
        {!isCompact && (
          <View className="items-center gap-1 pt-1.5">
            <Text variant="caption" isMuted maxFontSizeMultiplier={1.2} className="text-center">
              {message}
            </Text>
            <Text maxFontSizeMultiplier={1.2} className="text-center font-semibold text-accent">
              {action.label}
            </Text>
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}
