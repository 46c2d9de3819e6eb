import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { mergeClassNames } from '@/utils/mergeClassNames';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back', iconSize: 26 },
  close: { icon: X, label: 'Close', iconSize: 24 },
};

interface ScreenHeaderProps {
  leading?: keyof typeof LEADING_BUTTONS;
  /** Centered on the screen. */
  title?: string;
  /** Centered between the buttons. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to going back. */
  onLeave?(): void;
}

export function ScreenHeader({
  leading = 'back',
  title,
  children,
  trailing,
  onLeave,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      {title !== undefined && (
        <View
          pointerEvents="none"
          className={mergeClassNames(
            'absolute inset-y-0 items-center justify-center',
            trailing ? 'inset-x-24' : 'inset-x-14'
          )}
        >
          <Text role="heading" variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </View>
      )}
      <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeave ?? navigation.goBack} />
      <View className="flex-1 flex-row items-center justify-center">{children}</View>
      <View className="min-w-11 flex-row items-center justify-end">{trailing}</View>
    </View>
  );
}
