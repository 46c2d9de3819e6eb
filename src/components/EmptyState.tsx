import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface EmptyStateProps {
  /** Null where there is no room for one. */
  icon: LucideIcon | null;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  /** The smaller form, for panels. */
  isCompact?: boolean;
}

/** The one form of every empty, error and offline state. It fills its parent. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactNode {
  const isSmall = useWindowLayout().isShort || isCompact;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClassNames(
        'grow items-center justify-center px-6 py-3',
        !isSmall && 'pb-20'
      )}
    >
      {icon && (
        <View
          className={mergeClassNames(
            'items-center justify-center rounded-full bg-control',
            isSmall ? 'mb-3 h-14 w-14' : 'mb-6 h-24 w-24'
          )}
        >
          <Icon icon={icon} color="content-muted" size={isSmall ? 24 : 40} strokeWidth={1.5} />
        </View>
      )}
      <Text
        role="heading"
        variant={isSmall ? 'subheading' : 'heading'}
        className="max-w-80 text-center"
      >
        {title}
      </Text>
      <Text isMuted className={mergeClassNames('max-w-80 text-center', isSmall ? 'mt-1' : 'mt-2')}>
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          size={isSmall ? 'small' : 'large'}
          variant={isCompact ? 'secondary' : 'primary'}
          className={isSmall ? 'mt-3' : 'mt-6'}
        />
      )}
    </ScrollView>
  );
}
