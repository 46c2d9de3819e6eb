import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ToolButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

export function ToolButton({
  icon,
  label,
  isActive,
  className,
  ...props
}: ToolButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isActive}
      className={mergeClassNames(
        'h-[52px] min-w-11 items-center justify-center gap-1 px-1',
        className
      )}
      {...props}
    >
      <Icon icon={icon} color={isActive ? 'accent' : 'content'} />
      <Text
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isActive ? 'text-accent' : 'text-content-muted'}
      >
        {label}
      </Text>
    </Touchable>
  );
}
