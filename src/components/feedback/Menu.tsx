import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { MotionView } from '@/components/MotionView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { clampValue } from '@/document/geometry';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { MenuRequest } from '@/systems/feedback';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { mergeClassNames } from '@/utils/mergeClassNames';

const MENU_WIDTH = 264;
const GAP = 8;

interface MenuProps {
  request: MenuRequest;
  onClose(): void;
}

/** Opens on the side of its anchor that has more room. */
export function Menu({ request: { anchor, items }, onClose }: MenuProps): ReactNode {
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isBelowAnchor = anchor.y + anchor.height / 2 < height / 2;
  const offset = GAP + (isBelowAnchor ? anchor.y + anchor.height : height - anchor.y);
  const verticalStyle = isBelowAnchor
    ? { top: offset, maxHeight: height - offset - insets.bottom - GAP }
    : { bottom: offset, maxHeight: height - offset - insets.top - GAP };
  const left = clampValue(
    anchor.x + (anchor.width - MENU_WIDTH) / 2,
    insets.left + 2 * GAP,
    width - insets.right - 2 * GAP - MENU_WIDTH
  );

  return (
    <MotionView
      initial={{ opacity: 0, y: isBelowAnchor ? -GAP : GAP }}
      animate={{ opacity: 1, y: 0 }}
      className="absolute rounded-card border border-separator bg-surface-raised"
      style={{ ...FLOATING_SHADOW, ...verticalStyle, left, width: MENU_WIDTH }}
    >
      <ScrollView role="menu" contentContainerClassName="py-1.5">
        {items.map((item) => (
          <Touchable
            key={`${item.label}:${item.detail}`}
            role="menuitem"
            aria-label={item.label}
            disabled={item.isDisabled}
            className="min-h-11 flex-row items-center gap-3 px-4 py-2"
            onPress={() => {
              onClose();
              item.onPress();
            }}
          >
            {item.icon && (
              <Icon icon={item.icon} size={20} color={item.isDestructive ? 'danger' : 'content'} />
            )}
            <Text className={mergeClassNames('flex-1', item.isDestructive && 'text-danger')}>
              {item.label}
            </Text>
            {item.isSelected && <Icon icon={Check} size={18} color="accent" strokeWidth={2.25} />}
            {item.detail !== undefined && (
              <Text variant="caption" isMuted>
                {item.detail}
              </Text>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </MotionView>
  );
}
