import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { mergeClassNames } from '@/utils/mergeClassNames';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

/** The base of every control: a button role, pressed feedback and a dimmed disabled state. */
export function Touchable({ className, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames('active:opacity-60', disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
