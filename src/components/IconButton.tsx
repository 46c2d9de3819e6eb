import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { ColorToken } from '@/theme/colors';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames('h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}
