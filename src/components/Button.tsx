import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { mergeClassNames } from '@/utils/mergeClassNames';

const VARIANTS = {
  primary: { fill: 'bg-content', text: 'text-surface', color: 'surface' },
  secondary: { fill: 'bg-control', text: 'text-content', color: 'content' },
  accent: { fill: 'bg-accent-fill', text: 'text-on-accent', color: 'on-accent' },
  danger: { fill: 'bg-control', text: 'text-danger', color: 'danger' },
  link: { fill: 'px-2', text: 'text-accent', color: 'accent' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  className,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { fill, text, color } =
    VARIANTS[variant === 'primary' && props.disabled ? 'secondary' : variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClassNames(
        'min-w-11 flex-row items-center justify-center gap-2 rounded-full py-1.5',
        isLarge ? 'min-h-[52px] px-6' : 'min-h-11 px-4',
        fill,
        className
      )}
      onPress={isBusy ? undefined : onPress}
      {...props}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && (
        <Icon icon={icon} color={color} size={isLarge ? 20 : 18} strokeWidth={2} />
      )}
      <Text
        variant={isLarge ? 'body' : 'callout'}
        className={mergeClassNames('shrink text-center font-semibold', text)}
      >
        {label}
      </Text>
    </Touchable>
  );
}
