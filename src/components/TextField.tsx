import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useThemeColors } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface TextFieldProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hasError?: boolean;
}

// The container's border shows focus, so the input draws no outline.
const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 11,
  fontSize: 17,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export function TextField({
  label,
  icon,
  trailing,
  hasError = false,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2 rounded-xl border border-control bg-control px-3',
        isFocused && 'border-accent',
        hasError && 'border-danger',
        className
      )}
    >
      {icon && <Icon icon={icon} color="content-muted" size={18} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors['content-muted']}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={2}
        disableFullscreenUI
        style={[INPUT_STYLE, { color: colors.content }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
