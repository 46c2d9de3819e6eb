import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

interface StepperAction {
  label: string;
  disabled: boolean;
  onPress(): void;
}

interface StepperProps {
  valueText: string;
  decrement: StepperAction;
  increment: StepperAction;
}

export function Stepper({ valueText, decrement, increment }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center rounded-full bg-control">
      <IconButton icon={Minus} iconSize={18} {...decrement} />
      <Text aria-live="polite" className="text-center font-semibold">
        {valueText}
      </Text>
      <IconButton icon={Plus} iconSize={18} {...increment} />
    </View>
  );
}
