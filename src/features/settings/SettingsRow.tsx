import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';

interface SettingsRowProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  detail?: string;
  /** Null for a row that acts without leaving the screen. */
  trailingIcon?: LucideIcon | null;
  isBusy?: boolean;
}

export function SettingsRow({
  label,
  icon,
  detail,
  trailingIcon = ChevronRight,
  isBusy = false,
  ...props
}: SettingsRowProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={detail}
      className="min-h-[52px] flex-row items-center gap-3 border-separator border-t px-4 py-2"
      {...props}
    >
      {icon && <Icon icon={icon} color="content-muted" size={20} />}
      <Text variant="body" className="flex-1">
        {label}
      </Text>
      {detail !== undefined && <Text isMuted>{detail}</Text>}
      {isBusy && <Spinner />}
      {trailingIcon && <Icon icon={trailingIcon} color="content-muted" size={18} />}
    </Touchable>
  );
}
