import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { mergeClassNames } from '@/utils/mergeClassNames';

export interface NoticeProps {
  icon: LucideIcon;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  className?: string;
  onDismiss?(): void;
}

/** An inline hint, offer or error banner. */
export function Notice({
  icon,
  message,
  isError = false,
  action,
  className,
  onDismiss,
}: NoticeProps): ReactNode {
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(
        'min-h-11 flex-row items-center rounded-card bg-control pr-1 pl-3',
        className
      )}
    >
      <Icon icon={icon} size={18} color={isError ? 'danger' : 'content-muted'} />
      <Text
        role={isError ? 'alert' : undefined}
        variant="caption"
        className="mr-auto shrink px-2.5 py-2.5"
      >
        {message}
      </Text>
      {action && <Button {...action} variant="link" size="small" />}
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          label="Dismiss"
          color="content-muted"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
